import { describeAudio } from '@obt/audio';
import type { Topic } from '@obt/scripture';
import type { InputFile } from '@obt/scripture/import';
import { readStudyAudio, type Phone, type Seat } from '@obt/sync';

/** A take is held in memory whole while it moves, and a cheap phone has little. */
const MAX_ATTACHED_BYTES = 50_000_000;

export type AttachOutcome = 'attached' | 'alreadyThere' | 'tooLarge' | 'notAudio';

/** Makes a file the audio of a topic, in place of what it had. */
export async function attachAudio(phone: Phone, seat: Seat, topic: Topic, file: InputFile): Promise<AttachOutcome> {
  if (file.size > MAX_ATTACHED_BYTES) return 'tooLarge';
  const bytes = await file.bytes();
  const audio = describeAudio(bytes);
  if (!audio) return 'notAudio';
  const { scopeId, studyId } = topic;
  const earlier = (await readStudyAudio(phone.db, seat, [scopeId]))[scopeId] ?? [];
  const sha256 = earlier.length > 0 && (await phone.device.sha256(bytes));
  if (earlier.some((take) => take.audio.sha256 === sha256)) return 'alreadyThere';
  await phone.saveRecording(seat, {
    command: 'recordStudy',
    args: { scopeId, studyId, takeId: phone.newId() },
    bytes,
    ...audio,
  });
  for (const { id } of earlier) await phone.run(seat, 'trashStudy', { scopeId, takeId: id, trashed: true });
  return 'attached';
}
