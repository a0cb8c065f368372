import { expect, test } from 'vitest';
import { OP_FORMAT, recordingOf } from './index';
import { AUDIO, PASSAGE, refused, team, teamAt, WAITING } from './team.fixture';

const note = { passageId: PASSAGE, takeId: 'voice-note', audio: AUDIO };

test('an op from a newer app waits for a newer reader', () => {
  const { translator } = team();
  const tooNew = { status: 'waiting', reason: 'tooNew' };
  expect(translator.run('recordNote', note, { format: OP_FORMAT + 1 })).toEqual(tooNew);
  expect(translator.run('singPassage', {})).toEqual(tooNew);
  expect(translator.run('constructor', {})).toEqual(tooNew);
});

test('an op waits for its author and its passage', () => {
  const { person, translator } = team();
  expect(person('not-here-yet').run('recordNote', note)).toEqual(WAITING);
  expect(translator.run('recordNote', { ...note, passageId: 'not-here-yet' })).toEqual(WAITING);
});

test.each([
  ['a path for an id', { takeId: '../../outside' }],
  ['no bytes', { audio: { ...AUDIO, size: 0 } }],
  ['a bad hash', { audio: { ...AUDIO, sha256: 'short' } }],
])('a recording with %s is refused, and brings no audio', (_, fields) => {
  const { translator, last } = team();
  expect(translator.run('recordNote', { ...note, ...fields })).toEqual(refused('badArguments'));
  expect(recordingOf(last().op)).toBeUndefined();
});

test("a team command cannot write into a passage's rows", () => {
  const language = { languageId: 'language-2', name: 'Other', code: '' };
  expect(team().admin.act('saveLanguage', language)).toEqual(refused('badArguments'));
});

test('two notes with one id are refused, so that neither replaces the other', () => {
  const { reviewer } = teamAt('peerReview');
  const notes = ['First', 'Second'].map((text) => ({ id: 'response-1', text }));
  expect(reviewer.decide('returned', { notes })).toEqual(refused('idTaken'));
});

test("entries are ordered by arrival, whatever the phone's clock says", () => {
  const { translator, scope } = team();
  translator.run('recordNote', { ...note, takeId: 'first-note' }, { at: 9_000 });
  translator.run('recordNote', { ...note, takeId: 'second-note' }, { at: 5 });
  expect(scope.get('take', 'first-note').position).toBeLessThan(scope.get('take', 'second-note').position);
});
