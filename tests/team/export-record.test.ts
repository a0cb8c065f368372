import { expect, test } from 'vitest';
import { VOICE } from '../sample';
import { projectOf, textOf } from './export.fixture';

test('the checking record says who, where, what and with which outcome, and text stays text', async () => {
  const { coordinator, idOf, record, exported } = await projectOf(['Mark 1:1', 'Mark 1:2']);
  const passageId = idOf('Mark 1:1');
  await record('Mark 1:1', VOICE);
  const [checkId, questionId] = [coordinator.phone.newId(), coordinator.phone.newId()];
  await coordinator.run('logInPersonCheck', {
    ...{ passageId, checkId, step: 'community', outcome: 'approved', meantToCount: false, backSubmissionId: null },
    submissionId: (await coordinator.view(passageId)).passage.submissionId,
    inPerson: { heldOn: '2029-12-30', place: '=Test <b>Village</b>', participants: 14, ledBy: 'Test Leader' },
    questions: [{ id: questionId, text: 'Was it clear?', type: 'yesno' }],
    answers: { [questionId]: true },
    notes: [await coordinator.voiceNote(passageId, VOICE)],
  });
  await coordinator.sync();
  expect(
    textOf((await exported('record-csv')).body)
      .trim()
      .split('\r\n')
      .slice(1),
  ).toEqual([
    'Mark 1:1,Approved,Final approval,Approved,2030-01-01,Test Coordinator,In the app,,,1,Test Translator,,,',
    `Mark 1:1,Approved,Community check,Approved (not counted),2029-12-30,Test Coordinator,"'=Test <b>Village</b>",Test Leader,14,1,Test Translator,,Was it clear? Yes,"Test Coordinator: (spoken, 0:01)"`,
    'Mark 1:2,Not approved,,,,,,,,,,,,',
  ]);
  expect(textOf((await exported('record')).body)).toMatch(
    /=Test &lt;b&gt;Village[^]*Was it clear\?[^]*Yes[^]*Not checked yet.*Mark 1:2/,
  );
});
