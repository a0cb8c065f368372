import type { KeyTerm } from '@obt/rules';
import { overlap, type Span } from '../spans';
import { findTerms, foldTerm, UNSPACED } from '../terms';
import type { Article } from './articles';

const wordsOf = (folded: string) => folded.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
const isCapital = (word: string) => /^\p{Lu}/u.test(word);

interface Form {
  term: string;
  folded: string;
  article: Article;
  /** Made by adding a plural's ending, and so weaker than a form that an article lists. */
  isGuess: boolean;
}

export interface Setting {
  book: string | null;
  spans: Span[];
  /** The names of the articles that word links give for these verses, if there are any for the book. */
  linked?: Set<string>;
}

/** Finds articles' words in a text. They are indexed by first word, so that a thousand articles cost little more than ten. */
export class Glossary {
  private readonly byFirstWord = new Map<string, Form[]>();
  private readonly unspaced: Form[] = [];

  constructor(articles: Article[]) {
    const distinct = new Map(articles.map((article) => [`${article.title} ${article.gloss}`, article]));
    for (const article of distinct.values()) {
      for (const listed of article.forms) {
        const plurals = /\p{Script=Latin}{3}$/u.test(listed)
          ? [/(s|ch|sh|x|z)$/.test(listed) ? `${listed}es` : `${listed}s`]
          : [];
        for (const term of [listed, ...plurals])
          this.add({ term, folded: foldTerm(term), article, isGuess: term !== listed });
      }
    }
  }

  termsIn(text: string, { book, spans, linked }: Setting): KeyTerm[] {
    const folded = foldTerm(text);
    const candidates = [
      ...[...new Set(wordsOf(folded))].flatMap((word) => this.byFirstWord.get(word) ?? []),
      ...this.unspaced.filter((form) => folded.includes(form.folded)),
    ].filter(({ article: { name } }) => !linked || !name || linked.has(name));
    // A name is a name only with its capital: Job, Mark, God.
    const suits = ({ term }: Form, word: string) => !isCapital(term) || isCapital(word);
    const matches = findTerms(text, candidates, ({ from, termIndex }) =>
      suits(candidates[termIndex] as Form, text.slice(from, from + 2)),
    );

    const terms = new Map<string, KeyTerm>();
    for (const { from, to } of matches) {
      const word = text.slice(from, to).replace(/\s+/g, ' ');
      const key = foldTerm(word);
      if (terms.has(key)) continue;
      const fitting = candidates.filter((form) => form.folded === key && suits(form, word));
      const preferences: ((form: Form) => boolean)[] = [
        ({ isGuess }) => !isGuess,
        ({ term }) => isCapital(term) === isCapital(word),
        ({ article }) =>
          article.places.some((place) => place.book === book && spans.some((span) => overlap(span, place))),
      ];
      const best = preferences.reduce(
        (forms, prefers) => (forms.some(prefers) ? forms.filter(prefers) : forms),
        fitting,
      );
      terms.set(key, termOf(word, [...new Set(best.map(({ article }) => article))]));
    }
    return [...terms.values()];
  }

  private add(form: Form): void {
    const { folded } = form;
    const [first] = wordsOf(folded);
    if (UNSPACED.test(folded)) this.unspaced.push(form);
    else if (first) this.byFirstWord.set(first, [...(this.byFirstWord.get(first) ?? []), form]);
  }
}

/** Where several articles fit and nothing tells which is meant, as with the three Johns, the gloss has them all. */
function termOf(term: string, [article, ...others]: Article[]): KeyTerm {
  if (article && others.length === 0) return { term, headword: article.forms[0], gloss: article.gloss };
  const all = article ? [article, ...others] : [];
  return {
    term,
    headword: article?.forms[0],
    gloss: all.map(({ title, gloss }) => `## ${title}\n\n${gloss}`).join('\n\n'),
  };
}
