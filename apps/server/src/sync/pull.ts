import { audiencesOf, TEAM_SCOPE, toColumns, type PullReply, type WireRow } from '@obt/rules';
import { seatsOf, type ServerSeat } from '../auth/seats';
import { headOf } from '../db/counter';
import type { Db } from '../db/tables';
import { abridge, type Earlier } from './abridge';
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

/** One page of about `size` characters. `earlier` is what some rows were before the push that this answers. */
export function pull(
  db: Db,
  userId: string,
  standpoint: Standpoint,
  size: number,
  earlier?: Earlier,
): Promise<PullReply> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      const seats = await seatsOf(trx, userId);
      // The phone first has to rejoin and to offer its ops again, so rows would only have to be sent twice.
      if (await isRestored(trx, seats, standpoint)) return { cursor: '', left: 0, restored: true, orgs: [] };
      const room = { characters: size };
      const positions: Position[] = [];
      const orgs: PullReply['orgs'] = [];
      for (const seat of seats) {
        const { orgId, member } = seat;
        const audiences = audiencesOf(member);
        const seen = audiences.map(audienceCode);
        const from = standpoint.since.find((position) => position.orgId === orgId);
        // Someone who may now see more must go over the old rows again.
        const start = from && seen.every((code) => from.seen.includes(code)) ? from.version : 0;
        const head = await headOf(trx, orgId);
        const position = { orgId, ...head, seen, version: member.active ? start : head.counter };
        const rows = await readOn(trx, position, audiences, room);
        const sent = earlier ? rows.map((row) => abridge(row, earlier, { orgId, version: start, audiences })) : rows;
        positions.push(position);
        orgs.push({ orgId, memberId: member.id, removed: !member.active, rows: toColumns(sent) });
      }
      const left = positions.reduce((sum, { version, counter }) => sum + counter - version, 0);
      return { cursor: formatCursor(positions), left, restored: false, orgs };
    });
}

/** Reads while there is room, and moves `position` on. */
async function readOn(
  trx: Db,
  position: Position,
  audiences: string[],
  room: { characters: number },
): Promise<WireRow[]> {
  if (position.version >= position.counter) return [];
  const visible = trx
    .selectFrom('records')
    .select(['kind', 'scope', 'id', 'version', 'data'])
    .where('org_id', '=', position.orgId)
    .where('audience', 'in', audiences);
  // The team's rows come first, so that a new phone can show its Home while the rest follows.
  const isFirst = position.version === 0;
  const records = isFirst ? await visible.where('scope', '=', TEAM_SCOPE).execute() : [];
  const rest = isFirst ? visible.where('scope', '!=', TEAM_SCOPE) : visible;
  while (position.version < position.counter && room.characters > 0) {
    const found = await rest.where('version', '>', position.version).orderBy('version').limit(ROWS_PER_READ).execute();
    for (const record of found) {
      if (room.characters <= 0) break;
      records.push(record);
      room.characters -= (record.data ?? record.id).length;
      position.version = record.version;
    }
    if (found.length < ROWS_PER_READ && room.characters > 0) position.version = position.counter;
  }
  return records.map(({ kind: table, scope, id, version, data }) =>
    data === null
      ? { table, scope, version, data: { id }, gone: true }
      : { table, scope, version, data: JSON.parse(data) as WireRow['data'] },
  );
}
