import { Refusal } from '../errors';

/** Where a phone stands in one organization. */
export interface Position {
  orgId: string;
  /** The version that it has read up to. */
  version: number;
  /** The organization's latest write when it last asked. */
  counter: number;
  mark: string;
  /** A short code for each audience that it could see. */
  seen: string[];
}

const POSITION = /^([\w-]+)\.(\d{1,15})\.(\d{1,15})\.(\w+)\.([\w-]*)$/;

/** A few letters tell the audiences apart, and keep an idle poll small. */
export const audienceCode = (audience: string) => audience.replace('#', '_').slice(0, 4);

export const formatCursor = (positions: Position[]): string =>
  positions
    .map(({ orgId, version, counter, mark, seen }) => [orgId, version, counter, mark, seen.join('-')].join('.'))
    .join('~');

/** A position that says only "this write happened". */
export const witnessOf = (orgId: string, head: Pick<Position, 'counter' | 'mark'>): Position => ({
  orgId,
  version: 0,
  ...head,
  seen: [],
});

/** Where a phone stands, and the other writes that it knows of. */
export interface Standpoint {
  since: Position[];
  saw: Position[];
}

export const parseStandpoint = ({ since, saw }: { since?: string; saw?: string }): Standpoint => ({
  since: parseCursor(since),
  saw: parseCursor(saw),
});

function parseCursor(cursor: string | undefined): Position[] {
  return (cursor ? cursor.split('~') : []).map((part) => {
    const [, orgId, version, counter, mark, seen] = POSITION.exec(part) ?? [];
    if (!orgId || !mark) throw new Refusal('badRequest', 'The cursor is not one that this server gave.');
    return { orgId, version: Number(version), counter: Number(counter), mark, seen: seen?.split('-') ?? [] };
  });
}
