import { z } from 'zod';
import {
  accept,
  command,
  conflict,
  create,
  including,
  passageCommand,
  refuse,
  teamCommand,
  wait,
  type Context,
  type Outcome,
} from '../command';
import { id, keyTerms, languageCode, longText, name, reference } from '../fields';
import { STEPS, type Passage } from '../model';
import { row } from '../scope';

export const saveLanguage = teamCommand({
  args: z.object({ languageId: id, name, code: languageCode }),
  needs: 'manage',
  run: (_, { languageId, ...fields }) => accept(row('language', { id: languageId, ...fields })),
});

export const createProject = teamCommand({
  args: z.object({
    projectId: id,
    languageId: id,
    name,
    steps: z.array(z.enum(STEPS)).refine((steps) => new Set(steps).size === steps.length),
  }),
  needs: 'manage',
  run: ({ team }, { projectId, ...fields }) =>
    team.get('language', fields.languageId)
      ? accept(create('project', { id: projectId, ...fields, archived: false }))
      : wait(),
});

export const editProject = teamCommand({
  args: z.object({ projectId: id, name: name.optional(), archived: z.boolean().optional() }),
  needs: 'manage',
  run({ team }, { projectId, name, archived }) {
    const project = team.get('project', projectId);
    if (!project) return wait();
    return accept(row('project', { ...project, name: name ?? project.name, archived: archived ?? project.archived }));
  },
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
  sourceText: longText,
  guide: longText,
  terms: keyTerms,
});

/** Changes what is studied, and never recordings or status. */
function writeContent({ op, scope }: Context, passage: Passage, args: z.output<typeof content>): Outcome {
  const { passageId, reference, place, sourceText, guide, terms } = args;
  const before = scope.get('text', passageId);
  const sourceEditId = before?.sourceText === sourceText ? before.sourceEditId : op.id;
  const outdatesTakes = sourceEditId === op.id && passage.recordedBy.length > 0;
  const flags = outdatesTakes ? including(passage.flags, 'sourceChanged') : passage.flags;
  return accept(
    row('passage', { ...passage, reference, ...place, flags }),
    row('text', { id: passageId, sourceText, guide, terms, editId: op.id, sourceEditId }),
  );
}

/** Adds a passage or updates it. Its id comes from its reference, so two imports make no twins. */
export const importPassage = command({
  args: content.extend({ projectId: id }),
  needs: 'manage',
  run(context, args) {
    if (!context.team.get('project', args.projectId)) return wait();
    const existing = context.scope.get('passage', args.passageId);
    if (existing && existing.projectId !== args.projectId) return refuse('idTaken');
    const passage: Passage = existing ?? {
      id: args.passageId,
      projectId: args.projectId,
      reference: args.reference,
      ...args.place,
      archived: false,
      status: 'notStarted',
      next: 'record',
      returned: false,
      flags: [],
      assigneeId: null,
      backTranslatorId: null,
      keptTakeId: null,
      keptBackTakeId: null,
      submissionId: null,
      backSubmissionId: null,
      recordedBy: [],
      backTranslatedBy: [],
      changes: 0,
      updatedAt: context.now,
    };
    return writeContent(context, passage, args);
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
  run: ({ change }, { archived }) => accept(change({ archived })),
});
