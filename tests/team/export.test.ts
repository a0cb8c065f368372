import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { chmodSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { join as joinSounds, readM4a, silence, soundFromAdts, writeM4a } from '@obt/audio';
import { joinPieces, listShareable } from '@obt/sync';
import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { convert, decode, SAMPLE_RATE, speak, toAdts, toTake } from '../../demo/speech';
import { compare, loudnessOf } from '../listening';
import { VOICE } from '../sample';
import { DAY_MS, goOffline, scratchFolder, teamOnDisk } from './harness';

const WORDS = [
  'In the beginning was a voice, calling out in the desert.',
  'Fishermen left their nets behind, and followed him at once along the shore.',
  'Who can forgive, they asked each other, except one alone? And all were amazed.',
  'A farmer went out to sow, and some seed fell on rock.',
].map((sentence) => speak(sentence));
const TAKES = WORDS.map(toTake);
const textOf = (bytes) => Buffer.from(bytes).toString();
const audioIn = (files) => Object.keys(files).filter((name) => /\.(mp3|m4a)$/.test(name));

/** A project whose only step is final approval. */
async function projectOf(references, ffmpeg) {
  const team = await teamOnDisk('record', { ffmpeg });
  const { admin, translator, coordinator, host, syncAll } = team;
  const sheet = `reference,source text\n${references.map((reference) => `"${reference.replaceAll('"', '""')}",Text`).join('\n')}`;
  const { projectId } = await admin.importProject('Test/tongue', 'Stories', sheet);
  await admin.run('setSteps', { projectId, steps: [] });
  await syncAll();
  const rows = await admin.phone.db.selectFrom('records').select('data').where('kind', '=', 'passage').execute();
  const idOf = (wanted) =>
    rows.map(({ data }) => JSON.parse(data)).find((one) => one.projectId === projectId && one.reference === wanted).id;

  async function record(reference, audio, { approve = true, marks } = {}) {
    const passageId = idOf(reference);
    const takeId = await translator.submit(passageId, audio);
    if (marks) await translator.run('markVerses', { passageId, takeId, marks });
    await translator.sync();
    await coordinator.sync();
    if (approve) await coordinator.decide(passageId, 'approved');
    await coordinator.sync();
    return takeId;
  }
  async function prepare(format, more) {
    for (;;) {
      const { file } = await coordinator.phone.accounts.export(coordinator.seat, { projectId, format, ...more });
      if (file) return file;
    }
  }
  async function exported(format, more) {
    const file = await prepare(format, more);
    const { rawPayload } = await host.call(null, 'GET', file.path);
    expect(rawPayload).toHaveLength(file.bytes);
    return { ...file, body: rawPayload, files: file.name.endsWith('.zip') ? unzipSync(rawPayload) : undefined };
  }
  return { ...team, projectId, idOf, record, prepare, exported };
}

/** Where, in a decoded file, these words are. */
function startOf(words, file) {
  const { likeness, startMs } = compare(words, file);
  return likeness > 0.95 ? startMs : undefined;
}

describe('for players', () => {
  test('chapters hold the approved words in Bible order, at one loudness, and say what is missing', async () => {
    const { record, exported } = await projectOf([
      'Mark 10:1-4',
      'Mark 2:9-12',
      'Mark 2:1-8',
      'Mark 2:13',
      'Ruth 1:1',
      'Ruth 2:1',
      'Who? A "story"',
    ]);
    const at = (gain, words) => toTake(convert(words, '-af', `volume=${gain}dB`, '-f', 'flac'));
    await record('Mark 2:9-12', at(-25, WORDS[1]));
    await record('Mark 2:1-8', at(3, WORDS[0]));
    await record('Mark 2:13', TAKES[2], { approve: false });
    await record('Mark 10:1-4', TAKES[3]);
    await record('Ruth 1:1', VOICE);
    await record('Who? A "story"', VOICE);

    const { name, files, missing } = await exported('chapters');
    expect(name).toBe('Test-tongue Stories.zip');
    const tracks = [
      '08 Ruth/08-001 Ruth 1.mp3',
      '41 Mark/41-002 Mark 2.mp3',
      '41 Mark/41-010 Mark 10.mp3',
      '67 Other/67-001 Who- A -story-.mp3',
    ];
    expect(Object.keys(files)).toEqual([...tracks, 'playlist.m3u', 'about.txt']);
    expect(textOf(files['playlist.m3u']).trim().split('\r\n')).toEqual(['#EXTM3U', ...tracks]);
    expect(missing).toEqual([
      { reference: 'Ruth 2:1', why: 'notRecorded' },
      { reference: 'Mark 2:13', why: 'notApproved' },
    ]);
    expect(textOf(files['about.txt'])).toContain('Ruth 2:1: no take is kept\r\nMark 2:13: not approved');

    const chapter = files[tracks[1]];
    const [first, second, draft] = WORDS.slice(0, 3).map((words) => startOf(words, chapter));
    expect([first < 100, draft]).toEqual([true, undefined]);
    expect(second - first - TAKES[0].durationMs).toBeGreaterThan(950);
    expect(second - first - TAKES[0].durationMs).toBeLessThan(1_100);
    expect(startOf(WORDS[3], files[tracks[2]])).toBeLessThan(100);
    for (const lufs of [loudnessOf(chapter, 0, second), loudnessOf(chapter, second), loudnessOf(files[tracks[2]])])
      expect(Math.abs(lufs + 16)).toBeLessThanOrEqual(1);

    const probe = [
      '-v',
      'error',
      '-show_entries',
      'stream=codec_name,sample_rate,channels:format_tags',
      '-of',
      'json',
      '-',
    ];
    const { streams, format } = JSON.parse(execFileSync('ffprobe', probe, { input: files[tracks[0]] }));
    expect(streams).toMatchObject([{ codec_name: 'mp3', sample_rate: '44100', channels: 1 }]);
    expect(format.tags).toEqual({ title: 'Ruth 1', album: 'Stories', artist: 'Test/tongue', track: '1' });
  });

  test('drafts leave only when asked for, and are marked', async () => {
    const { record, exported, prepare } = await projectOf(['Mark 1:1-8', 'Mark 1:9-11']);
    await record('Mark 1:9-11', TAKES[1], { approve: false });
    await expect(prepare('passages')).rejects.toThrow('nothingToExport');
    await record('Mark 1:1-8', TAKES[0]);
    const { name, files } = await exported('passages', { drafts: true });
    expect(name).toBe('Test-tongue Stories DRAFT.zip');
    expect(audioIn(files)).toEqual(['41 Mark/41-001 Mark 1_1-8.mp3', '41 Mark/41-002 Mark 1_9-11 DRAFT.mp3']);
    expect(textOf(files['about.txt'])).toContain('not approved:\r\nMark 1:9-11');
  });

  test('without ffmpeg, MP3 is refused in plain words and .m4a works', async () => {
    const { record, exported, prepare, obt } = await projectOf(['Mark 1:1-8'], 'no-such-ffmpeg');
    await record('Mark 1:1-8', TAKES[0]);
    await expect(prepare('chapters')).rejects.toThrow('noMp3');
    await expect(obt('export', '--project', 'Stories')).rejects.toThrow(/needs ffmpeg.*\.m4a/);
    expect((await exported('m4a')).files['41 Mark/41-001 Mark 1_1-8.m4a']).toEqual(TAKES[0].bytes);
  });

  test('a damaged or undecodable take is listed as missing, and the rest goes out', async () => {
    const { record, exported, pathOf, idOf } = await projectOf(['Mark 1:1', 'Mark 1:2', 'Mark 1:3']);
    writeFileSync(pathOf(await record('Mark 1:1', TAKES[0]), idOf('Mark 1:1')), TAKES[1].bytes);
    await record('Mark 1:2', { ...VOICE, bytes: Buffer.from('This is no audio') });
    await record('Mark 1:3', VOICE);
    const { files, missing } = await exported('passages');
    expect(missing.map(({ why }) => why)).toEqual(['audioElsewhere', 'unreadable']);
    expect(audioIn(files)).toEqual(['41 Mark/41-001 Mark 1_3.mp3']);
  });

  test('a second export, of any kind, converts only what changed', async () => {
    const folder = scratchFolder();
    const [ffmpeg, log] = [join(folder, 'ffmpeg'), join(folder, 'log')];
    writeFileSync(ffmpeg, `#!/bin/sh\necho "$@" >> "${log}"\nexec ffmpeg "$@"\n`);
    chmodSync(ffmpeg, 0o700);
    const conversions = () => readFileSync(log, 'utf8').match(/-f null/g).length;
    const { record, exported } = await projectOf(['Mark 1:1', 'Mark 1:2', 'Mark 1:3'], ffmpeg);
    await record('Mark 1:1', TAKES[0]);
    await record('Mark 1:2', TAKES[1]);
    await exported('chapters');
    await exported('burrito');
    expect(conversions()).toBe(2);
    await record('Mark 1:3', TAKES[2]);
    await exported('passages');
    expect(conversions()).toBe(3);
  });
});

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
    const metadata = JSON.parse(textOf((await exported('burrito')).files['metadata.json']));
    expect(metadata.type.flavorType.currentScope).toEqual({ LUK: ['1:1-2:7', '2:8-52'] });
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

test('only a coordinator exports, and a link resumes, lapses and dies with the role', async () => {
  const { host, admin, translator, coordinator, projectId, record, exported } = await projectOf(['Mark 1:1']);
  await record('Mark 1:1', VOICE);
  const ask = (who) => host.call(who, 'POST', `/orgs/${admin.seat.orgId}/exports`, { projectId, format: 'm4a' });
  expect([(await ask(translator)).statusCode, (await ask((await host.newTeam()).admin)).statusCode]).toEqual([
    403, 403,
  ]);

  const { path, body } = await exported('chapters');
  const get = (headers) => host.call(null, 'GET', path, undefined, headers);
  const rest = await get({ range: 'bytes=5000-', 'if-range': (await get()).headers.etag });
  expect([rest.statusCode, rest.rawPayload]).toEqual([206, body.subarray(5_000)]);
  expect((await get({ range: 'bytes=5000-', 'if-range': '"older"' })).rawPayload).toEqual(body);
  expect((await host.call(path.split('=')[1], 'GET', '/sync/pull')).statusCode).toBe(401);

  await admin.run('setRoles', { memberId: coordinator.seat.memberId, roles: ['reviewer'] });
  await admin.sync();
  expect((await get()).statusCode).toBe(403);
  host.now += 2 * DAY_MS;
  expect((await get()).statusCode).toBe(401);
});

test('the checking record says who, where, what and with which outcome, and text stays text', async () => {
  const { coordinator, idOf, record, exported } = await projectOf(['Mark 1:1', 'Mark 1:2']);
  const passageId = idOf('Mark 1:1');
  await record('Mark 1:1', VOICE);
  const [checkId, questionId] = [coordinator.phone.newId(), coordinator.phone.newId()];
  await coordinator.run('logInPersonCheck', {
    ...{ passageId, checkId, step: 'community', outcome: 'approved', meantToCount: false, backSubmissionId: null },
    submissionId: (await coordinator.view(passageId)).passage.submissionId,
    inPerson: { heldOn: '2029-12-30', place: '=Test <b>Village</b>', participants: 14, ledBy: 'Test Leader' },
    questions: [{ id: questionId, text: 'Was it clear?', type: 'yesno' }],
    answers: { [questionId]: true },
    notes: [await coordinator.voiceNote(passageId, VOICE)],
  });
  await coordinator.sync();
  expect(
    textOf((await exported('record-csv')).body)
      .trim()
      .split('\r\n')
      .slice(1),
  ).toEqual([
    'Mark 1:1,Approved,Final approval,Approved,2030-01-01,Test Coordinator,In the app,,,1,Test Translator,,,',
    `Mark 1:1,Approved,Community check,Approved (not counted),2029-12-30,Test Coordinator,"'=Test <b>Village</b>",Test Leader,14,1,Test Translator,,Was it clear? Yes,"Test Coordinator: (spoken, 0:01)"`,
    'Mark 1:2,Not approved,,,,,,,,,,,,',
  ]);
  expect(textOf((await exported('record')).body)).toMatch(
    /=Test &lt;b&gt;Village[^]*Was it clear\?[^]*Yes[^]*Not checked yet.*Mark 1:2/,
  );
});

test('obt export writes a book or a passage, and replaces nothing unasked', async () => {
  const { record, obt, lines } = await projectOf(['Ruth 1:1', 'Mark 1:1-8', 'Mark 1:9']);
  await record('Ruth 1:1', VOICE);
  await record('Mark 1:1-8', VOICE);
  const folder = scratchFolder();
  const run = (only, ...more) => obt('export', folder, '--project', 'Stories', '--only', only, ...more);
  await run('mk');
  expect(audioIn(unzipSync(readFileSync(join(folder, 'Test-tongue Mark.zip'))))).toEqual(['41 Mark/41-001 Mark 1.mp3']);
  expect(lines[0]).toBe('missing: Mark 1:9: no take is kept');
  await expect(run('Mark')).rejects.toThrow('--force');
  await run('MRK 1:1–8', '--format', 'm4a');
  expect(lines.at(-1)).toContain('Test-tongue Mark 1_1-8.zip');
  await expect(run('Luke')).rejects.toThrow('no book or passage "Luke"');
});
