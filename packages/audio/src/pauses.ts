import { READING_MS, roomAndVoice, unpackLevel } from './levels';

interface Stretch {
  fromMs: number;
  toMs: number;
}

/** Shorter silences are the closing of a consonant. */
const SHORTEST_PAUSE_MS = 250;
/** Silence is what lies in the lower part of the way from the room's level to the voice's, or far below the voice. */
const QUIET_SHARE = 0.4;
const FAR_BELOW_DB = 25;

/** The silences between words, by a take's own meter readings. Those at its two ends are none. */
export function pausesIn(levels: Uint8Array): Stretch[] {
  const readingsDb = Array.from(levels, unpackLevel);
  const { roomDb, voiceDb } = roomAndVoice(readingsDb);
  const quietDb = Math.max(roomDb + QUIET_SHARE * (voiceDb - roomDb), voiceDb - FAR_BELOW_DB);
  const pauses: Stretch[] = [];
  let lastSoundMs: number | undefined;
  for (const [index, db] of readingsDb.entries()) {
    if (db < quietDb) continue;
    const atMs = index * READING_MS;
    if (lastSoundMs !== undefined && atMs - lastSoundMs >= SHORTEST_PAUSE_MS)
      pauses.push({ fromMs: lastSoundMs, toMs: atMs });
    lastSoundMs = atMs + READING_MS;
  }
  return pauses;
}

const middleOf = ({ fromMs, toMs }: Stretch) => Math.round((fromMs + toMs) / 2);

/** People tap just after what they have heard. */
export const REACTION_MS = 400;
const SNAP_REACH_MS = 1_500;

/** The middle of the pause nearest to a tap, or the take's start. With none in reach, the tap itself. */
export function snapToPause(pauses: readonly Stretch[], tappedMs: number): number {
  const meantMs = Math.max(0, tappedMs - REACTION_MS);
  const distanceTo = ({ fromMs, toMs }: Stretch) => Math.max(0, fromMs - meantMs, meantMs - toMs);
  const [nearest] = [{ fromMs: 0, toMs: 0 }, ...pauses].sort((a, b) => distanceTo(a) - distanceTo(b));
  return nearest && distanceTo(nearest) <= SNAP_REACH_MS ? middleOf(nearest) : Math.round(meantMs);
}

const SHORTEST_PART_MS = 1_500;
/** About as much as someone can hear once and say back. A longer part is cut even at a short pause. */
const LONGEST_PART_MS = 10_000;
const SENTENCE_PAUSE_MS = 600;

/** Cuts a stretch at its longest pause, again and again, into parts that meet end to end. */
export function splitAtPauses(pauses: readonly Stretch[], { fromMs, toMs }: Stretch): Stretch[] {
  const lengthOf = (pause: Stretch) => pause.toMs - pause.fromMs;
  const offCentre = (pause: Stretch) => Math.abs(middleOf(pause) - (fromMs + toMs) / 2);
  const inside = pauses.filter(
    (pause) => pause.fromMs - fromMs >= SHORTEST_PART_MS && toMs - pause.toMs >= SHORTEST_PART_MS,
  );
  const [longest] = inside.sort((a, b) => lengthOf(b) - lengthOf(a) || offCentre(a) - offCentre(b));
  if (!longest || (lengthOf(longest) < SENTENCE_PAUSE_MS && toMs - fromMs <= LONGEST_PART_MS))
    return [{ fromMs, toMs }];
  const cutMs = middleOf(longest);
  return [...splitAtPauses(inside, { fromMs, toMs: cutMs }), ...splitAtPauses(inside, { fromMs: cutMs, toMs })];
}
