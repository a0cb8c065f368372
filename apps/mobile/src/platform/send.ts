import { concatBytes } from '@obt/audio';
import type { Device } from '@obt/sync';

/** Reads the body as a stream, which Expo's `fetch` gives on phones too, so that what came before a reset is kept. */
export const send: Device['send'] = async ({ url, method, headers, body, timeoutMs, onReceived }) => {
  const stall = new AbortController();
  let timer = setTimeout(() => stall.abort(), timeoutMs);
  const pieces: Uint8Array[] = [];
  let received = 0;
  try {
    // A copy, since a view into a larger buffer need not be sent as only its own bytes.
    const sent = typeof body === 'string' ? body : body?.slice();
    const response = await fetch(url, { method, headers, body: sent, signal: stall.signal });
    const reader = response.body?.getReader();
    for (let piece; (piece = (await reader?.read().catch(() => undefined))?.value);) {
      clearTimeout(timer);
      timer = setTimeout(() => stall.abort(), timeoutMs);
      pieces.push(piece);
      onReceived?.((received += piece.length));
    }
    return { status: response.status, body: concatBytes(pieces) };
  } finally {
    clearTimeout(timer);
  }
};
