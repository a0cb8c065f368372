import { z } from 'zod';
import {
  accept,
  command,
  conflict,
  create,
  given,
  including,
  passageCommand,
  refuse,
  wait,
  type Context,
  type Outcome,
} from '../command';
import { gloss, guide, id, keyTerms, longText, passageQuestions, reference, title } from '../fields';
import type { Passage } from '../model';
import { row, SCOPE_PREFIX } from '../scope';

export const addGloss = command({
  args: z.object({ scopeId: id.startsWith(SCOPE_PREFIX.gloss), text: gloss }),
  needs: 'manage',
  run: ({ scope }, { scopeId, text }) =>
    scope.get('gloss', scopeId) ? accept() : accept(create('gloss', { id: scopeId, text })),
});

const content = z.object({
  passageId: id,
  reference,
  place: z.object({
    book: z
      .string()
      .regex(/^[A-Z0-9]{3}$/)
      .nullable(),
    chapter: z.int().min(0).nullable(),
    order: z.int().min(0),
  }),
  ...z.object({ title, sourceText: longText, guide, terms: keyTerms, questions: passageQuestions }).partial().shape,
});

/** Changes what is studied, and never recordings or status. */
function writeContent({ op, scope }: Context, passage: Passage, args: z.output<typeof content>): Outcome {
  const { passageId, reference, place, title = passage.title, sourceText, guide, terms, questions } = args;
  const before = scope.get('text', passageId);
  const blank = { id: passageId, sourceText: '', guide: '', terms: [], questions: [] };
  const text = { ...blank, ...before, ...given({ sourceText, guide, terms, questions }) };
  const sourceEditId = before?.sourceText === text.sourceText ? before.sourceEditId : op.id;
  const outdatesTakes = sourceEditId === op.id && passage.recordedBy.length > 0;
  const flags = outdatesTakes ? including(passage.flags, 'sourceChanged') : passage.flags;
  return accept(
    row('passage', { ...passage, reference, title, ...place, flags }),
    row('text', { ...text, editId: op.id, sourceEditId }),
  );
}

/** Adds a passage or updates it. Its id comes from its reference, so two imports make no twins. */
export const importPassage = command({
  args: content.extend({
    projectId: id,
    /** It comes of a split or a merge, so it is wanted even if it was once archived. */
    isDivision: z.boolean().optional(),
  }),
  needs: 'manage',
  run(context, args) {
    if (!context.team.get('project', args.projectId)) return wait();
    const existing = context.scope.get('passage', args.passageId);
    if (existing && existing.projectId !== args.projectId) return refuse('idTaken');
    const passage: Passage = existing ?? {
      id: args.passageId,
      projectId: args.projectId,
      reference: args.reference,
      title: '',
      ...args.place,
      archived: false,
      status: 'notStarted',
      next: 'record',
      returned: false,
      since: context.now,
      durationMs: 0,
      flags: [],
      assigneeId: null,
      backTranslatorId: null,
      reviewerId: null,
      keptTakeId: null,
      keptBackTakeId: null,
      submissionId: null,
      backSubmissionId: null,
      recordedBy: [],
      backTranslatedBy: [],
      changes: 0,
      updatedAt: context.now,
    };
    return writeContent(context, args.isDivision ? { ...passage, archived: false, replaced: false } : passage, args);
  },
});

export const editPassage = passageCommand({
  args: content.extend({ editedId: id }),
  needs: 'manage',
  run: (context, args) =>
    context.scope.get('text', args.passageId)?.editId === args.editedId
      ? writeContent(context, context.passage, args)
      : conflict('textChanged'),
});

/** Passages are archived, never deleted, so that late work still lands. */
export const archivePassage = passageCommand({
  args: z.object({ passageId: id, archived: z.boolean() }),
  needs: 'manage',
  run: ({ change }, { archived }) => accept(change({ archived, replaced: false })),
});

/** Archives a passage that was split, or merged into another. */
export const replacePassage = passageCommand({
  args: z.object({ passageId: id }),
  needs: 'manage',
  run: ({ passage, change }) =>
    passage.recordedBy.length > 0 ? conflict('alreadyRecorded') : accept(change({ archived: true, replaced: true })),
});
