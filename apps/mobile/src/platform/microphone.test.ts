import { concatBytes, FrameScanner } from '@obt/audio';
import { Platform } from 'react-native';
import { setAppState } from '../../jest/app-state';
import { phone, resetPhone } from '../../jest/expo-audio';
import { disk } from '../../jest/expo-file-system';
import { wakeLocks } from '../../jest/expo-keep-awake';
import { microphone } from './microphone';
import { onFrontChange } from './network';
import { Player } from './player';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetPhone();
  setAppState('active');
});
afterEach(() => jest.clearAllTimers());

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

/** Time passes and no timer runs. Each test's fake timers bring a new clock. */
function stall(ms) {
  const { now } = performance;
  performance.now = () => now() + ms;
}

async function open() {
  const heard = { pieces: [], levels: [], interruptedAt: undefined, startedAt: Date.now() };
  const opening = microphone.open({
    onFile: async (fileUri) => void (heard.fileUri = fileUri),
    onBytes: (bytes) => heard.pieces.push(bytes),
    onLevel: (db) => heard.levels.push(db),
    onInterrupted: () => (heard.interruptedAt ??= Date.now() - heard.startedAt),
  });
  const [live] = await Promise.all([opening, pass(300)]);
  return Object.assign(heard, live);
}

test.each([50, 1_000, 8_000])(
  'every byte arrives once and in order from a file flushed every %i ms',
  async (flushEveryMs) => {
    phone.flushEveryMs = flushEveryMs;
    const heard = await open();
    await pass(40_130);
    expect(wakeLocks.size).toBe(1);
    await heard.close();
    await pass(0);
    expect(heard.fileUri).toMatch(/^file:\/\/\/documents\/.*\.aac$/);
    expect(Buffer.compare(concatBytes(heard.pieces), concatBytes(phone.recorders[0].frames))).toBe(0);
    expect([heard.interruptedAt, phone.recorders[0].isReleased, wakeLocks.size]).toEqual([undefined, true, 0]);
  },
);

test('levels keep to the audio when the clock drifts and JavaScript stalls', async () => {
  phone.clockRate = 1.005;
  phone.peakDbAt = (audioMs) => (audioMs >= 118_000 ? -10 : -60);
  const heard = await open();
  await pass(60_000);
  stall(900);
  await pass(60_000);
  const loudDb = microphone.meter === 'peak' ? -10 : -19;
  expect(microphone.meter).toBe(Platform.OS === 'android' ? 'peak' : 'average');
  expect(Math.abs(50 * heard.levels.indexOf(loudDb) - 118_000)).toBeLessThanOrEqual(250);
});

test("levels keep to the audio when the network sets the phone's clock", async () => {
  const heard = await open();
  await pass(4_700);
  jest.setSystemTime(Date.now() + 3_600_000);
  await pass(5_000);
  expect(Math.abs(50 * heard.levels.length - 10_000)).toBeLessThanOrEqual(250);
  expect(heard.interruptedAt).toBeUndefined();
});

test.each([
  ['a phone call', () => (phone.isOnCall = true), 1_100],
  ['a file that stops growing', () => (phone.isStalled = true), 4_500],
  ['leaving the front', () => setAppState('background'), 0],
  ['the recorder failing', () => phone.recorders[0].emit({ isFinished: true, hasError: true }), 0],
])('%s interrupts it, and what was said is delivered', async (_, happen, withinMs) => {
  const heard = await open();
  await pass(4_700);
  expect(heard.interruptedAt).toBeUndefined();
  happen();
  await pass(withinMs);
  expect(heard.interruptedAt).toBeGreaterThanOrEqual(5_000);
  await heard.close();
  expect(new FrameScanner().push(concatBytes(heard.pieces)).length).toBeGreaterThanOrEqual(234);
});

test('leaving the front while it opens interrupts it with no timer, since Android stops those', async () => {
  const onInterrupted = jest.fn();
  void microphone.open({ onFile: async () => setAppState('background'), onInterrupted }).then(({ close }) => close());
  await pass(0);
  expect([onInterrupted.mock.calls.length, phone.recorders[0].isReleased]).toEqual([1, true]);
});

test('a stall before the first reading is not taken for a call', async () => {
  const onInterrupted = jest.fn();
  void microphone.open({ async onFile() {}, onBytes() {}, onLevel() {}, onInterrupted });
  await pass(0);
  stall(1_500);
  await pass(500);
  expect(onInterrupted).not.toHaveBeenCalled();
});

test('the last bytes arrive even when the recorder refuses to stop', async () => {
  const heard = await open();
  await pass(2_050);
  phone.hasActivity = false;
  await heard.close();
  expect(Buffer.compare(concatBytes(heard.pieces), concatBytes(phone.recorders[0].frames))).toBe(0);
});

test('with the permission granted, opening never takes the app from the front, which would lock it', async () => {
  const changes = [];
  const stopWatching = onFrontChange((inFront) => changes.push(inFront));
  await (await open()).close();
  stopWatching();
  expect(changes).toEqual([]);
});

test('a denied or busy microphone says so', async () => {
  phone.isBusy = true;
  await expect(open()).rejects.toMatchObject({ trouble: 'busy' });
  expect(phone.recorders[0].isReleased).toBe(true);
  phone.permission = 'denied';
  await expect(open()).rejects.toMatchObject({ trouble: 'denied' });
  expect(await microphone.isDenied()).toBe(true);
});

test('after a kill the rest of the file is read, even once an update has moved the app', async () => {
  const heard = await open();
  await pass(2_700);
  const file = disk.files.get(heard.fileUri);
  const before = heard.fileUri.replace('documents', 'old-container/documents');
  expect(await microphone.readFile(before, 500)).toEqual(file.subarray(500));
  await microphone.removeFile(before);
  expect(await microphone.readFile(before, 0)).toHaveLength(0);
});

test('a playback, even one that fails, leaves the recording running', async () => {
  const heard = await open();
  const player = new Player();
  await player.play('missing');
  await pass(500);
  expect(player.playback.get()).toMatchObject({ failed: true, playing: false });
  player.stop();
  await pass(2_000);
  expect([heard.interruptedAt, phone.players[0].isReleased]).toEqual([undefined, true]);
});
