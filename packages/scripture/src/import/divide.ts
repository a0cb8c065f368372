import type { CommandCall } from '@obt/rules';
import { bookOf } from '../books';
import { distinctQuestions } from '../cells';
import { chapterOf, formatSpan, spanOf, verseKey, verseOf, type Span } from '../spans';
import { findTerms, foldTerm } from '../terms';
import { joinVerses, splitVerses, type Verse } from '../verses';
import { versesIn } from './book-names';
import type { Existing, Given } from './parts';
import { callsFor, planPassages } from './plan';
import { parseReference, parseSpans } from './references';

/** Splitting and merging make new passages and archive the old, since a passage's id comes from its reference. */

const nameOf = ({ reference }: Existing) => /^\p{N}?\P{N}+/u.exec(reference)?.[0].trim() ?? '';

const versesOf = ({ sourceText, order }: Existing) =>
  splitVerses(sourceText, Math.max(1, chapterOf(spanOf(order).from)));

/** From its first verse to its last. Undefined for a list of verses, or for what is no reference. */
function extentOf(passage: Existing): Span | undefined {
  const {
    place,
    spans: [span, ...others],
  } = parseReference(passage.reference);
  const book = bookOf(place?.book ?? null);
  if (!span || !book || others.length > 0) return undefined;
  const lastChapter = Math.min(chapterOf(span.to), book.chapters);
  const end = versesOf(passage).at(-1)?.to ?? verseKey(lastChapter, versesIn(book, lastChapter));
  return {
    from: verseKey(chapterOf(span.from) || 1, verseOf(span.from) || 1),
    to: verseOf(span.to) === 999 ? end : span.to,
  };
}

/** The verses at which a second part could begin. A text that numbers no verses has none, since it can't be divided. */
export function splitPoints(passage: Existing): Verse[] {
  const extent = extentOf(passage);
  if (!extent) return [];
  if (passage.sourceText) return versesOf(passage).filter(({ from }) => from > extent.from && from <= extent.to);
  const length = chapterOf(extent.from) === chapterOf(extent.to) ? extent.to - extent.from : 0;
  return Array.from({ length }, (_, index) => ({
    from: extent.from + index + 1,
    to: extent.from + index + 1,
    text: '',
  }));
}

function replace(projectId: string, existing: Existing[], old: Existing[], parts: Given[]): CommandCall[] | undefined {
  const planned = planPassages(projectId, existing, parts, () => {});
  const isInUse = planned.some(({ passageId }) => existing.some(({ id, archived }) => id === passageId && !archived));
  if (planned.length < parts.length || isInUse) return undefined;
  const retired = old.map(({ id }): CommandCall => ({ command: 'replacePassage', args: { passageId: id } }));
  return [...retired, ...callsFor(projectId, planned, { isDivision: true })];
}

/** Notes and questions go with their verses, and terms where the text has them. Undefined if a part exists already. */
export function splitPassage(projectId: string, existing: Existing[], passage: Existing, at: number) {
  const { from, to } = extentOf(passage) ?? { from: at, to: at };
  const verses = versesOf(passage);
  const isLater = (reference = '') => (parseSpans(reference)[0]?.from ?? 0) >= at;
  const sections = passage.guide.split(/^(?=### \d+:\d+\S*$|# )/m);
  const isByVerse = sections.some((section) => /^### \d/.test(section));
  const inText = (text: string) =>
    new Set(findTerms(text, passage.terms).map(({ termIndex }) => passage.terms[termIndex]));
  const anywhere = inText(passage.sourceText);
  const spans = [
    { from, to: verses.filter((verse) => verse.from < at).at(-1)?.to ?? at - 1 },
    { from: at, to },
  ];

  const parts = spans.map((span, index): Given => {
    const isSecond = index === 1;
    const sourceText = joinVerses(verses.filter((verse) => verse.from >= at === isSecond));
    const own = inText(sourceText);
    return {
      reference: `${nameOf(passage)} ${formatSpan(span)}`,
      title: passage.title,
      sourceText,
      guide: sections
        .filter((section) => !isByVerse || isLater(/^### (\S+)/.exec(section)?.[1]) === isSecond)
        .join('')
        .trim(),
      terms: passage.terms.filter((term) => own.has(term) || !anywhere.has(term)),
      questions: passage.questions.filter(({ verse }) => !verse || isLater(verse) === isSecond),
    };
  });
  return replace(projectId, existing, [passage], parts);
}

/** Undefined unless the second goes on where the first ends, or if the whole exists already. */
export function mergePassages(projectId: string, existing: Existing[], first: Existing, second: Existing) {
  const [start, end] = [extentOf(first), extentOf(second)];
  const isSameBook = parseReference(first.reference).place?.book === parseReference(second.reference).place?.book;
  if (!start || !end || !isSameBook) return undefined;
  // One verse may be missing between them, as some translations leave out Mark 7:16.
  const goesOn =
    end.from > start.from && (end.from <= start.to + 2 || end.from === verseKey(chapterOf(start.to) + 1, 1));
  if (!goesOn || end.to <= start.to) return undefined;
  const both = [first, second];
  const joined = (texts: string[]) => [...new Set(texts)].filter(Boolean).join('\n\n');
  const isNumbered = both.every((passage) => versesOf(passage).length > 0);
  const whole: Given = {
    reference: `${nameOf(first)} ${formatSpan({ from: start.from, to: end.to })}`,
    title: first.title || second.title,
    sourceText: isNumbered
      ? joinVerses([...versesOf(first), ...versesOf(second).filter(({ from }) => from > start.to)])
      : joined(both.map(({ sourceText }) => sourceText)),
    guide: joined(both.map(({ guide }) => guide)),
    terms: [...new Map(both.flatMap(({ terms }) => terms).map((term) => [foldTerm(term.term), term])).values()],
    questions: distinctQuestions(both.flatMap(({ questions }) => questions)),
  };
  return replace(projectId, existing, both, [whole]);
}
