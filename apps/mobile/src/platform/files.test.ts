import { tryMicrophone } from '@obt/sync';
import { Platform } from 'react-native';
import { phone } from '../../jest/expo-audio';
import { offerFile, picker } from '../../jest/expo-document-picker';
import { disk } from '../../jest/expo-file-system';
import { shared } from '../../jest/expo-sharing';
import { forgetCore, openCore } from './core';
import { largeFiles } from './largeFiles';
import { microphone } from './microphone';
import { storage } from './storage';
import { system } from './system';

beforeEach(() => {
  disk.files.clear();
  disk.roomBytes = Infinity;
});

const names = () => [...disk.files.keys()].map((uri) => uri.split('/').at(-1));
const checkMicrophone = () => tryMicrophone(microphone, Date.now, { onLevel() {}, onInterrupted() {} });

test('a file that the disk has no room for is neither kept nor shared in part', async () => {
  disk.roomBytes = 600;
  await expect(storage.files.write('take', new Uint8Array(1_000))).rejects.toThrow('No space');
  await expect(system.saveFile('Jonah.m4a', new Uint8Array(1_000), 'audio/mp4')).rejects.toThrow('No space');
  expect([names(), shared]).toEqual([[], []]);
});

test('only the last file that was shared stays', async () => {
  for (const name of ['Jonah 1.m4a', 'Jonah 2.m4a']) await system.saveFile(name, new Uint8Array(10), 'audio/mp4');
  expect(names()).toEqual(['Jonah 2.m4a']);
});

test('the microphone check keeps no file', async () => {
  await (await checkMicrophone()).stop();
  expect(names()).toEqual([]);
});

test('a launch removes the copies of chosen files and a check that was killed, but no take or sitting', async () => {
  await storage.files.write('take', new Uint8Array(10));
  let sittingUri;
  const listener = { onFile: async (uri) => void (sittingUri = uri), onBytes() {}, onLevel() {} };
  await (await microphone.open(listener)).close();
  const trial = await checkMicrophone();
  phone.recorders.at(-1).release();
  offerFile('reference');
  await system.pickFiles('content');
  expect(names()).toHaveLength(4);

  forgetCore();
  await openCore();
  expect([...disk.files.keys()]).toEqual(['file:///documents/takes/take.m4a', sittingUri]);
  await trial.stop();
});

test("a chosen carry file is copied away from Android's main thread, and the copy goes when it is closed", async () => {
  offerFile([1, 2, 3]);
  const file = await largeFiles.pick();
  expect([await file.read(1, 2), picker.didCopy]).toEqual([Uint8Array.of(2, 3), Platform.OS !== 'android']);
  file.close();
  expect([...disk.files.keys()].filter((uri) => uri.startsWith('file:'))).toEqual([]);
});
