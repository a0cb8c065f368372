import type { PullReply } from '@obt/rules';
import { SYNC_NOTED_EVERY_MS } from '../auth/sessions';
import type { Context } from '../context';
import { audienceCode, type Standpoint } from './cursor';

/** Nearly every request is a poll that finds nothing new. One query, compiled once, answers those. */
export function idleAnswerer({ db, clock }: Context) {
  const query = db
    .selectFrom('sessions')
    .innerJoin('seats', 'seats.user_id', 'sessions.user_id')
    .innerJoin('orgs', 'orgs.id', 'org_id')
    .select(['org_id', 'member_id', 'counter', 'mark', 'synced_at'])
    .where('sessions.id', '=', '')
    .compile();

  /** Undefined unless the phone is exactly up to date. Any change to a member moves their organization's counter. */
  return async (sessionId: string, cursor: string, { since, saw }: Standpoint): Promise<PullReply | undefined> => {
    const { rows } = await db.executeQuery({ ...query, parameters: [sessionId] } as typeof query);
    const isCurrent = ({ org_id, member_id, counter, mark, synced_at }: (typeof rows)[number]) => {
      const at = since.find(({ orgId }) => orgId === org_id);
      const isSame = at?.version === counter && at.counter === counter && at.mark === mark;
      return isSame && at.seen.includes(audienceCode(member_id)) && clock() - (synced_at ?? 0) < SYNC_NOTED_EVERY_MS;
    };
    if (saw.length > 0 || rows.length === 0 || rows.length !== since.length || !rows.every(isCurrent)) return undefined;
    const orgs = rows.map(({ org_id, member_id }) => ({
      orgId: org_id,
      memberId: member_id,
      removed: false,
      rows: [],
    }));
    return { cursor, left: 0, restored: false, orgs };
  };
}
