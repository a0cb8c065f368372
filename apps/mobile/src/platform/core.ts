import { Phone, Recorder } from '@obt/sync';
import { openDevice } from './device';
import { microphone } from './microphone';
import { Player } from './player';
import { storage } from './storage';

/**
 * The app without its screens. There is one for as long as JavaScript runs: background tasks come and go, and Android
 * remakes the screens while the old ones' take is still being saved.
 */
export interface Core {
  phone: Phone;
  player: Player;
  recorder: Recorder;
}

async function start(onWaiting: () => void): Promise<Core> {
  await storage.removeLeftovers?.().catch(console.warn);
  const phone = await Phone.open(await openDevice(onWaiting));
  const player = new Player();
  const isPlaying = () => player.playback.get()?.playing ?? false;
  return { phone, player, recorder: new Recorder(phone, { microphone, isPlaying }) };
}

let opening: Promise<Core> | undefined;

/** The next `openCore` starts afresh. */
export const forgetCore = () => void (opening = undefined);

export const openCore = (onWaiting = () => {}) =>
  (opening ??= start(onWaiting).catch((error: unknown) => (forgetCore(), Promise.reject(error))));
