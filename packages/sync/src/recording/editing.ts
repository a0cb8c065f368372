import { barsOf, cut, durationMsOf, join, readLevels, readM4a, writeM4a, type Sound } from '@obt/audio';
import type { Take } from '@obt/rules';
import type { Seat } from '../device';
import type { Phone } from '../phone';

export interface Part {
  take: Take;
  fromMs: number;
  toMs: number;
}

export const whole = (take: Take): Part => ({ take, fromMs: 0, toMs: take.audio.durationMs });

/** Joining, trimming and mending are all this: a new take made of parts of others, which stay as they are. */
export async function spliceTakes(phone: Phone, seat: Seat, passageId: string, parts: Part[]): Promise<string> {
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
  const args = { passageId, takeId: phone.newId(), kind, basisId, parts: ranges };
  const audio = { bytes: writeM4a(sound), format: 'm4a', durationMs: durationMsOf(sound) } as const;
  await phone.saveRecording(seat, { command: 'recordTake', args, ...audio });
  return args.takeId;
}

export async function readWaveform(phone: Phone, fileId: string, bars: number): Promise<number[]> {
  const file = await phone.device.files.read(fileId);
  return barsOf(file ? readLevels(file) : new Uint8Array(), bars);
}
