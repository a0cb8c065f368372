import { cut, durationMsOf, join, readLevels, readM4a, writeM4a, type Sound } from '@obt/audio';
import type { Range, Take } from '@obt/rules';
import type { Seat } from '../device';
import type { Phone } from '../phone';

export interface Part {
  take: Take;
  fromMs: number;
  toMs: number;
}

export const whole = (take: Take): Part => ({ take, fromMs: 0, toMs: take.audio.durationMs });

/**
 * Joining, trimming and mending are all this: a new take made of parts of others, which stay as they are.
 * `covered` makes it a back translation, of the draft's ranges that its parts say back.
 */
export async function spliceTakes(
  phone: Phone,
  seat: Seat,
  passageId: string,
  parts: Part[],
  covered?: { draftId: string; ranges: Range[] },
): Promise<string> {
  const sounds: Sound[] = [];
  for (const { take, fromMs, toMs } of parts) {
    const file = await phone.device.files.read(await phone.fetchAudio(seat, passageId, take));
    const sound = file && readM4a(file);
    if (!sound) throw new Error(`The take ${take.id} can't be read`);
    sounds.push(cut(sound, fromMs, toMs));
  }
  const [first, ...rest] = sounds;
  const { kind, basisId } = parts[0]?.take ?? {};
  if (!first || (kind !== 'draft' && kind !== 'backTranslation'))
    throw new Error('Only drafts and back translations can be spliced');

  const sound = join([first, ...rest]);
  const ranges = parts
    .map(({ take, fromMs, toMs }) => ({ takeId: take.id, fromMs: Math.round(fromMs), toMs: Math.round(toMs) }))
    .filter(({ fromMs, toMs }) => toMs > fromMs);
  let atMs = 0;
  const alignment = covered?.ranges.map((draft, index) => ({
    draft,
    back: { fromMs: Math.round(atMs), toMs: Math.round((atMs += durationMsOf(sounds[index] ?? first))) },
  }));
  const args = {
    passageId,
    takeId: phone.newId(),
    kind,
    basisId: covered?.draftId ?? basisId,
    parts: ranges,
    alignment,
  };
  const audio = { bytes: writeM4a(sound), format: 'm4a', durationMs: durationMsOf(sound) } as const;
  await phone.saveRecording(seat, { command: 'recordTake', args, ...audio });
  return args.takeId;
}

/** Empty for a file that is not here, or that was attached. */
export async function readTakeLevels(phone: Phone, fileId: string): Promise<Uint8Array> {
  const file = await phone.device.files.read(fileId);
  // A copy, so that the whole file need not stay in memory.
  return file ? readLevels(file).slice() : new Uint8Array();
}
