import { isMp3 } from '@obt/audio';
import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { removeLeftovers } from './cache';
import { openDatabase } from './database';
import { remove, writeWhole } from './files';
import type { Storage } from './types';

// The document folder, since the system empties the cache. iOS players go by a file's extension.
const takesFolder = () => new Directory(Paths.document, 'takes');
const fileOf = (fileId: string, extension: string) => new File(takesFolder(), `${fileId}.${extension}`);
const takeFile = (fileId: string) => fileOf(fileId, fileOf(fileId, 'mp3').exists ? 'mp3' : 'm4a');

const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const storage: Storage = {
  // Android would share the connection of a start that failed, and free it when that one is collected as garbage.
  openDatabase: () => openDatabase('pragma journal_mode = wal', { useNewConnection: true }),
  files: {
    // expo-file-system has no fsync, and Linux writes a file out within about half a minute.
    settleMs: 90_000,
    async write(fileId, bytes) {
      takesFolder().create({ idempotent: true, intermediates: true });
      const partial = fileOf(fileId, 'part');
      writeWhole(partial, bytes);
      await partial.move(fileOf(fileId, isMp3(bytes) ? 'mp3' : 'm4a'), { overwrite: true });
    },
    async read(fileId) {
      const file = takeFile(fileId);
      return file.exists ? file.bytes() : undefined;
    },
    remove: async (fileId) => remove(takeFile(fileId)),
  },
  secrets: {
    get: async (key) => (await SecureStore.getItemAsync(key, keychain)) ?? undefined,
    set: (key, value) => SecureStore.setItemAsync(key, value, keychain),
    remove: (key) => SecureStore.deleteItemAsync(key, keychain),
  },
  playableUrl: async (fileId) => ({ url: takeFile(fileId).uri, release() {} }),
  freeBytes: async () => Paths.availableDiskSpace,
  removeLeftovers,
};
