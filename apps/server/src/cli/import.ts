import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { can } from '@obt/rules';
import { describe, isSkip } from '@obt/scripture';
import type { Existing, InputFile, Plan } from '@obt/scripture/import';
import { readContent } from '@obt/store';
import type { Command } from 'commander';
import { UsageError } from '../errors';
import { existing, withStorage } from '../storage';
import { runAs } from '../sync/run-as';
import { progress } from './progress';
import type { Settings } from './settings';
import { listProjects, theOne } from './teams';

interface Options {
  project?: string;
  dryRun?: boolean;
  json?: boolean;
}

/** A folder stands for all the files in it. */
async function filesAt(path: string): Promise<InputFile[]> {
  const found = await stat(path).catch((error: NodeJS.ErrnoException) => {
    throw new UsageError(`${path}: ${error.code === 'ENOENT' ? 'There is no such file.' : error.message}`);
  });
  if (!found.isDirectory()) return [{ name: path, size: found.size, bytes: () => readFile(path) }];
  const names = (await readdir(path)).filter((name) => !name.startsWith('.')).sort();
  return (await Promise.all(names.map((name) => filesAt(join(path, name))))).flat();
}

async function planFrom(paths: string[], project: { id: string; credits: string }, present: Existing[]): Promise<Plan> {
  const files = (await Promise.all(paths.map(filesAt))).flat();
  // Loaded here, so that the other commands start without them.
  const { ImportRefused, planImport } = await import('@obt/scripture/import');
  const reading = progress('Reading, in percent');
  return planImport(files, project, present, {
    decodeText: (utf8) => new TextDecoder('utf-8', { fatal: true }).decode(utf8),
    readWorkbook: async (xlsx) => (await import('read-excel-file/universal')).default(xlsx),
    onProgress: (share) => reading(Math.round(100 * share)),
  }).catch((error: unknown) => Promise.reject(error instanceof ImportRefused ? new UsageError(error.message) : error));
}

const asJson = ({ planned }: Plan) =>
  JSON.stringify({
    passages: planned.map(({ content: { reference, sourceText, terms, guide, title, questions } }) => ({
      reference,
      sourceText,
      terms: terms.map(({ term, gloss }) => ({ term, gloss })),
      guide,
      ...(title && { title }),
      ...(questions.length > 0 && { questions: questions.map(({ text, expected }) => ({ text, expected })) }),
    })),
  });

export function addImportCommand(
  program: Command,
  settings: () => Settings,
  print: (line: string) => void,
  warn: (line: string) => void,
): void {
  function show(plan: Plan, { json, dryRun }: Options): void {
    for (const problem of plan.problems) warn(describe(problem));
    if (plan.planned.length === 0 && plan.problems.some(isSkip))
      throw new UsageError('Every row was skipped, so there is nothing to import.');
    if (json) return print(asJson(plan));
    if (dryRun)
      for (const { change, content } of plan.planned) print(`${change.padEnd(10)}${JSON.stringify(content.reference)}`);
    const count = (wanted: string) => `${plan.planned.filter(({ change }) => change === wanted).length} ${wanted}`;
    print(
      `Passages: ${['added', 'changed', 'unchanged'].map(count).join(', ')}, ${plan.problems.filter(isSkip).length} skipped.`,
    );
  }

  program
    .command('import <files...>')
    .description('import sheets, USFM and study helps (files, folders or .zip) into a project')
    .option('--project <project>', 'its id or name, unless the server has only one')
    .option('--dry-run', 'show what it would do; without --project it needs no server')
    .option('--json', 'print the passages as JSON')
    .action(async (paths: string[], options: Options) => {
      if (options.dryRun && !options.project)
        return show(await planFrom(paths, { id: 'no-project', credits: '' }, []), options);
      await withStorage(existing(settings()), async ({ db }) => {
        const project = theOne(await listProjects(db), options.project, 'project');
        const plan = await planFrom(paths, project, await readContent(db, project.orgId, project.id));
        const admin = project.team.all('member').find((member) => can(member, 'manage'));
        if (!admin) throw new UsageError('The organization has no admin to import as.');
        if (!options.dryRun) await runAs(db, project.orgId, admin.id, plan.calls, progress('Importing'));
        show(plan, options);
      });
    });
}
