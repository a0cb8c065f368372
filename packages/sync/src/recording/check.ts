import { FLOOR_DB, FrameScanner, roomAndVoice, type Format, type Meter } from '@obt/audio';
import type { Microphone } from './microphone';

/** What a field tester sends back, so that we learn how real phones record. */
export interface MicrophoneReport {
  /** Null when no AAC frame was found in the bytes. */
  format: (Format & { kbitPerSecond: number }) | null;
  bytes: number;
  firstBytesMs: number | null;
  longestGapMs: number;
  meter: Meter;
  roomDb: number;
  voiceDb: number;
}

/** Runs the microphone and saves nothing. Throws `MicrophoneError`. */
export async function tryMicrophone(
  microphone: Microphone,
  now: () => number,
  watcher: { onLevel(db: number): void; onInterrupted(): void },
): Promise<{ stop(): Promise<MicrophoneReport> }> {
  const scanner = new FrameScanner();
  const levelsDb: number[] = [];
  const arrivals: number[] = [];
  let bytes = 0;
  let startedAt: number | undefined;

  const live = await microphone.open({
    onBytes(piece) {
      scanner.push(piece);
      bytes += piece.length;
      arrivals.push(now());
    },
    onLevel(db) {
      startedAt ??= now();
      levelsDb.push(Math.max(FLOOR_DB, db));
      watcher.onLevel(db);
    },
    onInterrupted: watcher.onInterrupted,
  });

  return {
    async stop() {
      await live.close();
      const { format, durationMs } = scanner;
      const [first] = arrivals;
      return {
        format: format ? { ...format, kbitPerSecond: Math.round((8 * bytes) / durationMs) } : null,
        bytes,
        firstBytesMs: first === undefined ? null : Math.max(0, first - (startedAt ?? first)),
        longestGapMs: arrivals.reduce((longest, at, index) => Math.max(longest, at - (arrivals[index - 1] ?? at)), 0),
        meter: microphone.meter,
        ...roomAndVoice(levelsDb),
      };
    },
  };
}
