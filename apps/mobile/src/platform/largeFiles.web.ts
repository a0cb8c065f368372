import { getDocumentAsync } from 'expo-document-picker';
import { saveBlob } from './browserFile';
import type { LargeFiles } from './types';

export const largeFiles: LargeFiles = {
  create(name) {
    // The browser keeps blobs outside the page's memory, and large ones on disk.
    const pieces: Blob[] = [];
    return {
      write: (bytes) => void pieces.push(new Blob([bytes as BlobPart])),
      handOver: async () => saveBlob(name, new Blob(pieces, { type: 'application/octet-stream' })),
      discard() {},
    };
  },
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return (
      file && {
        size: file.size,
        read: async (start, length) => new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
        close() {},
      }
    );
  },
};
