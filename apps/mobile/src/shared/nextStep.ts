import { can, canReview, type Member, type Passage } from '@obt/rules';

export const passageHref = (passageId: string) => `/passage/${passageId}`;

/** The screen on which this member does the passage's next step, if it is theirs to do. */
export function nextStepHref(member: Member, passage: Passage): string | undefined {
  const base = passageHref(passage.id);
  if (canReview(member, passage)) return `${base}/review`;
  switch (passage.next) {
    case 'record':
      if (!can(member, 'record')) return undefined;
      return passage.status === 'notStarted' ? base : `${base}?tab=record`;
    case 'recordBackTranslation':
      return can(member, 'record') ? `${base}/back-translate` : undefined;
    case 'communityCheck':
    case 'consultantCheck':
      return can(member, 'coordinate') ? `${base}/in-person` : undefined;
    case 'finalApproval':
      return can(member, 'coordinate') ? `${base}/final` : undefined;
    default:
      return undefined;
  }
}
