/** Arabic joins small words on, so a term stands inside a longer word. These patterns are for folded text. */

const LETTERS = '[\u0620-\u064a\u066e-\u06d3]';
const [BEFORE, AFTER] = [new RegExp(`${LETTERS}*$`), new RegExp(`^${LETTERS}*`)];
const LONGER_THAN_AFFIXES = 8;

/** "And" or "so", a preposition, "the". */
const PREFIXES = /^[وف]?([بكل]?(ال)?|لل)$/;
/** "And" or "so", "will" or "to", the person. */
const VERB_PREFIXES = /^[وف]?[سل]?[ايتن]$/;
/** A number or a case, then a pronoun. */
const SUFFIXES = /^(ات|ان|ون|ين|وا|[اويت])?(ه|ها|هما|هم|هن|ك|كما|كم|كن|ي|نا)?$/;
const SHORTEST_VERB = 3;

/** Whether a stretch only happens to lie in another word, as the two letters of "Lord" do in "forty" and "drink". */
export function isInOtherArabicWord(text: string, from: number, to: number): boolean {
  const before = BEFORE.exec(text.slice(Math.max(0, from - LONGER_THAN_AFFIXES), from))?.[0] ?? '';
  const after = AFTER.exec(text.slice(to, to + LONGER_THAN_AFFIXES))?.[0] ?? '';
  const beginsWord = PREFIXES.test(before) || (to - from >= SHORTEST_VERB && VERB_PREFIXES.test(before));
  return !beginsWord || !SUFFIXES.test(after);
}

/** A term, and how it is written after "to", which swallows the article's first letter: "to God", "to the Lord". */
export const arabicSpellings = (term: string) => (term.startsWith('ال') ? [term, term.replace(/^الل?/, 'لل')] : [term]);
