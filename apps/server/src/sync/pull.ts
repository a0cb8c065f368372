import { audiencesOf, TEAM_SCOPE } from '@obt/rules';
import { sql } from 'kysely';
import { seatsOf, type ServerSeat } from '../auth/seats';
import { headOf } from '../db/counter';
import type { Db } from '../db/tables';
import { audienceCode, formatCursor, type Position, type Standpoint } from './cursor';

const ROWS_PER_READ = 500;

/** True if the phone has seen a write that this database never made: it was put back from an older copy. */
export async function isRestored(db: Db, seats: ServerSeat[], { since, saw }: Standpoint): Promise<boolean> {
  if (since.some(({ orgId }) => !seats.some((seat) => seat.orgId === orgId))) return true;
  for (const { orgId, counter, mark } of [...since, ...saw]) {
    const known = db.selectFrom('history').select('mark').where('org_id', '=', orgId).where('counter', '=', counter);
    if ((await known.executeTakeFirst())?.mark !== mark) return true;
  }
  return false;
}

/** A pull reply's fields as JSON, without the braces. Stored rows are spliced in and never parsed. */
export function pull(db: Db, userId: string, standpoint: Standpoint, size: number) {
  return db.transaction().execute(async (trx) => {
    const seats = await seatsOf(trx, userId);
    const restored = await isRestored(trx, seats, standpoint);
    // The phone first has to rejoin and to offer its ops again, so rows would only have to be sent twice.
    if (restored) return { isLast: false, json: '"cursor":"","left":0,"restored":true,"orgs":[]' };
    const room = { characters: size };
    const positions: Position[] = [];
    const orgs: string[] = [];
    for (const seat of seats) {
      const from = standpoint.since.find(({ orgId }) => orgId === seat.orgId);
      const { position, rows } = await readOrg(trx, seat, from, room);
      positions.push(position);
      const { orgId, member } = seat;
      orgs.push(`{"orgId":"${orgId}","memberId":"${member.id}","removed":${!member.active},"rows":[${rows.join()}]}`);
    }
    const left = positions.reduce((sum, { version, counter }) => sum + counter - version, 0);
    const json = `"cursor":"${formatCursor(positions)}","left":${left},"restored":false,"orgs":[${orgs.join()}]`;
    return { isLast: left === 0, json };
  });
}

// Kinds, scopes and ids hold nothing that JSON must escape.
const wireRow = sql<string>`
  '["' || kind || '","' || scope || '","' || id || '",' || version || ',' || coalesce(data, 'null') || ']'`.as('json');

async function readOrg(
  trx: Db,
  { orgId, member }: ServerSeat,
  from: Position | undefined,
  room: { characters: number },
) {
  const head = await headOf(trx, orgId);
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
      if (room.characters <= 0) return { position, rows };
      rows.push(json);
      room.characters -= json.length;
      position.version = version;
    }
    if (found.length < ROWS_PER_READ) position.version = head.counter;
  }
  return { position, rows };
}
