import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { remove } from './files';

/** Files that are only passing through. The system empties the cache late, and until then it is room lost to takes. */

const INCOMING = 'incoming';
/** Ours, then expo-document-picker's, and expo-audio's on Android and on iOS. */
const LEFTOVERS = [INCOMING, 'DocumentPicker', 'Audio', 'ExpoAudio'];

const removeFolder = (name: string) => remove(new Directory(Paths.cache, name));

function fileIn(folderName: string, name: string): File {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

export const incomingFile = () => fileIn(INCOMING, randomUUID());

/** The last of its kind is kept, since another app may still be reading it after the share sheet has closed. */
export const outgoingFile = (kind: 'carried' | 'shared', name: string) => (removeFolder(kind), fileIn(kind, name));

export const removeLeftovers = async () => LEFTOVERS.forEach(removeFolder);
