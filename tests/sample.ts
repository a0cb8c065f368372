import { Actor, advance } from '../demo/actor';
import { headlessDevice } from '../demo/headless-device';
import { speak, toTake, withSizes } from '../demo/speech';

export const CSV = `reference,source text,terms,guide
Jonah 1:1-3,"Arise, go to Nineveh, that great city. But Jonah fled to Tarshish.",Nineveh=A large city of Assyria; Tarshish,Who speaks? Where does Jonah go?
Jonah 1:4-6,A mighty storm came on the sea.,storm=Strong wind and rain,Why are the sailors afraid?
Jonah 2:1-2,Jonah prayed from the belly of the fish.,prayed=Spoke to God,This is a poem.
`;

export const VOICE = toTake(speak('Go to the great city.'));

/** An organization with one member for each job, and a project of four passages. */
export async function createTeam(serverUrl, token, newDevice = headlessDevice) {
  const admin = await Actor.join(newDevice(), serverUrl, token, 'Test Admin', 'Test Organization');
  const project = await admin.importProject(
    'Test language',
    'Jonah',
    `${CSV}Jonah 3:1,The word came a second time.,,\n`,
  );
  const cast = {
    translator: await admin.invite('translator', 'Test Translator', newDevice()),
    backTranslator: await admin.invite('translator', 'Test Back Translator', newDevice()),
    reviewer: await admin.invite('reviewer', 'Test Reviewer', newDevice()),
    coordinator: await admin.invite('coordinator', 'Test Coordinator', newDevice()),
  };
  const syncAll = async () => {
    for (const actor of [admin, ...Object.values(cast)]) await actor.sync();
  };
  await syncAll();
  const [passageId] = project.passageIds;
  return {
    admin,
    ...cast,
    ...project,
    passageId,
    syncAll,
    async advance(until, id = passageId) {
      await advance(cast, id, until, () => VOICE);
      await syncAll();
    },
  };
}

const ESPEAK_BYTES_PER_SECOND = 44_100;

/** A .wav file of sentences, with a clear pause after each. */
export function withPauses(sentences) {
  const spoken = sentences.map((sentence) => speak(sentence));
  const pause = Buffer.alloc(1.2 * ESPEAK_BYTES_PER_SECOND);
  return withSizes(Buffer.concat([spoken[0].subarray(0, 44), ...spoken.flatMap((wav) => [wav.subarray(44), pause])]));
}

export const THREE_SENTENCES = [
  'Arise and go to the great city.',
  'But he fled from that place.',
  'He found a ship at Joppa.',
];
