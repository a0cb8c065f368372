import { Watched } from '@obt/sync';
import { fetchCopy } from './largeFiles';
import type { Incoming } from './types';

const waiting = new Watched<string | undefined>(undefined);

export const incoming: Incoming = {
  waiting,
  take() {
    const url = waiting.get();
    waiting.set(undefined);
    return url ? fetchCopy(url) : undefined;
  },
};
