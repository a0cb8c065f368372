import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import scannerWasm from 'zxing-wasm/reader/zxing_reader.wasm';
import { asInputFile, download, saveBlob } from './browserFile';
import type { System } from './types';

const ACCEPTED = {
  content: ['.csv', '.tsv', '.txt', '.xlsx', '.xls', '.usfm', '.sfm', '.md', '.json', '.zip', 'text/*'],
  audio: ['.mp3', '.m4a'],
};

export const system: System = {
  ownServerUrl: location.origin,
  openSettings: undefined,
  description: navigator.userAgent,
  knowsNetworkType: false,
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
  async pickFiles(kind) {
    const { assets } = await getDocumentAsync({ type: ACCEPTED[kind], multiple: true, base64: false });
    return (assets ?? []).flatMap(({ file }) => (file ? asInputFile(file) : []));
  },
  saveFile: async (name, content, type) => saveBlob(name, new Blob([content as BlobPart], { type })),
  download: async (url) => download(url),
  readWorkbook: async (xlsx) => (await import('read-excel-file/universal')).default(xlsx),
  async prepareScanner() {
    // Left alone, the reader fetches its WebAssembly from a stranger's server.
    const { prepareZXingModule } = await import('barcode-detector');
    prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(scannerWasm).uri } });
  },
};
