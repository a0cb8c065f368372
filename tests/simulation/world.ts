import { createOrganizationLink, createSignInLink } from '@obt/server';
import { Actor } from '../../demo/actor';
import { carry, carryAfterRemoval } from './carry';
import { diceFor } from './dice';
import { checkWorld, noteRemovals } from './guarantees';
import { Handset } from './handset';
import { Host } from './host';
import { unlessStruck } from './life';
import { Network } from './network';
import { doWork, unlessOfTheServer } from './work';

const URL = 'http://localhost';
const DAY_MS = 86_400_000;
const STEPS = 110;

/** What may happen next, with its weight. */
const EVENTS = {
  work: [40, (world, handset) => repeat(world.dice.between(1, 5), () => doWork(world, handset))],
  sync: [42, (_, { phone }) => phone.sync.now()],
  recordsOnly: [4, recordsOnly],
  undoneAtOnce: [2, undoneAtOnce],
  carry: [14, carry],
  carryAfterRemoval: [1, carryAfterRemoval],
  join: [2, join],
  signOutAndIn: [1, signOutAndIn],
  wrongClock: [1, async (_, handset) => handset.setClock()],
  stray: [3, ({ network }) => network.deliverStray()],
  weeksPass: [3, weeksPass],
  backUp: [3, async ({ host }) => host.backUp()],
  restore: [2, restore],
  spoilFile: [1, spoilFile],
};
const WEIGHTS = Object.fromEntries(Object.entries(EVENTS).map(([name, [weight]]) => [name, weight]));

async function repeat(times, work) {
  for (let done = 0; done < times; done++) await work();
}

async function weeksPass(world) {
  // Within the year after which an unused sign-in lapses.
  if ((world.daysPassed += 32) > 200) return;
  world.host.now += 32 * DAY_MS;
  await world.host.runJobs();
}

async function restore({ host, dice, hasDisasters, count }) {
  const backup = hasDisasters && dice.pick(host.backups);
  if (!backup) return;
  count('restored');
  await host.restore(backup, dice.chance(0.5));
}

/** The link dies once the records are across, and the person makes room on the phone. */
async function recordsOnly({ network }, { phone }) {
  network.carriesAudio = false;
  await phone.sync.now().finally(() => (network.carriesAudio = true));
  await phone.freeUpSpace();
}

/** The narrowest restore: it loses only the audio that one phone has just sent. */
async function undoneAtOnce(world, { phone }) {
  const { host, network, hasDisasters } = world;
  if (!hasDisasters) return;
  network.carriesAudio = false;
  await phone.sync.now().finally(() => (network.carriesAudio = true));
  host.backUp();
  await phone.transfers.moveAll().catch(unlessOfTheServer);
  await host.restore(host.backups.at(-1), true);
}

async function spoilFile({ host, dice, hasDisasters, count }) {
  const key = hasDisasters && dice.pick([...host.files.keys()].filter((name) => name.startsWith('org/')));
  if (!key) return;
  count('spoilt');
  host.spoilt.add(key);
  if (dice.chance(0.5)) host.files.delete(key);
  else host.files.set(key, Buffer.alloc(host.files.get(key).length, '?'));
  if (dice.chance(0.5)) await host.verify();
}

/** A founder invites someone, who joins on any phone. */
async function join(world, handset) {
  const { dice } = world;
  const { founder, orgId } = dice.pick(world.orgs);
  const { phone } = founder.handset;
  const { token, tokenHash } = await phone.accounts.newInviteToken();
  const invite = {
    inviteId: dice.id(),
    tokenHash,
    role: dice.pick(['translator', 'reviewer']),
    validDays: 7,
    maxUses: 1,
  };
  await phone.run(founder.seat, 'createInvite', invite);
  await phone.sync.now();
  handset.orgIds.add(orgId);
  const joining = { serverUrl: URL, token, displayName: `Test joiner ${dice.id(4)}` };
  await handset.phone.accounts.acceptLink(joining).then(() => world.count('joined'), unlessOfTheServer);
}

async function signOutAndIn({ host, dice, count }, handset) {
  const { accounts } = handset.phone;
  const seat = dice.pick((await handset.memberships()).filter(({ member }) => !member.displayName.includes('founder')));
  if (!seat || !(await accounts.signOut(seat.userId))) return;
  count('signedOut');
  const { token } = await createSignInLink(host.options.db, host.now, seat.orgId, seat.memberId);
  await accounts.acceptLink({ serverUrl: URL, token }).catch(unlessOfTheServer);
}

