import type { Member } from './model';
import { can } from './permissions';
import type { Row } from './scope';

/** Who may see a row: `#all`, those with a `#permission`, or one member, by id. Stored, so that SQL can filter by it. */
export type Audience = string;

export function audienceOf(row: Row): Audience {
  switch (row.table) {
    case 'contact':
    case 'invite':
    case 'heldOp':
    case 'revocation':
      return '#manage';
    case 'take':
      if (!row.data || row.data.shared) return '#all';
      return row.data.kind === 'note' ? row.data.authorId : '#hearDrafts';
    default:
      return '#all';
  }
}

export function audiencesOf(member: Member): Audience[] {
  if (!member.active) return [];
  const permitted = (['hearDrafts', 'manage'] as const).filter((permission) => can(member, permission));
  return ['#all', member.id, ...permitted.map((permission) => `#${permission}`)];
}

export function canSee(member: Member, row: Row): boolean {
  return audiencesOf(member).includes(audienceOf(row));
}
