import { CarryRefused } from '@obt/sync';
import { fileFrom, forgedFileFrom, openOn } from '../carrying';
import { doWork } from './work';

export const FORGED = 'forged-by-carrier';

const countingRefusals =
  ({ count }) =>
  (error) =>
    error instanceof CarryRefused ? count(`file ${error.why}`) : Promise.reject(error);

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
  const unlessRefused = countingRefusals(world);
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

/** Someone is removed, works on without knowing it, and hands a file to the founder. */
export async function carryAfterRemoval(world, handset) {
  const { dice, orgs } = world;
  const seat = dice.pick(await handset.memberships());
  const founder = orgs.find(({ orgId }) => orgId === seat?.orgId)?.founder;
  if (!founder || founder.handset === handset) return;
  await founder.handset.phone.run(founder.seat, 'removeMember', { memberId: seat.memberId });
  await founder.handset.phone.sync.now();
  for (let done = 0; done < 4; done++) await doWork(world, handset);
  await fileFrom({ phone: handset.phone, seat })
    .then((file) => openOn(founder.handset, file))
    .catch(countingRefusals(world));
}
