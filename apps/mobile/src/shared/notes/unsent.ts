import type { About, Note, Take } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import { useCommands, useMe } from '@/data';

export const MAX_NOTE_LENGTH = 10_000;

/** A voice note is a take from the moment it is spoken, so those not yet sent outlive Back and a flat battery. */
export function useUnsentNotes({ takes }: PassageView, fits: (about: About) => boolean): Take[] {
  const { memberId } = useMe();
  return takes.filter(
    ({ kind, authorId, shared, deletedAt, about = {} }) =>
      kind === 'note' && authorId === memberId && !shared && deletedAt === null && fits(about),
  );
}

export interface Typed {
  text: string;
  about?: About;
}

/** Gives the function that gathers the member's voice notes and typed words: for a reply, or else for a decision. */
export function useNotes(view: PassageView, replyTo?: string): (...typed: Typed[]) => Note[] {
  const { newId } = useCommands();
  const spoken = useUnsentNotes(view, (about) => about.replyTo === replyTo);
  return (...typed) => [
    ...spoken.map(({ id, about }) => ({ id: newId(), takeId: id, about })),
    ...typed.filter(({ text }) => text.trim()).map(({ text, about }) => ({ id: newId(), text, about })),
  ];
}
