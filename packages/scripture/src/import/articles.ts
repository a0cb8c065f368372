import type { Span } from '../spans';
import { stemOf } from './file-names';
import { withoutLinks } from './markdown';
import { parseSpans } from './references';

/** What a word means: one of unfoldingWord's word articles, or one of FIA's key terms. */
export interface Article {
  /** What word links call it. */
  name?: string;
  title: string;
  /** The first is its headword. */
  forms: string[];
  gloss: string;
  /** The passages that its makers tie it to. */
  places: (Span & { book: string })[];
}

export interface Articles {
  articles: Article[];
  credit: string;
}

const formsOf = (title: string) =>
  title
    .replace(/\([^)]*\)|\\/g, '')
    .split(/[,/]/)
    .flatMap((form) => form.trim() || []);

/** `MRK 1:1–MRK 1:13; …` */
const placesOf = (list: string) =>
  [...list.matchAll(/(\w{3}) (\d+:\d+)(?:[–-]\w{3} (\d+:\d+))?/g)].flatMap(([, book = '', from, to = from]) =>
    parseSpans(`${from}-${to}`).map((span) => ({ book, from: span.from, to: span.to })),
  );

const FIA_CREDIT = 'Familiarization, Internalization, Articulation (FIA) Key Terms © SRV Partners, CC BY-SA 4.0.';

export const unfoldingWordCredit = (work: string, address: string) =>
  `${work}, CC BY-SA 4.0, shortened and without links. The original work by unfoldingWord is available from unfoldingword.org/${address}.`;

export function readWordArticle(file: string, text: string): Articles | undefined {
  const [, title, body = ''] = /^\s*# +(.+?)[ #]*\n\s*([^]*)$/.exec(text) ?? [];
  if (!title) return undefined;
  // After the definition and the advice come lists of verses, stories and Strong's numbers, which are links and no more.
  const sections = body.split(/^(?=## )/m);
  const firstList = sections.findIndex(
    (section, index) => index > 0 && /^## Bible Ref|rc:\/\/\S*\/(tn|obs)|Strong/.test(section.split('\n', 3).join()),
  );
  if (firstList < 0) return undefined;
  const gloss = sections
    .slice(0, firstList)
    .join('')
    .replace(/^## .*\n/, '')
    .replace(/^\(.*\]\(.*\)\s*$/gm, '');
  const article = {
    name: stemOf(file),
    title,
    forms: formsOf(title),
    gloss: withoutLinks(gloss),
    places: [],
  };
  return { articles: [article], credit: unfoldingWordCredit('Word articles', 'utw') };
}

/** Aquifer's Markdown. Each term is there twice, the second time as links to audio that is on the internet. */
export function readFiaMarkdown(text: string): Articles | undefined {
  const [front = '', ...entries] = text.split(/^## (.+) \(id: \d+\)\s*$/m);
  if (entries.length === 0) return undefined;
  const articles: Article[] = [];
  for (let at = 0; at < entries.length; at += 2) {
    const [title = '', body = ''] = entries.slice(at, at + 2);
    if (/^\s*###.*\s+\[\w+ file\]/.test(body)) continue;
    const places = placesOf(/^\* \*\*Associated Passages.*/m.exec(body)?.[0] ?? '');
    const gloss = withoutLinks(body.replace(/^\* \*\*Associated .*|^-{4,}$/gm, ''));
    articles.push({ title, forms: formsOf(title), gloss, places });
  }
  const notice = /^.*©.*$/m.exec(front)?.[0].replace(/[*\\]/g, '');
  return { articles, credit: notice ?? FIA_CREDIT };
}

interface FiaEntry {
  title?: unknown;
  content?: unknown;
  media_type?: unknown;
  associations?: { passage?: { start_ref_usfm?: string; end_ref_usfm?: string }[] };
}

const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'", nbsp: ' ' };

/** Aquifer's JSON, whose text is simple HTML. */
export function readFiaJson(text: string): Articles | undefined {
  let entries: FiaEntry[];
  try {
    entries = [JSON.parse(text) as FiaEntry].flat();
  } catch {
    return undefined;
  }
  const articles = entries.flatMap((entry) => {
    const { title, content, media_type, associations } = entry ?? {};
    if (typeof title !== 'string' || typeof content !== 'string' || media_type !== 'Text') return [];
    const gloss = content
      .replace(/<\/?(strong|b)>/g, '**')
      .replace(/<li>(<p>)?/g, '- ')
      .replace(/<\/(p|li|h\d)>|<br\s*\/?>/g, '\n\n')
      .replace(/<[^>]*>/g, '')
      .replace(/&(#?\w+);/g, (entity, name: string) => ENTITIES[name] ?? entity);
    const tied = Array.isArray(associations?.passage) ? associations.passage : [];
    const places = placesOf(tied.map((place) => `${place?.start_ref_usfm}-${place?.end_ref_usfm}`).join(';'));
    return { title, forms: formsOf(title), gloss: withoutLinks(gloss), places };
  });
  return articles.length > 0 ? { articles, credit: FIA_CREDIT } : undefined;
}
