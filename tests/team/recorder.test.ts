import { concatBytes, FrameScanner, readM4a, soundFromAdts } from '@obt/audio';
import { MAX_TAKE_MS } from '@obt/rules';
import { audioFileId, MicrophoneError, Phone, Recorder, tryMicrophone } from '@obt/sync';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { speak, toAdts } from '../../demo/speech';
import { FRAME_MS, ROOM_DB, scriptedMicrophone } from '../microphone';
import { VOICE } from '../sample';
import { hear, storedAudio, teamAt } from './harness';

const FRAMES = new FrameScanner().push(
  toAdts(speak('In the beginning was the word, and the word went on for a good while.')),
);

async function studio() {
  const team = await teamAt();
  const { translator, passageId } = team;
  const microphone = scriptedMicrophone(FRAMES);
  const around = { free: 1e9, playing: false };
  team.translator.phone.device.freeBytes = async () => around.free;
  const equipment = { microphone, isPlaying: () => around.playing };
  const recorder = new Recorder(translator.phone, equipment);
  const takes = async () => (await translator.view(passageId)).takes;
  return {
    ...team,
    microphone,
    around,
    recorder,
    takes,
    sounds: async () =>
      Promise.all((await takes()).map(async (take) => readM4a(await hear(translator, passageId, take)))),
    async start(options) {
      const ended = recorder.record({ seat: translator.seat, passageId, kind: 'draft', ...options });
      await expect.poll(() => recorder.state.get().is, { interval: 1 }).not.toBe('opening');
      return { ended };
    },
    relaunch: async () => new Recorder(await Phone.open(translator.phone.device), equipment).recover(),
    leftovers: () =>
      sql`select id from sittings union all select sitting_id from sitting_pieces`
        .execute(translator.phone.db)
        .then(({ rows }) => rows),
  };
}

const framesOf = (file) => soundFromAdts(concatBytes(file), new Uint8Array()).data;

test('a tap recording becomes one take with every frame, and leaves nothing behind', async () => {
  const { microphone, recorder, start, sounds, leftovers } = await studio();
  await start();
  await microphone.give(3_000);
  const spoken = framesOf(microphone.file);
  await recorder.stop();
  expect(await sounds()).toMatchObject([{ data: spoken, levels: { length: 60 } }]);
  expect([await leftovers(), microphone.file, recorder.state.get()]).toEqual([[], [], { is: 'idle' }]);
});

test.each([
  ['its file', (file) => [...file, FRAMES[0].subarray(0, 9)], 0],
  ['the database alone, when the file was lost with the power', () => [], 500],
])('after a kill, the take is rescued once from %s', async (_, damage, mayLoseMs) => {
  const { microphone, start, relaunch, takes, translator } = await studio();
  await start();
  await microphone.give(3_150);
  microphone.file = damage(microphone.file);
  expect(await translator.phone.accounts.signOut(translator.seat.userId)).toBe(false);
  expect([await relaunch(), await relaunch()]).toEqual([1, 0]);
  const [{ audio }] = await takes();
  expect(3_150 - audio.durationMs).toBeLessThanOrEqual(mayLoseMs + FRAME_MS);
});

test("a power cut that empties a new take's file loses nothing, and the spare copy goes in time", async () => {
  const { translator, passageId } = await teamAt();
  const { device } = translator.phone;
  device.files.settleMs = 90_000;
  const takeId = await translator.record(passageId, VOICE);
  await device.files.write(audioFileId(translator.seat.orgId, takeId), new Uint8Array(VOICE.bytes.length));
  device.timers.clear();
  await Phone.open(device);
  expect(new Uint8Array(await storedAudio(translator, takeId))).toEqual(VOICE.bytes);
  for (const { run } of device.timers) run();
  await expect.poll(() => device.db.selectFrom('spares').select('take_id').execute()).toEqual([]);
});

test('whichever write a kill falls before, each frame of speech ends up in exactly one take', async () => {
  for (let survives = 0, wasKilled = true; wasKilled; survives++) {
    const { microphone, recorder, translator, start, relaunch, takes, leftovers } = await studio();
    const { device } = translator.phone;
    const { db, files } = device;
    await start({ handsFree: true });
    await microphone.give(1_000, false);
    await microphone.give(2_000);
    await microphone.give(1_200, false);

    let writes = 0;
    const live = () => {
      if (writes++ >= survives) throw new Error('killed');
    };
    device.db = db.withPlugin({
      transformQuery: ({ node }) => (node.kind === 'SelectQueryNode' || live(), node),
      transformResult: async ({ result }) => result,
    });
    device.files = { ...files, write: async (...args) => (live(), files.write(...args)) };
    await microphone.give(1_000, false);
    await microphone.give(1_000);
    await recorder.stop();
    wasKilled = writes > survives;

    Object.assign(device, { db, files });
    await relaunch();
    const savedMs = (await takes()).reduce((sum, { audio }) => sum + audio.durationMs, 0);
    expect(savedMs, `after ${survives} writes`).toBeGreaterThan(5_400);
    expect(savedMs, `after ${survives} writes`).toBeLessThanOrEqual(6_200);
    expect(await leftovers()).toEqual([]);
  }
});

test('a file that holds no frames is kept whole, marked unplayable, and cannot be submitted', async () => {
  const { microphone, recorder, start, takes, translator, passageId } = await studio();
  await start({ handsFree: true });
  const unknown = new Uint8Array(9_000).fill(7);
  microphone.file.push(unknown);
  microphone.listener.onBytes(unknown);
  await recorder.stop();
  const [take] = await takes();
  expect([take.fault, await hear(translator, passageId, take)]).toEqual(['unplayable', unknown]);
  await translator.run('keepTake', { passageId, takeId: take.id });
  await expect(
    translator.run('submitDraft', { passageId, takeId: take.id, submissionId: 'test-submission' }),
  ).rejects.toThrow('unplayable');
});

