import { toCsv } from '@obt/scripture/import';
import { unzipSync } from 'fflate';
import { expect } from 'vitest';
import { speak, toTake } from '../../demo/speech';
import { compare } from '../listening';
import { teamOnDisk } from './harness';

export const WORDS = [
  'In the beginning was a voice, calling out in the desert.',
  'Fishermen left their nets behind, and followed him at once along the shore.',
  'Who can forgive, they asked each other, except one alone? And all were amazed.',
  'A farmer went out to sow, and some seed fell on rock.',
].map((sentence) => speak(sentence));
export const TAKES = WORDS.map(toTake);
export const textOf = (bytes) => Buffer.from(bytes).toString();
export const audioIn = (files) => Object.keys(files).filter((name) => /\.(mp3|m4a)$/.test(name));

/** A project whose only step is final approval. A passage is a reference, or a reference and its source text. */
export async function projectOf(passages, ffmpeg) {
  const team = await teamOnDisk('record', { ffmpeg });
  const { admin, translator, coordinator, host, syncAll } = team;
  const sheet = toCsv([
    ['reference', 'source text'],
    ...passages.map((each) => (Array.isArray(each) ? each : [each, 'Text'])),
  ]);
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
export function startOf(words, file) {
  const { likeness, startMs } = compare(words, file);
  return likeness > 0.95 ? startMs : undefined;
}
