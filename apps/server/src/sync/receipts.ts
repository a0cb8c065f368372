import type { Op } from '@obt/rules';
import { isSealed, seal } from '../secrets';

/** A receipt lets a restored server run an op as it did the first time: at that time, and after the same op. */
export interface Receipt {
  at: number;
  /** The op before it about the same subject. Empty if there was none, or if its place doesn't matter. */
  after: string;
}

const sealed = (op: Op, at: string, after: string) => `receipt ${at} ${after} ${JSON.stringify(op)}`;

export function signReceipt(key: Buffer, op: Op, { at, after }: Receipt): string {
  const time = at.toString(36);
  return [time, after, seal(key, sealed(op, time, after))].join('.');
}

export function readReceipt(key: Buffer, op: Op, receipt: string | undefined): Receipt | undefined {
  const [time = '', after = '', given] = receipt?.split('.') ?? [];
  return given && isSealed(key, sealed(op, time, after), given) ? { at: parseInt(time, 36), after } : undefined;
}
