import { CarryRefused } from '@obt/sync';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { incomingFile, outgoingFile } from './cache';
import { remove, writeWhole } from './files';
import type { LargeFiles, OpenFile } from './types';

/** Closing deletes the file. */
function openCopy(copy: File): OpenFile {
  const handle = copy.open(FileMode.ReadOnly);
  return {
    size: copy.size,
    read: async (start, length) => ((handle.offset = start), handle.readBytes(length)),
    close: () => (handle.close(), copy.delete()),
  };
}

/** iOS hands over a copy here, which is ours to remove. Any other file is somebody's original. */
const IN_INBOX = /^file:.*[/-]Inbox\/[^/]+$/;

export async function fetchCopy(url: string): Promise<OpenFile> {
  const source = new File(url);
  if (!source.exists) throw new CarryRefused('damaged');
  // Android lends a file as a stream, which has no handle to seek with.
  const copy = incomingFile();
  try {
    await (Platform.OS === 'ios' && IN_INBOX.test(url) ? source.move(copy) : source.copy(copy));
    // Android's copy goes by the source's length, and an app that decrypts as it sends gives none.
    if (copy.size === 0 && source.exists) writeWhole(copy, await source.bytes());
  } catch (error) {
    remove(copy);
    throw error;
  }
  return openCopy(copy);
}

export const largeFiles: LargeFiles = {
  create(name) {
    const file = outgoingFile('carried', name);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: (bytes) => handle.writeBytes(bytes),
      handOver: () => (handle.close(), shareAsync(file.uri, { mimeType: 'application/octet-stream' })),
      discard: () => (handle.close(), file.delete()),
    };
  },
  async pick() {
    // Android's picker copies on the main thread, and the system offers to close an app that holds it for five seconds.
    const copyToCacheDirectory = Platform.OS !== 'android';
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory })).assets ?? [];
    return asset && (copyToCacheDirectory ? openCopy(new File(asset.uri)) : fetchCopy(asset.uri));
  },
};
