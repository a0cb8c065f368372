import { Buffer } from 'node:buffer';
import { disk } from './expo-file-system';

const uri = 'file:///cache/picked';

export const offerFile = (content) => disk.files.set(uri, new Uint8Array(Buffer.from(content)));

export const getDocumentAsync = async () =>
  disk.files.has(uri) ? { canceled: false, assets: [{ name: 'passages.csv', uri }] } : { canceled: true, assets: null };
