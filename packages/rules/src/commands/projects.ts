import { z } from 'zod';
import { accept, create, given, teamCommand, wait } from '../command';
import { credits, id, languageCode, name, questions } from '../fields';
import { STEPS } from '../model';
import { row } from '../scope';

export const saveLanguage = teamCommand({
  args: z.object({ languageId: id, name, code: languageCode }),
  needs: 'manage',
  run: (_, { languageId, ...fields }) => accept(row('language', { id: languageId, ...fields })),
});

const steps = z.array(z.enum(STEPS)).refine((listed) => new Set(listed).size === listed.length);
const template = questions(50);

export const createProject = teamCommand({
  args: z.object({
    projectId: id,
    languageId: id,
    name,
    steps,
    questions: z.partialRecord(z.enum(STEPS), template).default({}),
    studyId: id.optional(),
  }),
  needs: 'manage',
  run: ({ team }, { projectId, studyId = projectId, ...fields }) =>
    team.get('language', fields.languageId)
      ? accept(create('project', { id: projectId, ...fields, archived: false, credits: '', studyId }))
      : wait(),
});

export const editProject = teamCommand({
  args: z.object({ projectId: id, ...z.object({ name, archived: z.boolean(), credits }).partial().shape }),
  needs: 'manage',
  run({ team }, { projectId, ...changes }) {
    const project = team.get('project', projectId);
    return project ? accept(row('project', { ...project, ...given(changes) })) : wait();
  },
});

/** Whoever runs this must then restate the project's passages. The checks that they have passed stay passed. */
export const setSteps = teamCommand({
  args: z.object({ projectId: id, steps }),
  needs: 'manage',
  run({ team }, { projectId, steps }) {
    const project = team.get('project', projectId);
    return project ? accept(row('project', { ...project, steps })) : wait();
  },
});

/** Null goes back to the default questions. */
export const setQuestions = teamCommand({
  args: z.object({ projectId: id, step: z.enum(STEPS), questions: template.nullable() }),
  needs: 'manage',
  run({ team }, { projectId, step, questions }) {
    const project = team.get('project', projectId);
    if (!project) return wait();
    return accept(
      row('project', { ...project, questions: given({ ...project.questions, [step]: questions ?? undefined }) }),
    );
  },
});
