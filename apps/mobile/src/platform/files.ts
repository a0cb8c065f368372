import type { Directory, File } from 'expo-file-system';

/** `delete` throws if there is nothing. */
export function remove(path: File | Directory): void {
  if (path.exists) path.delete();
}

/** Throws and leaves no file unless all of it fits. On a full disk, Android's `write` stops short without a word. */
export function writeWhole(file: File, content: string | Uint8Array): void {
  try {
    file.create({ overwrite: true });
    file.write(content);
    if (typeof content !== 'string' && file.size !== content.length) throw new Error('No space for the whole file');
  } catch (error) {
    remove(file);
    throw error;
  }
}
