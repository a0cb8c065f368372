import { phoneKeyId, SCOPE_PREFIX, TEAM_SCOPE } from '@obt/rules';
import { topicsOf } from '@obt/scripture';
import { anyOf, loadScopes } from '@obt/store';
import { sql } from 'kysely';
import type { Seat } from '../device';
import { ofItsTake } from '../local/audio';
import { readPreference } from '../local/preferences';
import type { PhoneDb } from '../local/tables';
import { readPassage } from '../views/scopes';
import { topicsAhead } from '../views/wanted';
import { CARRIED_TABLES, UNCARRIED_COMMANDS, type Contents } from './contents';
import { FRAME_BYTES, WRAPPED_BYTES } from './envelope';

/** One passage, what has come since this phone's last file, or all the work that is under way. */
export type Choice = { passageId: string } | 'new' | 'all';

/** A member's preference: the newest version of the server's that their files have told of. */
export const TOLD_KEY = 'carriedVersion';

const TYPICAL_COMPRESSION = 4;
/** A whole Bible's records would not fit in a cheap phone's memory. */
const CHARACTERS_A_PART = 500_000;

/** The server's rows, as far as this phone knows them from pulls and from files. */
const serverRows = (orgId: string, scopes?: Iterable<string>) => sql`
  (select * from records union all select * from shadows union all select * from carried)
  where org_id = ${orgId} and version > 0 and kind in ${anyOf(CARRIED_TABLES)}
    ${scopes ? sql`and scope in ${anyOf(scopes)}` : sql``}`;

const opsOf = (db: PhoneDb, orgId: string) =>
  db.selectFrom('ops').where('org_id', '=', orgId).where('status', 'is not', 'refused');

/** Call it in a transaction, so that the rows show exactly the ops that it says they do. */
export async function readNews(
  trx: PhoneDb,
  orgId: string,
  scopes: string[],
): Promise<Pick<Contents, 'rows' | 'delivered'>> {
  const { rows } = await sql<{
    scope: string;
    kind: Contents['rows'][number][1];
    id: string;
    version: number;
    data: string | null;
  }>`
    select scope, kind, id, max(version) as version, data from ${serverRows(orgId, scopes)} group by scope, kind, id
  `.execute(trx);
  const delivered = await opsOf(trx, orgId)
    .select('id')
    .where('confirmed', 'in', [0, 1])
    .where(sql<boolean>`(confirmed or delivered)`)
    .where('scope', 'in', anyOf(scopes))
    .execute();
  return {
    rows: rows.map(({ scope, kind, id, version, data }) => [scope, kind, id, version, data]),
    delivered: delivered.map(({ id }) => id),
  };
}

/** A passage with its glosses and, if it goes to be recorded, the audio to study it by. */
async function scopesOfPassage(db: PhoneDb, seat: Seat, passageId: string): Promise<string[]> {
  const view = await readPassage(db, seat, passageId);
  const glossIds = view?.scope.get('text', passageId)?.terms.flatMap(({ glossId }) => glossId ?? []) ?? [];
  const topics = view?.text && view.passage.next === 'record' ? topicsOf(view.project, view.passage, view.text) : [];
  return [TEAM_SCOPE, passageId, ...glossIds, ...topics.map(({ scopeId }) => scopeId)];
}

/** Audio that the server lacks, and what the next steps need, with the spoken help, questions and terms. */
async function listAudio(db: PhoneDb, seat: Seat, only: string[] | undefined, isNewOnly: boolean) {
  const underWay = db
    .selectFrom('passage_list')
    .select('id')
    .where('org_id', '=', seat.orgId)
    .where('status', '!=', 'approved');
  const isOfUse = only
    ? sql`true`
    : sql`(passage_id in ${underWay} or passage_id in ${anyOf(await topicsAhead(db, seat))}
        or instr(passage_id, ${SCOPE_PREFIX.forAll}) = 1 or instr(passage_id, ${SCOPE_PREFIX.term}) = 1)`;
  return db
    .selectFrom('audio')
    .select(['passage_id as scope', 'take_id as takeId', 'size'])
    .where('org_id', '=', seat.orgId)
    .where('unusable', '=', 0)
    .where(
      sql<boolean>`(not on_server or (${ofItsTake('shared')} and ${ofItsTake('deletedAt')} is null and ${isOfUse}))`,
    )
    .$if(isNewOnly, (query) => query.where('passed_on', '=', 0))
    .$if(!!only, (query) => query.where('passage_id', 'in', anyOf(only ?? [])))
    .orderBy(ofItsTake('shared'), 'desc')
    .execute();
}

interface Weighed {
  scope: string;
  characters: number;
  version: number;
}

/** The first part has all that the work rests on. */
function divide(work: Set<string>, news: Weighed[]): string[][] {
  let part = [...work];
  const parts = [part];
  let room = CHARACTERS_A_PART;
  for (const { scope, characters } of news.filter(({ scope }) => !work.has(scope))) {
    if (room < 0) {
      parts.push((part = []));
      room = CHARACTERS_A_PART;
    }
    part.push(scope);
    room -= characters;
  }
  return parts;
}

const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

/** What a file would hold. Call it in a transaction. */
export async function gather(trx: PhoneDb, seat: Seat, deviceId: string, choice: Choice) {
  const { orgId, memberId } = seat;
  const only = typeof choice === 'object' ? await scopesOfPassage(trx, seat, choice.passageId) : undefined;
  const ops = await opsOf(trx, orgId)
    .select(['id', 'scope', 'op', 'signature'])
    .where('confirmed', '=', 0)
    .where('delivered', '=', 0)
    .where(sql`op ->> 'command'`, 'not in', UNCARRIED_COMMANDS)
    .$if(!!only, (query) => query.where('scope', 'in', anyOf(only ?? [])))
    .orderBy('seq')
    .execute();
  const audio = await listAudio(trx, seat, only, choice === 'new');
  const work = new Set([TEAM_SCOPE, ...[...ops, ...audio].map(({ scope }) => scope)]);
  const told = choice === 'new' ? ((await readPreference<number>(trx, memberId, TOLD_KEY)) ?? 0) : 0;
  const weighed = await sql<Weighed>`
    select scope, total(length(data)) as characters, max(version) as version from ${serverRows(orgId, only)} group by scope
  `.execute(trx);
  const news = weighed.rows.filter(({ scope, version }) => version > told || work.has(scope));
  const team = (await loadScopes(trx, orgId, [TEAM_SCOPE]))(TEAM_SCOPE);
  const boxKeys = new Set(
    team.all('phoneKey').flatMap((key) => (team.get('member', key.memberId)?.active ? key.boxKey : [])),
  );
  const characters = sum(news.map((scope) => scope.characters)) + sum(ops.map(({ op }) => op.length));
  return {
    sender: team.get('phoneKey', phoneKeyId({ memberId, deviceId })),
    boxKeys: [...boxKeys],
    ops,
    audio,
    /** The scopes of each of the file's parts. */
    parts: divide(work, news),
    newest: news.reduce((newest, { version }) => Math.max(newest, version), told),
    /** Exact for the audio, and about right for the rest. */
    bytes:
      sum(audio.map(({ size }) => size + FRAME_BYTES)) +
      boxKeys.size * WRAPPED_BYTES +
      characters / TYPICAL_COMPRESSION,
  };
}
