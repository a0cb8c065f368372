import { PROMPTS, topic } from '@obt/scripture';
import type { Seat } from '../device';
import { readPreference } from '../local/preferences';
import type { PhoneDb } from '../local/tables';
import { listNextSteps } from './passages';
import { readStudyAudio, readTeam } from './scopes';

/** A member's preference: the id of the language whose spoken help they hear. */
export const HELP_LANGUAGE_KEY = 'helpLanguage';

/** The one that the member chose, else that of their next step, else the first. */
export async function readHelpLanguage(db: PhoneDb, seat: Seat): Promise<string | null> {
  const chosen = await readPreference<string>(db, seat.memberId, HELP_LANGUAGE_KEY);
  const { languages, projects } = await readTeam(db, seat);
  const [next] = chosen || languages.length < 2 ? [] : await listNextSteps(db, seat, 1);
  return chosen ?? projects.find(({ id }) => id === next?.projectId)?.languageId ?? languages[0]?.id ?? null;
}

export const promptScopes = (languageId: string | null) =>
  languageId ? PROMPTS.map((prompt) => topic.prompt(languageId, prompt).scopeId) : [];

/** The latest recording of a screen's help. */
export async function readPrompt(db: PhoneDb, seat: Seat, prompt: string) {
  const { scopeId } = topic.prompt((await readHelpLanguage(db, seat)) ?? '', prompt);
  const take = (await readStudyAudio(db, seat, [scopeId]))[scopeId]?.at(-1);
  return take && { scopeId, take };
}