async function found(world, marker, [home, ...others]) {
  const { host, dice } = world;
  const token = await createOrganizationLink(host.options.db, host.now, marker);
  const admin = await Actor.join(home.phone, URL, token, `Test founder ${marker}`, marker);
  const { orgId, memberId } = admin.seat;
  await admin.run('setRoles', { memberId, roles: ['translator', 'admin'] });
  const { passageIds } = await admin.importProject(
    marker,
    marker,
    `reference,text\nRuth 1,${marker}\nRuth 2,${marker}`,
  );
  const places = [...others, dice.pick([home, ...others])];
  for (const [index, handset] of places.entries()) {
    await admin.invite(index % 2 ? 'translator' : 'reviewer', `Test member ${marker} ${index}`, handset.phone);
  }
  for (const handset of [home, ...places]) handset.orgIds.add(orgId);
  return { orgId, marker, passageIds, founder: { handset: home, seat: admin.seat } };
}

async function createWorld(seed, counts, host) {
  const dice = diceFor(seed);
  const count = (name) => void (counts[name] = (counts[name] ?? 0) + 1);
  // Without restores and spoilt files, stronger things must hold.
  const world = {
    dice,
    count,
    host,
    takes: new Map(),
    /** The ids of the decisions and notes that a phone took. */
    said: [],
    /** For each member whom the server has removed, the ops that it had run by the end of that step. */
    runAtRemoval: new Map(),
    files: [],
    daysPassed: 0,
    hasDisasters: dice.chance(0.6) && host.canBeRestored,
  };
  world.network = new Network(world);
  world.handsets = Array.from({ length: dice.between(3, 6) }, () => new Handset(world));
  for (const machine of [world.host, ...world.handsets]) await machine.start();
  const { handsets } = world;
  const shared = dice.chance(0.5) ? [handsets[1]] : [];
  world.orgs = [
    await found(world, 'North', handsets.slice(0, -1)),
    await found(world, 'South', [handsets.at(-1), ...shared]),
  ];
  for (const { phone } of handsets) await phone.sync.now();
  return world;
}

async function step(world) {
  const { dice, host, handsets, network, count } = world;
  const handset = dice.pick(handsets);
  network.badness = dice.pick([0, 0, 0.1, 0.4]);
  for (const [name, { life }] of Object.entries({ phone: handset, server: host })) {
    if (dice.chance(0.15)) life.strikeAfter(dice.between(0, 25), dice.pick(['dead', 'dead', 'full']));
    life.onStruck = (fate) => count(`${name} ${fate}`);
  }
  await unlessStruck(() => EVENTS[dice.weighted(WEIGHTS)][1](world, handset));
  for (const machine of [...handsets, host]) await machine.recover();
  if (!world.hasDisasters) await noteRemovals(world);
}

/** While one phone's request is out, its owner works on, another phone syncs, or the server is backed up or put back. */
function letThingsOverlap(world) {
  const { dice, network, handsets, host } = world;
  let isInside = false;
  network.meanwhile = async (handset) => {
    if (isInside || !dice.chance(0.04)) return;
    isInside = true;
    const other = dice.pick(handsets.filter((each) => each !== handset));
    const work = () => doWork(world, handset, false);
    const sync = () => other.phone.sync.now();
    await unlessStruck(
      dice.pick([work, work, work, sync, sync, async () => host.backUp(), () => restore(world)]),
    ).finally(() => (isInside = false));
  };
}

async function calmDown(world) {
  const { host, handsets, network } = world;
  network.badness = 0;
  network.meanwhile = async () => {};
  await host.verify();
  const state = async () =>
    JSON.stringify([
      await host.options.db.selectFrom('orgs').selectAll().orderBy('id').execute(),
      handsets.map((each) => each.all('select count(*), total(confirmed) from ops')),
    ]);
  async function syncUntilStill() {
    for (let round = 0, before; before !== (await state()); round++) {
      if (round === 40) throw new Error('Syncing never comes to rest');
      before = await state();
      await host.runJobs();
      for (const { phone } of [...handsets, ...handsets]) await phone.sync.now();
    }
  }
  await syncUntilStill();
  // Ops that rest on work which is held, or which no phone has any more, go to an admin only after weeks.
  if (handsets.every((each) => each.all('select 1 from ops where not confirmed').length === 0)) return;
  await repeat(2, async () => {
    host.now += 46 * DAY_MS;
    await syncUntilStill();
  });
}

/** Throws at the first guarantee that does not hold. Adds what happened to `counts`. */
export async function simulate(seed, counts = {}, host = new Host()) {
  const world = await createWorld(seed, counts, host);
  try {
    letThingsOverlap(world);
    await repeat(STEPS, () => step(world));
    await checkWorld(world, () => calmDown(world));
  } finally {
    await host.stop();
    for (const { sqlite } of world.handsets) sqlite.close();
  }
}
