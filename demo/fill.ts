import { readFileSync } from 'node:fs';
import { topic } from '@obt/scripture';
import { question } from '../apps/mobile/src/i18n/en/checks';
import { Actor, advance, type Cast } from './actor';
import { headlessDevice } from './headless-device';
import { speak, toTake } from './speech';

/** The step that each passage of jonah.csv waits for. */
const NEXT_STEPS = [
  'done',
  'done',
  'finalApproval',
  'communityCheck',
  'recordBackTranslation',
  'peerReview',
  'peerReview',
];
const RETURNED = 6;

const synthetic = (words: string, voice?: string) => toTake(speak(`Synthetic voice. ${words}`, voice));

/** Plays a sample team's work through real phones, and gives its members by role. */
export async function fillDemo(serverUrl: string, token: string): Promise<Record<string, Actor>> {
  const admin = await Actor.join(headlessDevice(), serverUrl, token, 'Demo Admin', 'Synthetic voices demo');
  const csv = readFileSync(new URL('jonah.csv', import.meta.url), 'utf8');
  const { passageIds } = await admin.importProject('Demo language', 'Jonah', csv);
  for (const passageId of passageIds.slice(RETURNED)) {
    const { project, passage, text } = await admin.view(passageId);
    const args = { ...topic.passage(project, passage, 'source'), takeId: admin.phone.newId() };
    await admin.phone.saveRecording(admin.seat, {
      command: 'recordStudy',
      args,
      ...synthetic(text?.sourceText ?? '', 'en+m3'),
    });
  }
  await admin.sync();
  const cast: Cast = {
    translator: await admin.invite('translator', 'Demo Translator', headlessDevice()),
    backTranslator: await admin.invite('translator', 'Demo Back Translator', headlessDevice()),
    reviewer: await admin.invite('reviewer', 'Demo Reviewer', headlessDevice()),
    coordinator: await admin.invite('coordinator', 'Demo Coordinator', headlessDevice()),
  };

  for (const [index, passageId] of passageIds.slice(0, NEXT_STEPS.length).entries()) {
    const { text } = await admin.view(passageId);
    const voice = (isBack: boolean) => synthetic(text?.sourceText ?? '', isBack ? 'en+f3' : 'en');
    await advance(cast, passageId, NEXT_STEPS[index] ?? '', voice);
    if (index !== RETURNED) continue;
    const { reviewer } = cast;
    await reviewer.sync();
    const note = await reviewer.voiceNote(
      passageId,
      synthetic('Jonah sounds too calm. Let us hear his anger.', 'en+f2'),
    );
    const questions = (['peerComplete', 'peerNatural'] as const).map((id) => ({
      id,
      text: question[id],
      type: 'yesno' as const,
    }));
    await reviewer.decide(passageId, 'returned', {
      questions,
      answers: { peerComplete: true, peerNatural: false },
      notes: [note],
    });
    await reviewer.sync();
  }
  return { Translator: cast.translator, Reviewer: cast.reviewer, Coordinator: cast.coordinator, Admin: admin };
}
