import { sendOverHttp } from '@obt/sync';
import { network } from '../../jest/expo-network';
import { onConnectionChange } from './network';

test("a change in the signal's strength is no change of connection", () => {
  const listener = jest.fn();
  const stopWatching = onConnectionChange(listener);
  for (const isUp of [true, true, true, false, true]) network.set(isUp);
  stopWatching();
  expect(listener).toHaveBeenCalledTimes(3);
});

test('a request ends when its connection is reset between the headers and the first read', async () => {
  network.resetsAfterHeaders = true;
  const sending = sendOverHttp({ url: 'http://localhost/', method: 'GET', headers: {}, timeoutMs: 50 });
  expect(await sending).toEqual({ status: 200, body: new Uint8Array() });
}, 5_000);
