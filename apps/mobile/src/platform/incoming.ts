import { CarryRefused, Watched } from '@obt/sync';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { openCopy } from './largeFiles';
import type { Incoming } from './types';

/** iOS hands over a copy here, which is ours to remove. Any other file is somebody's original. */
const IN_INBOX = /^file:.*[/-]Inbox\/[^/]+$/;

async function fetchCopy(url: string) {
  const source = new File(url);
  if (!source.exists) throw new CarryRefused('damaged');
  // Android lends a file as a stream, which has no handle to seek with.
  const copy = new File(Paths.cache, `incoming-${randomUUID()}`);
  try {
    await (Platform.OS === 'ios' && IN_INBOX.test(url) ? source.move(copy) : source.copy(copy));
    // Android's copy goes by the source's length, and an app that decrypts as it sends gives none.
    if (copy.size === 0 && source.exists) copy.write(await source.bytes());
  } catch (error) {
    if (copy.exists) copy.delete();
    throw error;
  }
  return openCopy(copy);
}

const waiting = new Watched<string | undefined>(undefined);

export const incoming: Incoming = {
  waiting,
  take() {
    const url = waiting.get();
    waiting.set(undefined);
    return url ? fetchCopy(url) : undefined;
  },
};
