import { readAudioPlaces, Watched, type AudioPlace, type TakeKey } from '@obt/sync';
import type { QueryClient } from '@tanstack/react-query';
import DataLoader from 'dataloader';
import { createContext, use } from 'react';
import { background } from '@/platform/background';
import { openCore, type Core } from '@/platform/core';
import { onConnectionChange, onFrontChange } from '@/platform/network';
import { createQueries, readAgainAfter } from './queries';

/** What lives for as long as the screens do. */
export interface Services extends Core {
  queries: QueryClient;
  /** One read for all the takes on a screen. */
  audioPlaces: DataLoader<TakeKey, AudioPlace>;
  close(): void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('Screens must be rendered inside the app shell');
  return services;
}

export const usePhone = () => useServices().phone;

export const syncInBackground = async () => (await openCore()).phone.sync.now();

export async function openServices(onWaiting: () => void): Promise<Services> {
  const core = await openCore(onWaiting);
  const { db, changes } = core.phone;
  const queries = createQueries();
  const audioPlaces = new DataLoader((takes: readonly TakeKey[]) => readAudioPlaces(db, takes), { cache: false });
  return { ...core, queries, audioPlaces, close: changes.subscribe((change) => readAgainAfter(change, queries)) };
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
