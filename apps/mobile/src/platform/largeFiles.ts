import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { LargeFiles, OpenFile } from './types';

/** Closing deletes the file. */
export function openCopy(copy: File): OpenFile {
  const handle = copy.open(FileMode.ReadOnly);
  return {
    size: copy.size,
    read: async (start, length) => ((handle.offset = start), handle.readBytes(length)),
    close: () => (handle.close(), copy.delete()),
  };
}

export const largeFiles: LargeFiles = {
  create(name) {
    // Only the last file is kept, since another app may still be reading it after the share sheet has closed.
    const folder = new Directory(Paths.cache, 'outgoing');
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, name);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: (bytes) => handle.writeBytes(bytes),
      handOver: () => (handle.close(), shareAsync(file.uri, { mimeType: 'application/octet-stream' })),
      discard: () => (handle.close(), file.delete()),
    };
  },
  async pick() {
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    return asset && openCopy(new File(asset.uri));
  },
};
