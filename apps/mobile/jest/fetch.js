import { Buffer } from 'node:buffer';
import { request } from 'node:http';
import { network } from './expo-network';

/** As much of Expo's `fetch` as the app uses, over real HTTP. */
export const fetch = (url, { method, headers, body, signal }) =>
  new Promise((resolve, reject) => {
    if (!network.isUp) return void setTimeout(() => reject(new Error('No network')));
    // NativeResponse tells only a stream that has started of its failure, and then forgets the signal too.
    if (network.resetsAfterHeaders)
      return resolve({ status: 200, body: { getReader: () => ({ read: () => new Promise(() => {}) }) } });
    const sent = request(url, { method, headers, agent: false }, (response) => {
      const pieces = response[Symbol.asyncIterator]();
      resolve({ status: response.statusCode, body: { getReader: () => ({ read: () => pieces.next() }) } });
    });
    signal.addEventListener('abort', () => sent.destroy());
    sent.on('error', reject).end(body && Buffer.from(body));
  });
