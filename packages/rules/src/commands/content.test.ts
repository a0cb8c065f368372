import { expect, test } from 'vitest';
import { ACCEPTED, conflict, CONTENT, PASSAGE, PROJECT, refused, team, teamAt, WAITING } from '../team.fixture';

const edit = ({ admin, scope }, fields) =>
  admin.act('editPassage', { ...CONTENT, editedId: scope.get('text', PASSAGE).editId, ...fields });

test('editing the source flags a recorded passage, and voids neither its status nor a review', () => {
  const made = teamAt('peerReview');
  edit(made, { sourceText: 'Corrected' });
  expect(made.passage()).toMatchObject({ status: 'submitted', flags: ['sourceChanged'] });
  expect(made.reviewer.decide('approved')).toEqual(ACCEPTED);
});

test('editing the guide flags nothing', () => {
  const made = teamAt('peerReview');
  expect(edit(made, { guide: 'Better guide' })).toEqual(ACCEPTED);
  expect(made.passage().flags).toEqual([]);
});

test('a take of the older text flags the passage when it arrives, until the newer text is submitted', () => {
  const made = team();
  const basisId = made.scope.get('text', PASSAGE).sourceEditId;
  edit(made, { sourceText: 'Corrected' });
  expect(made.passage().flags).toEqual([]);
  made.translator.submit(made.translator.record({ basisId }));
  expect(made.passage().flags).toEqual(['sourceChanged']);
  made.reviewer.decide('returned');
  made.translator.submit();
  expect(made.passage().flags).toEqual([]);
});

test('of two edits of one text, the first stands', () => {
  const made = team();
  const editedId = made.scope.get('text', PASSAGE).editId;
  edit(made, { sourceText: 'First' });
  expect(edit(made, { sourceText: 'Second', editedId })).toEqual(conflict('textChanged'));
  expect(made.scope.get('text', PASSAGE).sourceText).toBe('First');
});

test('importing again updates the text and keeps the work', () => {
  const { admin, scope, passage } = teamAt('communityCheck');
  const terms = [{ term: 'famine', gloss: 'no food' }];
  admin.act('importPassage', { ...CONTENT, projectId: PROJECT, terms });
  expect(scope.get('text', PASSAGE).terms).toEqual(terms);
  expect(passage()).toMatchObject({ status: 'communityCheck', flags: [] });
});

test("an import waits for its project, and cannot take another project's passage", () => {
  const { admin } = team();
  const projectId = 'project-2';
  expect(admin.act('importPassage', { ...CONTENT, projectId })).toEqual(WAITING);
  admin.run('createProject', { projectId, languageId: 'language-1', name: 'Other', steps: [] });
  expect(admin.act('importPassage', { ...CONTENT, projectId })).toEqual(refused('idTaken'));
});

test('a project lists a step once', () => {
  const project = { projectId: 'project-2', languageId: 'language-1', name: 'Other', steps: ['peer', 'peer'] };
  expect(team().admin.run('createProject', project)).toEqual(refused('badArguments'));
});

test('late work lands in an archived passage of an archived project', () => {
  const { admin, translator, records, passage } = team();
  admin.act('archivePassage', { archived: true });
  admin.run('editProject', { projectId: PROJECT, archived: true });
  translator.submit();
  expect(records.get('project', PROJECT)).toMatchObject({ archived: true, name: 'Test Project' });
  expect(passage()).toMatchObject({ archived: true, status: 'submitted' });
});
