import { CarryRefused } from '@obt/sync';
import { fileFrom, forgedFileFrom, openOn } from '../carrying';

export const FORGED = 'forged-by-carrier';

async function make({ dice, orgs }, handset) {
  const seat = dice.pick(await handset.memberships());
  const org = orgs.find(({ orgId }) => orgId === seat?.orgId);
  if (!org) return undefined;
  const sender = { phone: handset.phone, seat };
  // Forging takes two writes, between which a kill would leave the forger's own outbox spoilt.
  if (!handset.life.doom && dice.chance(0.2))
    return forgedFileFrom(sender, (op) => ({ ...op, id: `${FORGED}-${dice.id(6)}` }));
  return fileFrom(sender, dice.pick(['new', 'new', 'all', { passageId: dice.pick(org.passageIds) }]));
}

/** A phone makes a file, or finds an old one, and others of any organization open it, whole or spoilt. */
export async function carry(world, handset) {
  const { dice, files, handsets, count } = world;
  const unlessRefused = (error) => (error instanceof CarryRefused ? count(`file ${error.why}`) : Promise.reject(error));
  const isOld = files.length > 0 && dice.chance(0.2);
  const file = isOld ? dice.pick(files) : await make(world, handset).catch(unlessRefused);
  if (!file) return;
  if (!isOld) files.push(file);
  for (const receiver of [dice.pick(handsets), isOld ? handset : dice.pick(handsets)]) {
    const at = Math.floor((dice.between(0, 99) * file.length) / 100);
    const changed = Buffer.concat([file.subarray(0, at), Buffer.of(~file[at]), file.subarray(at + 1)]);
    const opened = await openOn(receiver, dice.pick([file, file, file, file, file.subarray(0, at), changed])).catch(
      unlessRefused,
    );
    for (const what of ['ops', 'passages', 'takes', 'forged', 'lacking'])
      if (opened?.[what]) count(`file with ${what}`);
  }
}
