import { MAX_PUSH_OPS, OP_FORMAT, type CommandCall, type Op } from '@obt/rules';
import type { Db } from '../db/tables';
import { loadKey, randomId } from '../secrets';
import { applyOnce } from './push';

/** Runs commands on the server itself in a member's name, all or none, as if their phone had sent them. */
export async function runAs(
  db: Db,
  orgId: string,
  memberId: string,
  calls: CommandCall[],
  onProgress: (done: number, total: number) => void,
) {
  const context = { key: await loadKey(db), clock: Date.now };
  const sender = { orgId, memberId, deviceId: 'command-line', format: OP_FORMAT, at: Date.now() };
  const ops = calls.map((call, index): Op => ({ id: randomId(), ...sender, seq: index + 1, ...call }));
  await db.transaction().execute(async (trx) => {
    for (let done = 0; done < ops.length; done += MAX_PUSH_OPS) {
      onProgress(done, ops.length);
      for (const result of (await applyOnce(context, trx, orgId, ops.slice(done, done + MAX_PUSH_OPS))).values()) {
        if (result.status !== 'accepted')
          throw new Error(`Nothing was changed, since a command was not accepted: ${result.reason}`);
      }
    }
  });
}
