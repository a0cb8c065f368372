import { Buffer } from 'node:buffer';
import { Platform } from 'react-native';
import { disk } from './expo-file-system';

const COPIES = 'file:///cache/DocumentPicker';
const ORIGINAL = Platform.OS === 'android' ? 'content://documents/document/1' : 'file:///tmp/app-Inbox/passages.csv';

export const picker = { offered: undefined, didCopy: false };

export const offerFile = (content) => (picker.offered = new Uint8Array(Buffer.from(content)));

export async function getDocumentAsync({ copyToCacheDirectory = true }) {
  if (!picker.offered) return { canceled: true, assets: null };
  const uri = copyToCacheDirectory ? `${COPIES}/picked` : ORIGINAL;
  if (copyToCacheDirectory) disk.folders.add(COPIES);
  disk.files.set(uri, picker.offered);
  Object.assign(picker, { offered: undefined, didCopy: copyToCacheDirectory });
  return { canceled: false, assets: [{ name: 'passages.csv', uri }] };
}
