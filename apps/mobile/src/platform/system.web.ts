import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import scannerWasm from 'zxing-wasm/reader/zxing_reader.wasm';
import type { System } from './types';

const ACCEPTED = {
  content: ['.csv', '.tsv', '.txt', '.xlsx', '.xls', '.usfm', '.sfm', '.md', '.json', '.zip', 'text/*'],
  audio: ['.mp3', '.m4a'],
};
const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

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
    return (assets ?? []).flatMap(({ file }) =>
      file ? { name: file.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) } : [],
    );
  },
  async saveFile(download, content, type) {
    const href = URL.createObjectURL(new Blob([content as BlobPart], { type }));
    Object.assign(document.createElement('a'), { href, download }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
  },
  download: async (href) => Object.assign(document.createElement('a'), { href, download: '' }).click(),
  readWorkbook: async (xlsx) => (await import('read-excel-file/universal')).default(xlsx),
  async prepareScanner() {
    // Left alone, the reader fetches its WebAssembly from a stranger's server.
    const { prepareZXingModule } = await import('barcode-detector');
    prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(scannerWasm).uri } });
  },
  install() {
    if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(console.warn);
  },
};
