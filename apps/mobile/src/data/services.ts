import { Phone, readAudioPlaces, Recorder, Watched, type AudioPlace, type TakeKey } from '@obt/sync';
import type { QueryClient } from '@tanstack/react-query';
import DataLoader from 'dataloader';
import { createContext, use } from 'react';
import { background } from '@/platform/background';
import { openDevice } from '@/platform/device';
import { microphone } from '@/platform/microphone';
import { onConnectionChange, onFrontChange } from '@/platform/network';
import { Player } from '@/platform/player';
import { queriesFollowing } from './queries';

/** What lives for as long as the app does. */
export interface Services {
  phone: Phone;
  queries: QueryClient;
  /** One read for all the takes on a screen. */
  audioPlaces: DataLoader<TakeKey, AudioPlace>;
  player: Player;
  recorder: Recorder;
  close(): void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('Screens must be rendered inside the app shell');
  return services;
}

export const usePhone = () => useServices().phone;

let shared: { opening: Promise<Phone>; borrowers: number } | undefined;

/** The screens and a background task can run at once, and must not each sync the same database. */
async function borrowPhone(onWaiting: () => void): Promise<{ phone: Phone; giveBack(): void }> {
  const borrowed = (shared ??= { opening: openDevice(onWaiting).then((device) => Phone.open(device)), borrowers: 0 });
  borrowed.borrowers += 1;
  const giveBack = () => void (--borrowed.borrowers === 0 && (shared = undefined));
  return { phone: await borrowed.opening.catch((error: unknown) => (giveBack(), Promise.reject(error))), giveBack };
}

export async function syncInBackground(): Promise<void> {
  const { phone, giveBack } = await borrowPhone(() => {});
  await phone.sync.now().finally(giveBack);
}

export async function openServices(onWaiting: () => void): Promise<Services> {
  const { phone, giveBack } = await borrowPhone(onWaiting);
  const queries = queriesFollowing(phone.changes);
  const audioPlaces = new DataLoader((takes: readonly TakeKey[]) => readAudioPlaces(phone.db, takes), { cache: false });
  const player = new Player();
  const isPlaying = () => player.playback.get()?.playing ?? false;
  const recorder = new Recorder(phone, { microphone, isPlaying });
  return { phone, queries, audioPlaces, player, recorder, close: giveBack };
}

/** The first screen has the database and the thread to itself for this long. */
const FIRST_SCREEN_MS = 1_000;

/** Syncs while the app is in front, and when the system allows it otherwise. Returns the function that ends it. */
export function keepInSync({ phone: { sync }, close }: Services): () => void {
  const starting = setTimeout(() => sync.start(), FIRST_SCREEN_MS);
  background.schedule().catch(console.warn);
  const listeners = [
    onConnectionChange(() => void sync.now()),
    onFrontChange((inFront) => (inFront ? sync.start() : void sync.stop())),
  ];
  return () => {
    for (const stopListening of listeners) stopListening();
    clearTimeout(starting);
    void sync.stop();
    close();
  };
}

/** A new version of the browser app, which starts only when someone asks on Home. */
export const waitingUpdate = new Watched<{ update(): void } | null>(null);