test.each([
  ['trying again', ({ recorder }) => expect(recorder.recover()).resolves.toBe(1)],
  ['waiting', ({ timers }) => [...timers].forEach(({ run }) => run())],
])('on a full disk nothing is lost, and %s makes the take once there is room', async (_, retry) => {
  const { microphone, recorder, translator, start, sounds } = await studio();
  const { files, timers } = translator.phone.device;
  const { write } = files;
  await start();
  await microphone.give(2_000);
  const spoken = framesOf(microphone.file);
  files.write = (fileId, bytes) => write(fileId, bytes.subarray(0, 100));
  await recorder.stop();
  expect([recorder.state.get().cause, await sounds()]).toEqual(['saveFailed', []]);
  files.write = write;
  await retry({ recorder, timers });
  await expect.poll(recorder.state.get).toEqual({ is: 'idle' });
  expect(await sounds()).toMatchObject([{ data: spoken }]);
});

test('a rescue that fails holds up no other, leaves no file, and is tried again by itself', async () => {
  const { microphone, translator, passageId, takes, leftovers } = await studio();
  const { phone, seat } = translator;
  const newRecorder = () => new Recorder(phone, { microphone, isPlaying: () => false });
  for (const killed of [newRecorder(), newRecorder()]) {
    void killed.record({ seat, passageId, kind: 'draft' });
    await expect.poll(() => killed.state.get().is, { interval: 1 }).toBe('live');
    await microphone.give(2_100);
  }

  const { files, timers } = phone.device;
  const { write } = files;
  let cutShort;
  files.write = (fileId, bytes) => write(fileId, (cutShort ??= fileId) === fileId ? bytes.subarray(0, 100) : bytes);
  timers.clear();
  await expect(newRecorder().recover()).rejects.toThrow('did not read back');
  expect([(await takes()).length, await files.read(cutShort)]).toEqual([1, undefined]);

  for (const { run } of [...timers]) run();
  await expect.poll(leftovers).toEqual([]);
  expect(await takes()).toHaveLength(2);
});

test('hands-free saves each stretch as it goes, holds little, and pauses while something plays', async () => {
  const { microphone, recorder, around, start, takes, leftovers } = await studio();
  await start({ handsFree: true });
  await microphone.give(16_000, false);
  expect(recorder.meter.get().handsFree.is).toBe('heardNothing');
  expect((await leftovers()).length).toBeLessThan(10);
  await microphone.give(2_000);
  await microphone.give(2_500, false);
  expect(await takes()).toHaveLength(1);
  around.playing = true;
  await microphone.give(3_000);
  expect(recorder.meter.get().handsFree.is).toBe('paused');
  around.playing = false;
  await microphone.give(2_000);
  await recorder.stop();
  const [first, second, ...others] = await takes();
  expect([second.sittingId, others]).toEqual([first.sittingId, []]);
  expect(second.audio.durationMs).toBeLessThan(2_050);
});

test('a take stops at ten minutes, saved', async () => {
  const { microphone, recorder, start, takes } = await studio();
  const { ended } = await start();
  await microphone.give(MAX_TAKE_MS);
  await ended;
  expect(recorder.state.get().cause).toBe('timeLimit');
  expect((await takes())[0].audio.durationMs).toBe(MAX_TAKE_MS);
});

test('the fiftieth take ends a hands-free sitting, and no recording starts after it', async () => {
  const { microphone, recorder, translator, passageId, start, takes } = await studio();
  for (let take = 0; take < 49; take++) await translator.record(passageId, VOICE);
  const { ended } = await start({ handsFree: true });
  await microphone.give(1_000, false);
  await microphone.give(2_000);
  await microphone.give(1_500, false);
  await ended;
  expect([recorder.state.get().cause, (await takes()).length]).toEqual(['takeLimit', 50]);
  await start();
  expect(recorder.state.get()).toMatchObject({ is: 'stopped', cause: 'takeLimit' });
});

test('under 50 MB free, a recording stops with what was said, and no other starts', async () => {
  const { microphone, recorder, around, start, takes } = await studio();
  const { ended } = await start();
  around.free = 49_000_000;
  await microphone.give(5_000);
  await ended;
  await start();
  expect(recorder.state.get().cause).toBe('noStorage');
  expect(await takes()).toMatchObject([{ audio: { durationMs: 4_992 } }]);
});

test('an interruption keeps what was said, and a busy microphone makes no take', async () => {
  const { microphone, recorder, start, takes, leftovers } = await studio();
  const { ended } = await start();
  await microphone.give(1_000);
  microphone.listener.onInterrupted();
  expect(await ended).toHaveLength(1);
  expect(recorder.state.get().cause).toBe('interrupted');
  microphone.open = () => Promise.reject(new MicrophoneError('busy'));
  await start();
  expect([recorder.state.get().cause, (await takes()).length, await leftovers()]).toEqual(['busy', 1, []]);
});

test('the microphone check reports format, promptness and levels, and asks for no file', async () => {
  const microphone = scriptedMicrophone(FRAMES);
  const trial = await tryMicrophone(microphone, () => microphone.ms, { onLevel() {}, onInterrupted() {} });
  await microphone.give(3_000, false);
  await microphone.give(7_000);
  expect(await trial.stop()).toMatchObject({
    format: { sampleRate: 48_000, channels: 1 },
    longestGapMs: 50,
    roomDb: ROOM_DB,
    voiceDb: -20,
  });
  expect(microphone.listener).not.toHaveProperty('onFile');
});
