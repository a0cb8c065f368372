import { audiencesOf, scopeOf, TEAM_SCOPE, type PullReply } from '@obt/rules';
import { anyOf, loadScopes, writeRows, type VersionedRow } from '@obt/store';
import type { Change } from '../changes';
import type { Device, Seat } from '../device';
import { dropUnseenAudio, dropUnseenRows } from './forget';
import { recordAnswers, type Answer } from './outbox';
import { rebuild } from './overlay';
import { beginRestore } from './restore';
import type { PhoneDb } from './tables';

type OrgPage = PullReply['orgs'][number];

/** Commits a page of the server's rows together with its cursor and the results that it completes. */
export async function applyPage(device: Device, userId: string, page: PullReply, answers: Answer[]): Promise<Change[]> {
  const changes: Change[] = [];
  const narrowed: string[] = [];
  await device.db.transaction().execute(async (trx) => {
    const person = await trx.selectFrom('people').selectAll().where('user_id', '=', userId).executeTakeFirst();
    if (!person) return;
    if (page.restored) await beginRestore(trx, person.server_url);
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

      const answered = answers.filter(({ op }) => op.orgId === orgId);
      const touched = new Set([...org.rows.map(([, scope]) => scope), ...answered.map(({ op }) => scopeOf(op))]);
      if (touched.size === 0) continue;
      const scopes = await rebuild(trx, orgId, touched, async () => {
        await confirmRows(trx, org);
        await recordAnswers(trx, answered);
        const seat = { userId, orgId, memberId };
        if (touched.has(TEAM_SCOPE) && !org.removed && (await noteAudiences(trx, seat, known?.audiences))) {
          await dropUnseenRows(trx, orgId);
          narrowed.push(orgId);
        }
      });
      changes.push({ type: 'rows', orgId, scopes }, ...(scopes === 'all' ? [{ type: 'people' } as const] : []));
    }

    const synced_at = page.more ? person.synced_at : device.clock.now();
    await trx.updateTable('people').set({ cursor: page.cursor, synced_at }).where('user_id', '=', userId).execute();
    if (person.synced_at === null && synced_at !== null) changes.push({ type: 'people' });
  });
  for (const orgId of narrowed) await dropUnseenAudio(device, orgId);
  return changes;
}

async function confirmRows(trx: PhoneDb, { orgId, rows: wireRows }: OrgPage): Promise<void> {
  const rows = wireRows.map(
    ([table, scope, id, version, data]) => ({ table, scope, id, version, data }) as VersionedRow,
  );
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
      .execute();
  }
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
