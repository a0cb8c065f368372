import { setImmediate } from 'node:timers/promises';
import type { PullReply } from '@obt/rules';
import { anyOf } from '@obt/store';
import { SYNC_NOTED_EVERY_MS } from '../auth/sessions';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { audienceCode, type Standpoint } from './cursor';

/** Reads where a session's organizations stand, in one query for all that ask in the same turn of the event loop. */
function headReader(db: Db) {
  const query = db
    .selectFrom('sessions')
    .innerJoin('seats', 'seats.user_id', 'sessions.user_id')
    .innerJoin('orgs', 'orgs.id', 'org_id')
    .select(['sessions.id', 'org_id', 'member_id', 'counter', 'mark', 'synced_at'])
    .where('sessions.id', 'in', anyOf<string>([]))
    .compile();
  let asking: string[] = [];
  let answer: ReturnType<typeof readSoon> | undefined;

  async function readSoon() {
    await setImmediate();
    // Whoever asks from here on gets a later query, so that no answer is older than its question.
    const parameters = [JSON.stringify(asking)];
    [asking, answer] = [[], undefined];
    const { rows } = await db.executeQuery({ ...query, parameters } as typeof query);
    const bySession = new Map<string, typeof rows>();
    for (const row of rows) bySession.set(row.id, [...(bySession.get(row.id) ?? []), row]);
    return bySession;
  }

  return async (sessionId: string) => {
    asking.push(sessionId);
    return (await (answer ??= readSoon())).get(sessionId) ?? [];
  };
}

/** Nearly every request is a poll that finds nothing new. This answers those without a transaction. */
export function idleAnswerer({ db, clock }: Context) {
  const headsOf = headReader(db);

  /** Undefined unless the phone is exactly up to date. Any change to a member moves their organization's counter. */
  return async (sessionId: string, cursor: string, { since, saw }: Standpoint): Promise<PullReply | undefined> => {
    if (saw.length > 0 || since.length === 0) return undefined;
    const rows = await headsOf(sessionId);
    const isCurrent = ({ org_id, member_id, counter, mark, synced_at }: (typeof rows)[number]) => {
      const at = since.find(({ orgId }) => orgId === org_id);
      const isSame = at?.version === counter && at.counter === counter && at.mark === mark;
      return isSame && at.seen.includes(audienceCode(member_id)) && clock() - (synced_at ?? 0) < SYNC_NOTED_EVERY_MS;
    };
    if (rows.length !== since.length || !rows.every(isCurrent)) return undefined;
    const orgs = rows.map(({ org_id, member_id }) => ({
      orgId: org_id,
      memberId: member_id,
      removed: false,
      rows: [],
    }));
    return { cursor, left: 0, restored: false, orgs };
  };
}
