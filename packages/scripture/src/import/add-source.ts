import { chapterOf, formatSpan, overlap, verseOf } from '../spans';
import { joinVerses } from '../verses';
import type { Report } from './parts';
import { covers, type Target } from './targets';
import type { HeadedVerse, UsfmBook } from './usfm';

/** Fills in the passages that there are and, if `makesPassages`, makes more of the verses that are left. True if it did either. */
export function addSource(book: UsfmBook, targets: Target[], makesPassages: boolean, report: Report): boolean {
  const { file, code, name, verses } = book;
  const used = new Set<HeadedVerse>();
  for (const target of targets.filter((each) => each.book === code)) {
    const { given, spans } = target;
    const own = verses.filter((verse) => covers(target, code, verse));
    for (const verse of own) used.add(verse);
    if (given.sourceText) continue;
    const ends = spans.flatMap(({ from, to }) => [from, to]).filter((key) => verseOf(key) % 999 !== 0);
    const isWhole = own.length > 0 && ends.every((key) => own.some((verse) => overlap(verse, { from: key, to: key })));
    if (!isWhole) report({ code: 'missingVerses', file: given.file ?? file, row: given.row, value: given.reference });
    if (own.length > 0) Object.assign(given, { file: given.file ?? file, sourceText: joinVerses(own) });
  }
  if (!makesPassages) return used.size > 0;

  const chaptersIn = (some: HeadedVerse[]) => new Set(some.map(({ from }) => chapterOf(from))).size;
  // Some Bibles head only the stanzas of Psalm 119, which would make one passage of 118 Psalms.
  const isByChapter = chaptersIn(verses.filter(({ heading }) => heading)) < chaptersIn(verses) / 2;
  const sections: HeadedVerse[][] = [];
  for (const [index, verse] of verses.entries()) {
    const last = verses[index - 1];
    const isNewChapter = chapterOf(verse.from) !== chapterOf(last?.from ?? 0);
    if (used.has(verse)) continue;
    if (!last || used.has(last) || verse.heading || (isByChapter && isNewChapter)) sections.push([]);
    sections.at(-1)?.push(verse);
  }
  for (const section of sections) {
    const span = { from: section[0]?.from ?? 0, to: section.at(-1)?.to ?? 0 };
    const given = {
      file,
      reference: `${name} ${formatSpan(span)}`,
      title: section[0]?.heading,
      sourceText: joinVerses(section),
    };
    targets.push({ given, book: code, spans: [span] });
  }
  return true;
}
