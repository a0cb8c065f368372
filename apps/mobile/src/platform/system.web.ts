import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import scannerWasm from 'zxing-wasm/reader/zxing_reader.wasm';
import type { System } from './types';

export const system: System = {
  ownServerUrl: location.origin,
  openSettings: undefined,
  description: navigator.userAgent,
  knowsNetworkType: false,
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
  async pickFile() {
    const file = (await getDocumentAsync({ type: ['.csv', '.tsv', '.txt', 'text/*'], base64: false })).assets?.[0]
      ?.file;
    return file && { name: file.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },
  async prepareScanner() {
    // Left alone, the reader fetches its WebAssembly from a stranger's server.
    const { prepareZXingModule } = await import('barcode-detector');
    prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(scannerWasm).uri } });
  },
  install() {
    if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(console.warn);
  },
};
