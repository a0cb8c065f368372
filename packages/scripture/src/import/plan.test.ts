import { expect, test } from 'vitest';
import { plan } from './import.fixture';
import { planPassages } from './index';

const sheet = (...references) => ({
  'a.csv': ['reference,text', ...references.map((reference) => `${reference},Text`)].join('\n'),
});
const idIn = (projectId, reference) => planPassages(projectId, [], [{ reference }], () => {})[0].passageId;

test('two people who import one reference make one passage, and another project gets its own', () => {
  expect(idIn('project-1', 'Mark 1:1-8')).toBe(idIn('project-1', 'MRK 1:1–8'));
  expect(idIn('project-1', 'Mark 1')).not.toBe(idIn('project-2', 'Mark 1'));
});

test('importing again sends only what the sheet has and differs in', async () => {
  const { stored } = await plan(sheet('Mark 1', 'Mark 2'));
  const { planned, calls } = await plan({ 'a.csv': 'reference,guide\nMark 1,\nMark 2,New' }, stored);
  expect(planned).toMatchObject([
    { change: 'unchanged' },
    { change: 'changed', content: { sourceText: 'Text', guide: 'New' } },
  ]);
  expect(calls.map(({ args }) => Object.keys(args))).toEqual([
    ['projectId', 'passageId', 'place', 'reference', 'guide'],
  ]);
});

test('a renamed passage is not overwritten by its old reference', async () => {
  const [renamed] = (await plan(sheet('Mark 1'))).stored;
  const { stored } = await plan(sheet('Mark 1', 'Mark 2'), [{ ...renamed, reference: 'Mark 2' }]);
  expect(stored.map(({ id }) => id === renamed.id)).toEqual([false, true]);
});

test('passages that name no book come last, in the order that they were added', async () => {
  const first = (await plan(sheet('Story B', 'Story A', 'Revelation 22'))).stored;
  const all = [...first, ...(await plan(sheet('Song of the river'), first)).stored];
  expect(all.sort((a, b) => a.order - b.order).map(({ reference }) => reference)).toEqual([
    'Revelation 22',
    'Story B',
    'Story A',
    'Song of the river',
  ]);
});

test('of two passages with one reference, the one that is not archived is updated', async () => {
  const [live] = (await plan(sheet('Mark 1'))).stored;
  const { planned } = await plan(sheet('Mark 1'), [live, { ...live, id: 'test-archived', archived: true }]);
  expect(planned).toMatchObject([{ passageId: live.id }]);
});
