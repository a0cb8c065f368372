import { concatBytes } from '@obt/audio';

export const FRAME_MS = 1024 / 48;
export const ROOM_DB = -60;

/** A microphone that gives these frames when the test tells it to, and writes them to a file as a phone does. */
export function scriptedMicrophone(frames) {
  const microphone = { meter: 'peak', file: [], frames: 0, ms: 0, isDenied: async () => false };
  return Object.assign(microphone, {
    async open(listener) {
      await listener.onFile?.('file');
      Object.assign(microphone, { listener, file: [], frames: 0, ms: 0 });
      return { close: async () => {} };
    },
    readFile: async (_, fromByte) => concatBytes(microphone.file).subarray(fromByte),
    removeFile: async () => void (microphone.file = []),
    async give(durationMs, speech = true) {
      for (const endMs = microphone.ms + durationMs; microphone.ms < endMs; microphone.ms += 50) {
        while ((microphone.frames + 1) * FRAME_MS <= microphone.ms + 50) {
          const frame = frames[microphone.frames++ % frames.length];
          microphone.file.push(frame);
          microphone.listener.onBytes(frame);
        }
        microphone.listener.onLevel(speech && microphone.ms % 500 < 350 ? -20 : ROOM_DB);
        if (microphone.ms % 200 === 0) await new Promise(setImmediate);
      }
    },
  });
}
