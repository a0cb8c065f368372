import { createHmac, randomInt } from 'node:crypto';
import type { InterfaceLanguage } from '@obt/rules';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Context } from '../context';
import { Refusal } from '../errors';
import { spendTry } from './limits';

const CODE_LIFE_MS = 10 * MINUTE_MS;
const TRIES_PER_CODE = 5;

const hashCode = ({ key }: Context, email: string, code: string) =>
  createHmac('sha256', key).update(`code ${email} ${code}`).digest('hex');

/** Never looks at whether the address is known, so its answer can't tell. */
export async function sendCode(
  context: Context,
  email: string,
  callerAddress: string,
  language: InterfaceLanguage,
): Promise<void> {
  const { db, clock, codeSender, log } = context;
  if (!codeSender) throw new Refusal('mailUnavailable');
  // A whole team may share one network address, so the tight limits go by mailbox, whatever its +tag.
  const mailbox = email.replace(/\+[^@]*@/, '@');
  await spendTry(context, `network ${callerAddress}`, 200, HOUR_MS);
  await spendTry(context, `hour ${mailbox}`, 5, HOUR_MS);
  await spendTry(context, `day ${mailbox}`, 12, DAY_MS);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = { code_hash: hashCode(context, email, code), expires_at: clock() + CODE_LIFE_MS, tries: 0 };
  await db
    .insertInto('codes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
  await codeSender.send(email, code, language).catch((error: Error) => {
    log(`A sign-in code could not be mailed: ${error.message}`, { level: 'error' });
    throw new Refusal('mailUnavailable');
  });
}

export async function spendCode(context: Context, email: string, code: string): Promise<void> {
  const { db, clock } = context;
  const tried = await db
    .updateTable('codes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', TRIES_PER_CODE)
    .where('expires_at', '>', clock())
    .returning('email')
    .executeTakeFirst();
  const matching = db
    .deleteFrom('codes')
    .where('email', '=', email)
    .where('code_hash', '=', hashCode(context, email, code));
  if (!tried || !(await matching.returning('email').executeTakeFirst())) throw new Refusal('codeRefused');
}
