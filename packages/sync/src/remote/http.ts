import { concatBytes } from '@obt/audio';
import type { Device } from '../device';

/** As much of the web's API as is needed here. Phones, browsers and Node all have it. */
declare const AbortController: new () => { signal: unknown; abort(): void };
declare const setTimeout: (run: () => void, delayMs: number) => unknown;
declare const clearTimeout: (timer: unknown) => void;
declare const fetch: (
  url: string,
  options: object,
) => Promise<{ status: number; body: { getReader(): { read(): Promise<{ value?: Uint8Array }> } } | null }>;

/** A device's `send`. It reads the body as a stream, so that what came before a reset is kept. */
export const sendOverHttp: Device['send'] = async ({ url, method, headers, body, timeoutMs, onReceived }) => {
  const stall = new AbortController();
  let giveUp = () => stall.abort();
  let timer = setTimeout(() => giveUp(), timeoutMs);
  const pieces: Uint8Array[] = [];
  let received = 0;
  try {
    const response = await fetch(url, { method, headers, body, signal: stall.signal });
    const reader = response.body?.getReader();
    // After a reset that comes before its first read, Expo's stream never ends, even when aborted.
    const read = () =>
      new Promise<Uint8Array | undefined>((resolve) => {
        giveUp = () => (stall.abort(), resolve(undefined));
        Promise.resolve(reader?.read()).then((next) => resolve(next?.value), giveUp);
      });
    for (let piece; (piece = await read());) {
      clearTimeout(timer);
      timer = setTimeout(() => giveUp(), timeoutMs);
      pieces.push(piece);
      onReceived?.((received += piece.length));
    }
    return { status: response.status, body: concatBytes(pieces) };
  } finally {
    clearTimeout(timer);
  }
};
