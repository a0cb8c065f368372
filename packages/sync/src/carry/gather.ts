import { phoneKeyId, TEAM_SCOPE } from '@obt/rules';
import { anyOf, loadScopes } from '@obt/store';
import { sql } from 'kysely';
import type { Seat } from '../device';
import { ofItsTake } from '../local/audio';
import { readPreference } from '../local/preferences';
import type { PhoneDb } from '../local/tables';
import { CARRIED_TABLES, UNCARRIED_COMMANDS, type Contents } from './contents';
import { FRAME_BYTES, WRAPPED_BYTES } from './envelope';

/** One passage, what has come since this phone's last file, or all the work that is under way. */
export type Choice = { passageId: string } | 'new' | 'all';

/** A member's preference: the newest version of the server's that their files have told of. */
export const TOLD_KEY = 'carriedVersion';

const TYPICAL_COMPRESSION = 4;

/** The server's rows, as far as this phone knows them from pulls and from files. */
const serverRows = (orgId: string, where: ReturnType<typeof sql>) => sql<{
  scope: string;
  kind: Contents['rows'][number][1];
  id: string;
  version: number;
  data: string | null;
}>`
  select scope, kind, id, max(version) as version, data
  from (select * from records union all select * from shadows union all select * from carried)
  where org_id = ${orgId} and version > 0 and kind in ${anyOf(CARRIED_TABLES)} and ${where}
  group by scope, kind, id`;

async function scopesOf(db: PhoneDb, { orgId, memberId }: Seat, choice: Choice, touched: string[]): Promise<string[]> {
  if (typeof choice === 'object') {
    const text = (await loadScopes(db, orgId, [choice.passageId]))(choice.passageId).get('text', choice.passageId);
    return [TEAM_SCOPE, choice.passageId, ...(text?.terms.flatMap(({ glossId }) => glossId ?? []) ?? [])];
  }
  const told = choice === 'new' ? ((await readPreference<number>(db, memberId, TOLD_KEY)) ?? 0) : 0;
  const news = await sql<{
    scope: string;
  }>`select distinct scope from (${serverRows(orgId, sql`version > ${told}`)})`.execute(db);
  return [TEAM_SCOPE, ...touched, ...news.rows.map(({ scope }) => scope)];
}

/** Audio that the server lacks, and what a passage's next step needs. */
function audioFor(db: PhoneDb, orgId: string, choice: Choice) {
  const underWay = db
    .selectFrom('passage_list')
    .select('id')
    .where('org_id', '=', orgId)
    .where('status', '!=', 'approved');
  const isOfUse = typeof choice === 'object' ? sql`true` : sql`passage_id in ${underWay}`;
  return db
    .selectFrom('audio')
    .select(['passage_id as scope', 'take_id as takeId', 'size'])
    .where('org_id', '=', orgId)
    .where('unusable', '=', 0)
    .where(
      sql<boolean>`(not on_server or (${ofItsTake('shared')} and ${ofItsTake('deletedAt')} is null and ${isOfUse}))`,
    )
    .$if(choice === 'new', (query) => query.where('passed_on', '=', 0))
    .$if(typeof choice === 'object', (query) =>
      query.where('passage_id', '=', (choice as { passageId: string }).passageId),
    )
    .orderBy(ofItsTake('shared'), 'desc')
    .execute();
}

/** What a file would hold, as of one moment. */
export function gather(db: PhoneDb, seat: Seat, deviceId: string, choice: Choice) {
  const { orgId, memberId } = seat;
  return db.transaction().execute(async (trx) => {
    const ops = trx.selectFrom('ops').where('org_id', '=', orgId).where('status', 'is not', 'refused');
    const waiting = await ops
      .select(['id', 'scope', 'op', 'signature'])
      .where('confirmed', '=', 0)
      .where('delivered', '=', 0)
      .where(sql`op ->> 'command'`, 'not in', UNCARRIED_COMMANDS)
      .orderBy('seq')
      .execute();
    const audio = await audioFor(trx, orgId, choice);
    const scopes = new Set(
      await scopesOf(
        trx,
        seat,
        choice,
        [...waiting, ...audio].map(({ scope }) => scope),
      ),
    );
    const { rows } = await serverRows(orgId, sql`scope in ${anyOf(scopes)}`).execute(trx);
    const delivered = await ops
      .select('id')
      .where(sql<boolean>`(confirmed or delivered)`)
      .where('scope', 'in', anyOf(scopes))
      .execute();
    const team = (await loadScopes(trx, orgId, [TEAM_SCOPE]))(TEAM_SCOPE);
    const boxKeys = new Set(
      team.all('phoneKey').flatMap((key) => (team.get('member', key.memberId)?.active ? key.boxKey : [])),
    );
    const sent = waiting.filter(({ scope }) => scopes.has(scope));
    const characters = rows.reduce(
      (sum, { data }) => sum + (data?.length ?? 0),
      sent.reduce((sum, { op }) => sum + op.length, 0),
    );
    return {
      sender: team.get('phoneKey', phoneKeyId({ memberId, deviceId })),
      boxKeys: [...boxKeys],
      ops: sent,
      rows: rows.map(({ scope, kind, id, version, data }): Contents['rows'][number] => [
        scope,
        kind,
        id,
        version,
        data,
      ]),
      delivered: delivered.map(({ id }) => id),
      audio,
      /** Exact for the audio, and about right for the rest. */
      bytes: audio.reduce(
        (sum, { size }) => sum + size + FRAME_BYTES,
        boxKeys.size * WRAPPED_BYTES + characters / TYPICAL_COMPRESSION,
      ),
    };
  });
}
