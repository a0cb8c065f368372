import { createWriteStream, existsSync, statSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { EXPORT_FORMATS, type ExportFormat, type ExportRequest } from '@obt/rules';
import { readPassages } from '@obt/store';
import { Option, type Command } from 'commander';
import type { Db } from '../db/tables';
import { Refusal, UsageError } from '../errors';
import { Converter } from '../export/converter';
import type { Export } from '../export/make';
import { convertedIn, existing, withStorage } from '../storage';
import { progress } from './progress';
import type { Settings } from './settings';
import { listProjects, theOne } from './teams';

interface Options {
  project?: string;
  only?: string;
  format: ExportFormat;
  drafts?: boolean;
  force?: boolean;
}

async function partNamed(db: Db, orgId: string, projectId: string, typed: string): Promise<Partial<ExportRequest>> {
  const { parseReference } = await import('@obt/scripture/import');
  const { key, place } = parseReference(typed);
  const passages = (await readPassages(db, orgId, projectId)).filter(({ archived }) => !archived);
  const passage = passages.find(({ reference }) => parseReference(reference).key === key);
  if (passage) return { passageId: passage.id };
  if (place && !place.chapter && passages.some(({ book }) => book === place.book)) return { book: place.book };
  throw new UsageError(`The project has no book or passage ${JSON.stringify(typed)}.`);
}

/** Gives the path that it wrote. */
async function save(made: Export, target: string, force = false): Promise<string> {
  const file = statSync(target, { throwIfNoEntry: false })?.isDirectory() ? join(target, made.name) : target;
  if (existsSync(file) && !force) throw new UsageError(`${file} exists. Give --force to replace it.`);
  const draft = `${file}.part`;
  await pipeline(made.open(), createWriteStream(draft)).catch(async (error: Error) => {
    await rm(draft, { force: true });
    throw new UsageError(`Can't write ${file}: ${error.message}`);
  });
  await rename(draft, file);
  return file;
}

export function addExportCommand(program: Command, settings: () => Settings, print: (line: string) => void): void {
  program
    .command('export [file]')
    .description('write approved audio as a zip, or the checking record, to a file or into a folder')
    .option('--project <project>', 'its id or name, unless the server has only one')
    .option('--only <reference>', 'one book or passage, such as "Mark" or "Mark 1:1-8"')
    .addOption(
      new Option('--format <format>', 'chapters and passages are MP3 files for players')
        .choices(EXPORT_FORMATS)
        .default('chapters'),
    )
    .option('--drafts', 'add the kept takes of passages that are not approved, marked as drafts')
    .option('--force', 'replace the file if it exists')
    .action(async (target: string = '.', { project: wanted, only, format, drafts = false, force }: Options) => {
      const { OBT_DATA_DIR, OBT_FFMPEG } = settings();
      const { makeExport } = await import('../export/make');
      const { describeMissing } = await import('../export/about');
      await withStorage(existing(settings()), async (library) => {
        const { db } = library;
        const converter = new Converter(library, convertedIn(OBT_DATA_DIR), OBT_FFMPEG);
        const { id: projectId, orgId } = theOne(await listProjects(db), wanted, 'project');
        const request = { projectId, format, drafts, ...(only && (await partNamed(db, orgId, projectId, only))) };
        const made = await makeExport(db, converter, orgId, request, progress('Converting passages'))
          .catch((error: unknown) => Promise.reject(error instanceof Refusal ? new UsageError(error.message) : error))
          .finally(() => converter.stop());
        const file = await save(made, target, force);
        for (const missing of made.missing) print(`missing: ${describeMissing(missing)}`);
        print(`Wrote ${file} (${(made.size / 1e6).toFixed(1)} MB).`);
      });
    });
}
