import { audiencesOf, TEAM_SCOPE } from '@obt/rules';
import { sql } from 'kysely';
import { seatsOf, type ServerSeat } from '../auth/sessions';
import type { Db } from '../db/tables';
import { audienceCode, formatCursor, type Position } from './cursor';

const PAGE_ROWS = 2_000;
const PAGE_CHARACTERS = 1_000_000;
const ROWS_PER_READ = 500;

/** True if the cursor has seen a write that this database never made: it was put back from an older copy. */
export async function isRestored(db: Db, seats: ServerSeat[], positions: Position[]): Promise<boolean> {
  for (const { orgId, counter, mark } of positions) {
    if (!seats.some((seat) => seat.orgId === orgId)) return true;
    const known = db.selectFrom('history').select('mark').where('org_id', '=', orgId).where('counter', '=', counter);
    if ((await known.executeTakeFirst())?.mark !== mark) return true;
  }
  return false;
}

/** A pull reply's fields as JSON, without the braces. Stored rows are spliced in and never parsed. */
export function pull(db: Db, userId: string, since: Position[]): Promise<string> {
  return db.transaction().execute(async (trx) => {
    const seats = await seatsOf(trx, userId);
    const restored = await isRestored(trx, seats, since);
    const room = { rows: PAGE_ROWS, characters: PAGE_CHARACTERS };
    const positions: Position[] = [];
    const orgs: string[] = [];
    for (const seat of seats) {
      const from = restored ? undefined : since.find(({ orgId }) => orgId === seat.orgId);
      const { position, rows } = await readOrg(trx, seat, from, room);
      positions.push(position);
      const { orgId, member } = seat;
      orgs.push(`{"orgId":"${orgId}","memberId":"${member.id}","removed":${!member.active},"rows":[${rows.join()}]}`);
    }
    const more = positions.some(({ version, counter }) => version < counter);
    return `"cursor":"${formatCursor(positions)}","more":${more},"restored":${restored},"orgs":[${orgs.join()}]`;
  });
}

// Kinds, scopes and ids hold nothing that JSON must escape.
const wireRow = sql<string>`
  '["' || kind || '","' || scope || '","' || id || '",' || version || ',' || coalesce(data, 'null') || ']'`.as('json');

async function readOrg(
  trx: Db,
  { orgId, member }: ServerSeat,
  from: Position | undefined,
  room: { rows: number; characters: number },
) {
  const head = await trx
    .selectFrom('orgs')
    .select(['counter', 'mark'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  const audiences = audiencesOf(member);
  const seen = audiences.map(audienceCode);
  // Someone who may now see more must go over the old rows again.
  const start = from && seen.every((code) => from.seen.includes(code)) ? from.version : 0;
  const position = { orgId, ...head, seen, version: member.active ? start : head.counter };
  const rows: string[] = [];
  if (position.version >= head.counter) return { position, rows };

  const visible = trx
    .selectFrom('records')
    .select(['version', wireRow])
    .where('org_id', '=', orgId)
    .where('audience', 'in', audiences);
  // The team's rows come first, so that a new phone can show its Home while the rest follows.
  if (start === 0) rows.push(...(await visible.where('scope', '=', TEAM_SCOPE).execute()).map(({ json }) => json));
  const rest = start === 0 ? visible.where('scope', '!=', TEAM_SCOPE) : visible;
  while (position.version < head.counter) {
    const found = await rest.where('version', '>', position.version).orderBy('version').limit(ROWS_PER_READ).execute();
    for (const { version, json } of found) {
      if (room.rows <= 0 || room.characters <= 0) return { position, rows };
      rows.push(json);
      room.rows -= 1;
      room.characters -= json.length;
      position.version = version;
    }
    if (found.length < ROWS_PER_READ) position.version = head.counter;
  }
  return { position, rows };
}
