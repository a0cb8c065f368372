import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { topic } from '@obt/scripture';
import { splitPassage } from '@obt/scripture/import';
import { createProgram } from '@obt/server';
import { listContent, listNotices, readStudyAudio } from '@obt/sync';
import { expect, test } from 'vitest';
import { BAPTIZE, MARK, USFM } from '../material';
import { VOICE } from '../sample';
import { rowsOn, scratchFolder, storedAudio, teamAt, teamOnDisk } from './harness';

const contentOf = async ({ phone, seat }, projectId) =>
  (await listContent(phone.db, seat, projectId)).filter(({ book }) => book === 'MRK');

function folderOf(files) {
  const folder = scratchFolder();
  for (const [name, text] of Object.entries(files)) writeFileSync(join(folder, name), text);
  return folder;
}

test("two admins who import offline make no twins, and neither wipes the other's helps nor anyone's work", async () => {
  const { host, admin, translator, projectId, syncAll, advance } = await teamAt();
  const second = await admin.invite('admin', 'Test Second Admin', host.device());
  const [{ passageId }] = (await admin.importFiles(projectId, MARK)).planned;
  await second.importFiles(projectId, { 'MRK.usfm': USFM });
  await syncAll();
  await advance('peerReview', passageId);
  await second.sync();
  await syncAll();
  const passages = await contentOf(translator, projectId);
  expect(passages).toHaveLength(3);
  expect(passages[0]).toMatchObject({
    status: 'submitted',
    flags: [],
    questions: [{}, {}],
    terms: [{}, {}, { gloss: BAPTIZE }],
  });
  expect(await rowsOn(host.db, 'gloss')).toHaveLength(1);
});

test('a long import that is turned down near its end leaves nothing', async () => {
  const { admin, projectId } = await teamAt();
  const place = { book: null, chapter: null, order: 0 };
  const calls = Array.from({ length: 250 }, (_, index) => ({
    command: 'importPassage',
    args: { projectId, passageId: admin.phone.newId(), place, reference: index < 240 ? `Story ${index}` : '' },
  }));
  expect(await admin.phone.runAll(admin.seat, calls)).toEqual({ status: 'refused', reason: 'badArguments' });
  expect(await rowsOn(admin.phone.db, 'passage')).toHaveLength(4);
  expect((await admin.phone.syncStatus(admin.seat.userId)).pending).toBe(0);
});

test.each(['admin', 'translator'])(
  'a take of a passage that was split meanwhile stays in view, when the %s syncs first',
  async (first) => {
    const team = await teamAt();
    const { admin, translator, projectId, syncAll } = team;
    await admin.importFiles(projectId, MARK);
    await syncAll();
    const all = await contentOf(admin, projectId);
    await admin.runAll(splitPassage(projectId, all, all[0], 1_003));
    await translator.record(all[0].id, VOICE);
    await team[first].sync();
    await syncAll();
    await syncAll();
    const { passage, takes } = await admin.view(all[0].id);
    expect([passage.archived, takes.length]).toEqual([false, 1]);
    const told = first === 'admin' ? passage.flags : await listNotices(admin.phone.db, admin.seat.memberId, 9);
    expect(told).toHaveLength(1);
  },
);

test('study audio is fetched ahead for the next steps, and each role records only its own kind', async () => {
  const { admin, translator, backTranslator, reviewer, coordinator, languageId, passageId, syncAll } = await teamAt();
  const { project, passage, text } = await admin.view(passageId);
  async function say({ phone, seat }, command, about) {
    const takeId = phone.newId();
    const result = await phone.saveRecording(seat, { command, args: { ...about, takeId }, ...VOICE });
    return { takeId, ...result };
  }
  const source = topic.passage(project, passage, 'source');
  const term = topic.term(languageId, text.terms[0]);
  const heard = [
    await say(coordinator, 'recordStudy', source),
    await say(coordinator, 'recordStudy', topic.chapter(project, 'JON', 1)),
    await say(translator, 'recordTerm', term),
  ];
  const elsewhere = await say(coordinator, 'recordStudy', topic.chapter(project, 'GEN', 1));
  await syncAll();
  await syncAll();
  for (const { takeId } of heard) expect(await storedAudio(backTranslator, takeId)).toEqual(VOICE.bytes);
  expect(await storedAudio(backTranslator, elsewhere.takeId)).toBeUndefined();
  expect(Object.keys(await readStudyAudio(reviewer.phone.db, reviewer.seat, [term.scopeId]))).toEqual([
    topic.term(languageId, { term: 'NINEVEH' }).scopeId,
  ]);

  await expect(
    translator
      .run('recordTerm', {
        ...source,
        takeId: 'test-take',
        audio: { ...VOICE, size: 1, sha256: 'a'.repeat(64), durationMs: 1 },
      })
      .then(() => {}),
  ).rejects.toThrow('badArguments');
  await expect(backTranslator.run('trashStudy', { ...term, takeId: heard[2].takeId, trashed: true })).rejects.toThrow(
    'notYours',
  );
  expect((await admin.view(passageId)).passage.status).toBe('notStarted');
});

test('obt import --dry-run --json needs no server, and warns on standard error', async () => {
  const [out, warnings] = [[], []];
  const obt = (...args) =>
    createProgram(
      { OBT_DATA_DIR: join(scratchFolder(), 'none') },
      (line) => out.push(line),
      (line) => warnings.push(line),
    ).parseAsync(['import', ...args], { from: 'user' });
  const folder = folderOf({ ...MARK, 'photo.jpg': '' });
  await obt('--dry-run', '--json', folder);
  const { passages } = JSON.parse(out.join());
  expect(passages.map(({ reference }) => reference)).toEqual(['Mark 1:1-4', 'Mark 1:9-2:1', 'Mark 2:2']);
  expect(passages[1]).toMatchObject({
    terms: [{ term: 'baptized', gloss: BAPTIZE }, {}],
    guide: '### 1:9\n\nThe Jordan is a river.',
  });
  expect(warnings).toEqual([expect.stringContaining('photo.jpg: This file is not used.')]);
  await expect(obt('--dry-run', join(folder, 'missing.csv'))).rejects.toThrow('no such file');
  await expect(obt('--dry-run', join(folder, 'prophet.md'))).rejects.toThrow('need passages');
  await expect(obt(folder)).rejects.toThrow('no database');
});

test('obt import fills a project while the server runs, and a second time changes nothing', async () => {
  const { obt, lines, translator, projectId } = await teamOnDisk();
  const folder = folderOf(MARK);
  await obt('import', '--project', 'Jonah', '--dry-run', folder);
  await obt('import', folder);
  await obt('import', '--project', projectId, folder);
  expect(lines.slice(-2)).toEqual([
    'Passages: 3 added, 0 changed, 0 unchanged, 0 skipped.',
    'Passages: 0 added, 0 changed, 3 unchanged, 0 skipped.',
  ]);
  await translator.sync();
  expect(await contentOf(translator, projectId)).toHaveLength(3);
});
