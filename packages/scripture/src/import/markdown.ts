/** Makes a study help's Markdown stand alone: its links lead to resources that a team does not have. */
export const withoutLinks = (markdown: string) =>
  markdown
    .replace(/!\[[^\]]*\]\([^)]*\)/g, '')
    .replace(/ ?\([^()[\]]{0,30}(?:\[\[[^\]]*\]\][^()[\]]{0,8})+\)/g, '')
    .replace(/\[\[[^\]]*?([^/\]]*)\]\]/g, '$1')
    .replace(/\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/.+/g, (line) => line.trimEnd())
    .replace(/\n{3,}/g, '\n\n')
    .trim();
