import { expect, test } from 'vitest';
import { planImport } from './plan';

const rows = (...references) =>
  references.map((reference, index) => ({ row: index + 2, reference, sourceText: 'Text' }));
const stored = (plan) => plan.map(({ passage }) => ({ ...passage, id: passage.passageId, order: passage.place.order }));
const ids = (plan) => plan.map(({ passage }) => passage.passageId);

test('two people who import one reference make one passage, and another project gets its own', () => {
  expect(ids(planImport('project', [], rows('Mark 1:1-8')))).toEqual(ids(planImport('project', [], rows('MRK 1:1–8'))));
  expect(ids(planImport('project', [], rows('Mark 1')))).not.toEqual(ids(planImport('other', [], rows('Mark 1'))));
});

test('importing again changes only what the sheet has and differs in', () => {
  const existing = stored(planImport('project', [], rows('Mark 1', 'Mark 2')));
  const plan = planImport('project', existing, [
    { row: 2, reference: 'Mark 1' },
    { row: 3, reference: 'Mark 2', guide: 'New' },
  ]);
  expect(plan).toMatchObject([
    { change: 'unchanged' },
    { change: 'changed', passage: { sourceText: 'Text', guide: 'New' } },
  ]);
});

test('a renamed passage is not overwritten by its old reference', () => {
  const [renamed] = stored(planImport('project', [], rows('Mark 1')));
  const plan = planImport('project', [{ ...renamed, reference: 'Mark 2' }], rows('Mark 1', 'Mark 2'));
  expect(ids(plan).map((id) => id === renamed.id)).toEqual([false, true]);
});

test('passages that name no book come last, in the order that they were added', () => {
  const first = stored(planImport('project', [], rows('Story B', 'Story A', 'Revelation 22')));
  const all = [...first, ...stored(planImport('project', first, rows('Song of the river')))];
  expect(all.sort((a, b) => a.order - b.order).map(({ reference }) => reference)).toEqual([
    'Revelation 22',
    'Story B',
    'Story A',
    'Song of the river',
  ]);
});
