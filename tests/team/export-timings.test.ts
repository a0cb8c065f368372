import { createHash } from 'node:crypto';
import { join as joinSounds, readM4a, silence, soundFromAdts, writeM4a } from '@obt/audio';
import { joinPieces, listShareable } from '@obt/sync';
import { describe, expect, test } from 'vitest';
import { convert, decode, SAMPLE_RATE, toAdts } from '../../demo/speech';
import { VOICE } from '../sample';
import { audioIn, projectOf, startOf, TAKES, textOf, WORDS } from './export.fixture';
import { goOffline } from './harness';

const scopeIn = ({ files }) => JSON.parse(textOf(files['metadata.json'])).type.flavorType.currentScope;

describe('a passage that crosses a chapter', () => {
  const both = joinSounds([TAKES[1], TAKES[2]].map(({ bytes }) => readM4a(bytes)));
  const crossing = { ...VOICE, bytes: writeM4a(both), durationMs: TAKES[1].durationMs + TAKES[2].durationMs };
  async function luke(marks) {
    const project = await projectOf(['Luke 1:1-56', 'Luke 1:57-2:7', 'Luke 2:8-52']);
    await project.record('Luke 1:1-56', TAKES[0]);
    await project.record('Luke 1:57-2:7', crossing, { marks });
    await project.record('Luke 2:8-52', TAKES[3]);
    return project;
  }
  const wordsIn = (file) => [0, 1, 2, 3].filter((index) => startOf(WORDS[index], file) !== undefined);
  const labelsIn = (file) => textOf(file).match(/(?<=\t)[\d-]+$/gm);
  const MARKS = [{ verse: 2_001, atMs: Math.round(TAKES[1].durationMs) }];

  test('stays whole in its first chapter while it has no marks', async () => {
    const { exported } = await luke();
    const { files } = await exported('app-builder');
    expect(audioIn(files).map((name) => wordsIn(files[name]))).toEqual([[0, 1, 2], [3]]);
    expect(labelsIn(files['timings/43-LUK-01-timing.txt'])).toEqual(['1-56', '57-80']);
    expect(textOf(files['about.txt'])).toContain('not marked:\r\nLuke 1:57-2:7');
    expect(scopeIn(await exported('burrito'))).toEqual({ LUK: ['1:1-2:7', '2:8-52'] });
  });

  test('is cut where the chapter is marked', async () => {
    const { exported } = await luke(MARKS);
    const { files } = await exported('burrito');
    expect(audioIn(files).map((name) => wordsIn(files[name]))).toEqual([
      [0, 1],
      [2, 3],
    ]);
    const { type, ingredients } = JSON.parse(textOf(files['metadata.json']));
    expect(type.flavorType.currentScope).toEqual({ LUK: ['1', '2'] });
    expect(Object.keys(ingredients)).toHaveLength(4);
    for (const [path, { size, checksum }] of Object.entries(ingredients))
      expect([size, checksum.md5]).toEqual([files[path].length, createHash('md5').update(files[path]).digest('hex')]);
    const { records } = JSON.parse(textOf(files['audio/LUK/LUK_002.json']));
    expect(records.flatMap((record) => record['text-reference'])).toEqual(['LUK 2:1-7', 'LUK 2:8-52']);
    expect(Object.values(files).map(textOf).join()).not.toMatch(/Test (Translator|Coordinator|Admin|Organization)/);
  });

  test('is shared from a phone in the same way, offline, with what is not on the phone named', async () => {
    const { translator, reviewer, projectId, syncAll } = await luke(MARKS);
    await syncAll();
    async function share(actor, chapter) {
      goOffline(actor);
      const { pieces } = await listShareable(actor.phone.db, actor.seat, { projectId, book: 'LUK', chapter }, false);
      return joinPieces(actor.phone, actor.seat, pieces, () => {});
    }
    expect([wordsIn((await share(translator, 1)).bytes), wordsIn((await share(translator, 2)).bytes)]).toEqual([
      [0, 1],
      [2, 3],
    ]);
    expect((await share(reviewer, 2)).missing.map(({ why }) => why)).toEqual(['audioElsewhere', 'audioElsewhere']);
  });
});

