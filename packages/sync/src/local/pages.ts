import { audiencesOf, fromColumns, scopeOf, TEAM_SCOPE, type PullReply, type WireRow } from '@obt/rules';
import { anyOf, loadScopes, writeRows, type VersionedRow } from '@obt/store';
import type { Change } from '../changes';
import type { Device, Seat } from '../device';
import { dropUnseenAudio, dropUnseenRows } from './forget';
import { offerForbiddenAgain, recordAnswers, type Answer } from './outbox';
import { rebuild } from './overlay';
import { beginRestore, replaceWitnesses, type Standpoint } from './restore';
import type { PhoneDb } from './tables';

/** Commits a page of the server's rows together with its cursor and the results that it completes. */
export async function applyPage(
  device: Device,
  from: Standpoint,
  page: PullReply,
  answers: Answer[],
): Promise<Change[]> {
  const { userId } = from;
  const changes: Change[] = [];
  let mayDropAudio = false;
  await device.db.transaction().execute(async (trx) => {
    const person = await trx.selectFrom('people').selectAll().where('user_id', '=', userId).executeTakeFirst();
    // They may have signed out, and even in again, while the page was on its way.
    if (person?.cursor !== (from.since ?? null)) return;
    if (page.restored) return beginRestore(trx, person.server_key);
    await replaceWitnesses(trx, from, page.cursor);
    const seats = await trx.selectFrom('seats').selectAll().where('user_id', '=', userId).execute();

    for (const org of page.orgs) {
      const { orgId, memberId } = org;
      const known = seats.find((seat) => seat.org_id === orgId);
      if (!known && org.removed) continue;
      if (known?.member_id !== memberId || known.removed !== Number(org.removed)) {
        const seat = { user_id: userId, org_id: orgId, member_id: memberId, audiences: known?.audiences ?? null };
        await trx
          .replaceInto('seats')
          .values({ ...seat, removed: org.removed ? 1 : 0 })
          .execute();
        changes.push({ type: 'people' });
      }

      const rows = fromColumns(org.rows);
      const answered = answers.filter(({ op }) => op.orgId === orgId);
      const touched = new Set([...rows.map(({ scope }) => scope), ...answered.map(({ op }) => scopeOf(op))]);
      const seat = { userId, orgId, memberId };
      const rightsChanged = org.removed
        ? !known?.removed
        : rows.some(({ table, data }) => table === 'member' && data.id === memberId);
      if (touched.size === 0 && !rightsChanged) continue;
      const scopes = await rebuild(trx, orgId, rightsChanged ? 'all' : touched, async () => {
        mayDropAudio = (await confirmRows(trx, orgId, rows)) || mayDropAudio;
        await recordAnswers(trx, answered);
        if (rightsChanged) await offerForbiddenAgain(trx, memberId);
        if (rightsChanged && !org.removed && (await noteAudiences(trx, seat, known?.audiences))) {
          await dropUnseenRows(trx, orgId);
          mayDropAudio = true;
        }
      });
      changes.push({ type: 'rows', orgId, scopes });
    }

    const synced_at = page.left > 0 ? person.synced_at : device.clock.now();
    await trx.updateTable('people').set({ cursor: page.cursor, synced_at }).where('user_id', '=', userId).execute();
    if (person.synced_at === null && synced_at !== null) changes.push({ type: 'people' });
  });
  if (mayDropAudio) await dropUnseenAudio(device);
  return changes;
}

/** Fills in the rows of which only the changed fields were sent. */
async function wholeRows(trx: PhoneDb, orgId: string, rows: WireRow[]): Promise<VersionedRow[]> {
  const scopes = new Set(rows.filter(({ base }) => base).map(({ scope }) => scope));
  const stored = trx
    .selectFrom('records')
    .select(['version', 'data'])
    .where('org_id', '=', orgId)
    .where('scope', 'in', anyOf(scopes));
  const bases = new Map((scopes.size > 0 ? await stored.execute() : []).map(({ version, data }) => [version, data]));
  return rows.map(({ table, scope, version, data, gone, base }) => {
    const before = base ? bases.get(base) : undefined;
    // The ops then go again, and a repeat is answered with whole rows.
    if (base && !before) throw new Error(`This phone lacks version ${base} of the ${table} ${data.id}`);
    const whole = before ? { ...(JSON.parse(before) as object), ...data } : data;
    return { table, scope, id: data.id, version, data: gone ? null : whole } as VersionedRow;
  });
}

/** True if a take among them was emptied from the trash. */
async function confirmRows(trx: PhoneDb, orgId: string, wireRows: WireRow[]): Promise<boolean> {
  const rows = await wholeRows(trx, orgId, wireRows);
  await writeRows(trx, orgId, rows);
  // The server's word on each take decides whether this phone's copy must go up, also when a file was lost there.
  for (const uploaded of [true, false]) {
    const takeIds = rows.filter((row) => row.table === 'take' && row.data?.uploaded === uploaded).map(({ id }) => id);
    if (takeIds.length === 0) continue;
    await trx
      .updateTable('audio')
      .set({ on_server: uploaded ? 1 : 0 })
      .where('org_id', '=', orgId)
      .where('take_id', 'in', anyOf(takeIds))
      .$if(!uploaded, (query) => query.where('unusable', '=', 0))
      .execute();
  }
  return rows.some((row) => row.table === 'take' && row.data?.purged);
}

/** Notes what the member may see now. True if that is less than before. */
async function noteAudiences(trx: PhoneDb, seat: Seat, before: string | null | undefined): Promise<boolean> {
  const member = (await loadScopes(trx, seat.orgId, [TEAM_SCOPE]))(TEAM_SCOPE).get('member', seat.memberId);
  if (!member) return false;
  const audiences = audiencesOf(member);
  await trx
    .updateTable('seats')
    .set({ audiences: JSON.stringify(audiences) })
    .where('user_id', '=', seat.userId)
    .where('org_id', '=', seat.orgId)
    .execute();
  return (JSON.parse(before ?? '[]') as string[]).some((audience) => !audiences.includes(audience));
}
