import { createHash } from 'node:crypto';
import { chapterOf, formatSpan, verseKey, verseOf, type Book, type Span } from '@obt/scripture';
import { usualVersesIn } from '@obt/scripture/import';
import { MP3 } from './ffmpeg';
import { asJson, type Contents, type Stored } from './files';
import type { Selection } from './selection';
import { cuesOf, DRAFT, mp3Of, padded, type Track } from './tracks';

const SOFTWARE = { name: 'Oral Bible Translation', version: '1' };
const LANGUAGE_TAG = /^[a-z]{2,3}(-[a-z]{4})?(-([a-z]{2}|\d{3}))?(-x(-[a-z\d]{1,8})+)?$/i;

const en = (text: string) => ({ en: text.replace(/\s+/g, ' ').trim() });
const timecode = (ms: number) => new Date(ms).toISOString().slice(11, 23);

/** Many Bibles skip these numbers, mostly because the oldest manuscripts lack the verses. */
const OFTEN_LEFT_OUT: Record<string, number[]> = {
  MAT: [12_047, 17_021, 18_011, 23_014],
  MRK: [7_016, 9_044, 9_046, 11_026, 15_028],
  LUK: [17_036, 23_017],
  JHN: [5_004],
  ACT: [8_037, 15_034, 24_007, 28_029],
  ROM: [16_024],
  '3JN': [1_015],
};

/** The chapter's number if the file is just that chapter, and all of it. Otherwise its runs of verses. */
function scopeOf(book: Book, chapter: number, cues: Span[]): string[] {
  const nextNeeded = (verse: number) => verse + (OFTEN_LEFT_OUT[book.code]?.includes(verse + 1) ? 2 : 1);
  const runs: Span[] = [];
  for (const { from, to } of cues) {
    const last = runs.at(-1);
    if (last && from <= nextNeeded(last.to)) last.to = Math.max(last.to, to);
    else runs.push({ from, to });
  }
  const isWhole = ({ from, to }: Span) =>
    from === verseKey(chapter, 1) &&
    chapterOf(to) === chapter &&
    verseOf(nextNeeded(to)) > usualVersesIn(book, chapter);
  return runs.some(isWhole) ? [String(chapter)] : runs.map(formatSpan);
}

async function describe(file: Stored) {
  const hash = createHash('md5');
  for await (const piece of file.open()) hash.update(piece as Buffer);
  return { checksum: { md5: hash.digest('hex') }, size: file.size };
}

const timingOf = (book: Book, docid: string, cues: ReturnType<typeof cuesOf>) => ({
  format: 'alignment',
  version: '0.3',
  type: 'audio-reference',
  documents: { timecode: { scheme: 'vtt-timecode', docid }, 'text-reference': { scheme: 'u23003' } },
  records: cues.map((cue) => ({
    timecode: [`${timecode(cue.fromMs)} --> ${timecode(cue.toMs)}`],
    'text-reference': [`${book.code} ${formatSpan(cue)}`],
  })),
});

export async function forBurrito(selection: Selection, tracks: Track[]): Promise<Contents> {
  const { project, language, changedAt } = selection;
  const contents: Contents = new Map();
  const ingredients: Record<string, object> = {};
  const currentScope: Record<string, string[]> = {};
  const localizedNames: Record<string, object> = {};
  for (const track of tracks) {
    const book = track.book as Book;
    const cues = cuesOf(track);
    const ranges = scopeOf(book, track.chapter, cues);
    const name = `${book.code}_${padded(track.chapter, 3)}${track.isDraft ? `_${DRAFT}` : ''}`;
    const add = async (extension: string, file: Stored, fields: object) => {
      const path = `audio/${book.code}/${name}.${extension}`;
      contents.set(path, file);
      ingredients[path] = { ...(await describe(file)), ...fields, scope: { [book.code]: ranges } };
    };
    await add('mp3', mp3Of(selection, track), { mimeType: 'audio/mpeg' });
    await add('json', asJson(timingOf(book, `${name}.mp3`, cues)), { mimeType: 'application/json', role: 'timing' });
    currentScope[book.code] = [...new Set([...(currentScope[book.code] ?? []), ...ranges])];
    localizedNames[`book-${book.code.toLowerCase()}`] = { short: en(book.name), long: en(book.name) };
  }

  const voices = new Set(tracks.flatMap(({ pieces }) => pieces.map(({ take }) => take.authorId)));
  const name = en(`${selection.title}${tracks.some(({ isDraft }) => isDraft) ? ` (${DRAFT})` : ''}`);
  const tag = LANGUAGE_TAG.test(language.code) ? language.code : 'und';
  const timestamp = changedAt.toISOString();
  const names = { name, abbreviation: en(tag.toUpperCase()), description: name };
  const format = {
    compression: 'mp3',
    trackConfiguration: '1/0 (Mono)',
    bitRate: MP3.bitRate,
    samplingRate: MP3.sampleRate,
  };
  const performance = [voices.size > 1 ? 'multipleVoice' : 'singleVoice', 'reading'];
  const metadata = {
    format: 'scripture burrito',
    meta: {
      version: '1.0.0',
      category: 'source',
      dateCreated: timestamp,
      defaultLocale: 'en',
      generator: { softwareName: SOFTWARE.name, softwareVersion: SOFTWARE.version },
    },
    idAuthorities: { obt: { name: en(SOFTWARE.name) } },
    identification: {
      primary: { obt: { [project.id]: { revision: String(changedAt.getTime()), timestamp } } },
      ...names,
    },
    // Whether it may be published is the team's to say, and in some places the wrong guess is dangerous.
    confidential: true,
    languages: [{ tag, name: en(language.name) }],
    type: {
      flavorType: {
        name: 'scripture',
        flavor: { name: 'audioTranslation', performance, formats: { format1: format } },
        currentScope,
      },
    },
    localizedNames,
    copyright: { shortStatements: [{ statement: 'All rights remain with the translation team. See about.txt.' }] },
    ingredients,
  };
  // Audio Project Manager starts from a wrapper. Orature refuses a wrapper without a text, but looks for metadata.json first.
  const wrapper = {
    format: 'scripture burrito wrapper',
    meta: { ...names, version: '0.0.1', generator: SOFTWARE, dateCreated: timestamp.slice(0, 10) },
    contents: { burritos: [{ id: 'audio', path: '.', role: 'source' }] },
  };
  return new Map([['metadata.json', asJson(metadata)], ['wrapper.json', asJson(wrapper)], ...contents]);
}
