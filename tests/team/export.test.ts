import { execFileSync } from 'node:child_process';
import { chmodSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { convert, toTake } from '../../demo/speech';
import { loudnessOf } from '../listening';
import { VOICE } from '../sample';
import { audioIn, projectOf, startOf, TAKES, textOf, WORDS } from './export.fixture';
import { DAY_MS, scratchFolder } from './harness';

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

  test('a passage has one name in every export, so that a card which is added to has it once and in order', async () => {
    const { record, exported, idOf } = await projectOf(['Ruth 1', 'Mark 2', 'Mark 10', 'Story A', 'Story B']);
    const namesIn = async (format, more) => audioIn((await exported(format, more)).files);
    const story = '67 Other/67-002 Story B.mp3';
    await record('Mark 10', VOICE);
    await record('Story B', VOICE);
    expect(await namesIn('passages')).toEqual(['41 Mark/41-002 Mark 10.mp3', story]);
    expect(await namesIn('passages', { passageId: idOf('Mark 10') })).toEqual(['41 Mark/41-002 Mark 10.mp3']);
    expect(await namesIn('chapters')).toContain(story);
  });

  test('the parts of one verse play in order, and a verse that is heard twice is named', async () => {
    const parts = ['a', 'b', 'c', 'd', 'e'].map((part) => `Mark 1:9${part}`);
    const references = [...[...parts].reverse(), 'Mark 1:1-8', 'Mark 1:5-8'];
    const { record, exported } = await projectOf(references);
    for (const reference of references) await record(reference, VOICE);
    const names = audioIn((await exported('m4a')).files).slice(2);
    expect(names.map((name) => name.at(-5)).join('')).toBe('abcde');
    expect(textOf((await exported('chapters')).files['about.txt'])).toMatch(/passage has too:\r\nMark 1:5-8\r\n$/);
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
    expect(audioIn(files)).toEqual(['41 Mark/41-003 Mark 1_3.mp3']);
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
