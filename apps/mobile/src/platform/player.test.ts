import { silence, writeM4a } from '@obt/audio';
import { phone, resetPhone } from '../../jest/expo-audio';
import { Player } from './player';
import { storage } from './storage';

beforeEach(async () => {
  jest.useFakeTimers();
  resetPhone();
  phone.answerMs = 150;
  await storage.files.write('take', writeM4a(silence({ sampleRate: 48_000, channels: 1 }, 20_000)));
});
afterEach(() => jest.clearAllTimers());

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

test('an earlier part plays, though the later one still reports its place while it seeks', async () => {
  const player = new Player();
  await Promise.all([player.play('take', 10_000, 15_000), pass(1_000)]);
  await Promise.all([player.play('take', 0, 5_000), pass(1_000)]);
  expect(player.playback.get()).toMatchObject({ playing: true, untilMs: 5_000 });
  await pass(5_000);
  expect(player.playback.get()).toBeNull();
});

test.each(['pause', 'stop'].flatMap((end) => [50, 200, 350].map((afterMs) => [end, afterMs])))(
  'nothing sounds after a %s that comes %i ms into getting ready',
  async (end, afterMs) => {
    const player = new Player();
    const starting = player.play('take', 1_000);
    await pass(afterMs);
    player[end]();
    await Promise.all([starting, pass(1_000)]);
    expect(phone.players[0].playing).toBe(false);
  },
);
