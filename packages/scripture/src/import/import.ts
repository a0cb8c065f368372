import { fields, type CommandCall, type Project } from '@obt/rules';
import type { Problem } from '../messages';
import { addHelps, addTerms } from './add-helps';
import { addSource } from './add-source';
import { Material, type Readers } from './files';
import { Glossary } from './glossary';
import { ImportRefused, type Existing, type InputFile, type Report } from './parts';
import { callsFor, planPassages, type Planned } from './plan';
import { inBibleOrder } from './references';
import { sourceOf, targetsFor } from './targets';

export interface Plan {
  /** In Bible order. */
  planned: Planned[];
  problems: Problem[];
  credits: string;
  /** What to run, all or none. Empty if nothing would change. */
  calls: CommandCall[];
}

const PASSAGES_BETWEEN_BREATHS = 50;

const placed = ({ place: { order }, content: { reference } }: Planned) => ({ order, reference });

/** Works out what importing these files would do, and changes nothing. Throws `ImportRefused`. */
export async function planImport(
  files: InputFile[],
  project: Pick<Project, 'id' | 'credits'>,
  existing: Existing[],
  readers: Readers,
): Promise<Plan> {
  const problems: Problem[] = [];
  const report: Report = (problem) => void problems.push(problem);
  const material = await Material.read(
    files,
    { ...readers, onProgress: (share) => readers.onProgress?.(share / 2) },
    report,
  );
  const { passages, books, helps, articles, credits, listsPassages } = material;
  if (!listsPassages && books.length + helps.length + articles.length === 0)
    throw new ImportRefused({ code: 'nothingToRead' });

  const targets = targetsFor(listsPassages ? passages : undefined, existing, report);
  for (const book of books) {
    const used = addSource(book, targets, !listsPassages, report);
    if (used && book.credit) credits.add(book.credit);
  }
  const links = addHelps(helps, targets, report);
  if (articles.length > 0 || links.length > 0) {
    if (articles.length === 0 || !targets.some(sourceOf)) throw new ImportRefused({ code: 'needsPassages' });
    const glossary = new Glossary(articles);
    let found = 0;
    for (const [index, target] of targets.entries()) {
      found += addTerms(glossary, links, target, report);
      if (index % PASSAGES_BETWEEN_BREATHS === 0) await readers.onProgress?.(0.5 + index / targets.length / 2);
    }
    if (found === 0) report({ code: 'noTerms' });
  }

  const spokenOf = targets
    .filter(({ given, before }) => !before || Object.keys(given).length > 1)
    .map(({ given }) => given);
  const planned = planPassages(project.id, existing, spokenOf, report).sort((a, b) =>
    inBibleOrder(placed(a), placed(b)),
  );
  const lines = new Set([...project.credits.split('\n'), ...credits].filter(Boolean));
  const allCredits = [...lines].join('\n').slice(0, fields.credits.maxLength ?? undefined);
  const calls = callsFor(project.id, planned);
  if (allCredits !== project.credits)
    calls.unshift({ command: 'editProject', args: { projectId: project.id, credits: allCredits } });
  return { planned, problems, credits: allCredits, calls };
}
