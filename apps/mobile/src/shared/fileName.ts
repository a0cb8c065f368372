/** A name that every system allows for a file. */
export const fileNameOf = (name: string, extension: string) =>
  `${name
    .replace(/[^\p{L}\p{M}\p{N} _-]+/gu, '-')
    .trim()
    .slice(0, 80)}.${extension}`;