test('a chapter is whole without a verse that modern Bibles leave out, but not without another', async () => {
  const passages = [
    ['Mark 7:1-37', '[1] A [15] B [17] C [37] D'],
    'Mark 11:1-25',
    'Mark 11:27-33',
    'Mark 12:1-25',
    'Mark 12:27-44',
    '3 John 1:1-14',
  ];
  const { record, exported } = await projectOf(passages);
  await record('Mark 7:1-37', TAKES[0], { marks: [{ verse: 7_017, atMs: 1_000 }] });
  for (const reference of passages.slice(1)) await record(reference, VOICE);
  expect(scopeIn(await exported('burrito'))).toEqual({ MRK: ['7', '11', '12:1-25', '12:27-44'], '3JN': ['1'] });
});

test('a text whose numbers begin again at 1 has gone on into the next chapter', async () => {
  const { record, exported } = await projectOf([['Luke 1:80-2:2', '[80] A [1] B [2] C']]);
  await record('Luke 1:80-2:2', VOICE);
  expect(scopeIn(await exported('burrito'))).toEqual({ LUK: ['1:80-2:2'] });
});

test.each([1, 2])('silence of %i channels decodes as silence', (channels) => {
  const samples = decode(writeM4a(silence({ sampleRate: SAMPLE_RATE, channels }, 1_000)));
  expect([Math.round(samples.length / SAMPLE_RATE), samples.some(Boolean)]).toEqual([1, false]);
});

test('both timing formats are right to 50 ms at the end of a long chapter', async () => {
  const references = Array.from({ length: 22 }, (_, index) => `Psalm 119:${8 * index + 1}-${8 * index + 8}`);
  const { record, exported } = await projectOf(references);
  const sound = soundFromAdts(toAdts(WORDS[0]), new Uint8Array());
  const long = (times, ...more) => writeM4a(joinSounds([...Array(times).fill(sound), ...more]));
  for (const [index, reference] of references.slice(0, -1).entries()) {
    const bytes = writeM4a(joinSounds([readM4a(long(10)), silence(sound, 22 * index)]));
    await record(reference, { ...VOICE, bytes, durationMs: (readM4a(bytes).frameSizes.length * 1024) / 48 });
  }
  const last = {
    ...VOICE,
    bytes: long(1, readM4a(TAKES[3].bytes)),
    durationMs: TAKES[0].durationMs + TAKES[3].durationMs,
  };
  await record(references.at(-1), last, { marks: [{ verse: 119_176, atMs: Math.round(TAKES[0].durationMs) }] });

  const { files } = await exported('app-builder');
  const lines = textOf(files['timings/19-PSA-119-timing.txt']).trim().split('\n');
  expect(lines.slice(0, 3)).toEqual(['\\id PSA', '\\c 119', '\\level verse']);
  expect(lines.slice(-2).map((line) => line.split('\t')[2])).toEqual(['169-175', '176']);
  const toldMs = 1000 * Number(lines.at(-1).split('\t')[0]);
  expect(toldMs).toBeGreaterThan(12 * 60_000);
  const tailMs = Math.floor(toldMs) - 2_000;
  const tail = convert(files['audio/19-PSA-119.mp3'], '-af', `atrim=${tailMs / 1000}`, '-f', 'flac');
  expect(Math.abs(tailMs + startOf(TAKES[3].bytes, tail) - toldMs)).toBeLessThan(50);

  const { records } = JSON.parse(textOf((await exported('burrito')).files['audio/PSA/PSA_119.json']));
  expect(records.at(-1)['text-reference']).toEqual(['PSA 119:176']);
  expect(Date.parse(`1970-01-01T${records.at(-1).timecode[0].slice(0, 12)}Z`)).toBe(Math.round(toldMs));
}, 120_000);
