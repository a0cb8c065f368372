import { percentile, roomAndVoice, unpackLevel, type Meter } from './levels';

export type Fault = 'silent' | 'quiet' | 'distorted' | 'cutOff';

/** Speech peaks about this far above its average power. */
const CREST_DB = 9;

/** What is wrong with a take, judged from its meter readings, since a phone gives no samples. */
export function checkSound(levels: Uint8Array, meter: Meter): Fault | undefined {
  const peaksDb = Array.from(levels, (level) => unpackLevel(level) + (meter === 'average' ? CREST_DB : 0));
  if (peaksDb.length === 0) return undefined;
  const { roomDb } = roomAndVoice(peaksDb);
  // The few loudest readings, so that one word in a long pause still counts as a voice.
  const loudestDb = percentile(peaksDb, Math.max(0.5, 1 - 4 / peaksDb.length));
  if (loudestDb < -65 || (loudestDb < -35 && loudestDb - roomDb < 6)) return 'silent';
  if (loudestDb < -38) return 'quiet';

  const spoken = peaksDb.filter((db) => db > loudestDb - 15);
  const clippedDb = meter === 'average' ? 3 : -0.25;
  if (spoken.filter((db) => db >= clippedDb).length > Math.max(3, 0.08 * spoken.length)) return 'distorted';
  const endsInSpeech = peaksDb.slice(-3).every((db) => db > Math.max(loudestDb - 15, roomDb + 10));
  return endsInSpeech ? 'cutOff' : undefined;
}
