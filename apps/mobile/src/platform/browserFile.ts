import type { InputFile } from '@obt/scripture/import';

export const asInputFile = (file: File): InputFile => ({
  name: file.name,
  size: file.size,
  bytes: async () => new Uint8Array(await file.arrayBuffer()),
});

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export const download = (href: string, name = '') =>
  Object.assign(document.createElement('a'), { href, download: name }).click();

export function saveBlob(name: string, blob: Blob): void {
  const href = URL.createObjectURL(blob);
  download(href, name);
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}
