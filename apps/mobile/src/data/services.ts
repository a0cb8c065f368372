import { SCOPE_PREFIX, TEAM_SCOPE } from '@obt/rules';
import { Phone, Recorder, Watched, type Change } from '@obt/sync';
import { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { background } from '@/platform/background';
import { openDevice } from '@/platform/device';
import { microphone } from '@/platform/microphone';
import { onConnectionChange, onFrontChange } from '@/platform/network';
import { Player } from '@/platform/player';

/** What lives for as long as the app does. */
export interface Services {
  phone: Phone;
  queries: QueryClient;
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
  // Queries read this phone's database, which says when it has changed and needs no network.
  const defaults = { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true } as const;
  const queries = new QueryClient({ defaultOptions: { queries: defaults } });
  phone.changes.subscribe((change) => void queries.invalidateQueries({ predicate: (q) => isHit(q.queryKey, change) }));
  const player = new Player();
  const isPlaying = () => player.playback.get()?.playing ?? false;
  const recorder = new Recorder(phone, { microphone, isPlaying });
  return { phone, queries, player, recorder, close: giveBack };
}

/** Stands in a query key for "any passage". */
export const ALL_PASSAGES = 'passages';

/** A gloss can arrive after the passages that have its term. */
const hasGlosses = (scopes: Iterable<string>) => [...scopes].some((id) => id.startsWith(SCOPE_PREFIX.gloss));

function isHit([type, orgId, scope]: readonly unknown[], change: Change): boolean {
  if (change.type !== 'rows') return type === change.type;
  const touches = (id: unknown) => change.scopes === 'all' || change.scopes.has(String(id));
  if (type === 'people') return touches(TEAM_SCOPE);
  return (
    type === 'rows' &&
    orgId === change.orgId &&
    (scope === ALL_PASSAGES || touches(scope) || touches(TEAM_SCOPE) || hasGlosses(change.scopes))
  );
}

/** Syncs while the app is in front, and when the system allows it otherwise. Returns the function that ends it. */
export function keepInSync({ phone: { sync }, close }: Services): () => void {
  sync.start();
  background.schedule().catch(console.warn);
  const listeners = [
    onConnectionChange(() => void sync.now()),
    onFrontChange((inFront) => (inFront ? sync.start() : void sync.stop())),
  ];
  return () => {
    for (const stopListening of listeners) stopListening();
    void sync.stop();
    close();
  };
}

/** A new version of the browser app, which starts only when someone asks on Home. */
export const waitingUpdate = new Watched<{ update(): void } | null>(null);
