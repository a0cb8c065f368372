import { deepStrictEqual, ok } from 'node:assert';
import { isDeepStrictEqual } from 'node:util';
import { audiencesOf, recordingOf, Scope, scopeOf, standingOf, TEAM_SCOPE } from '@obt/rules';
import { audioFileId } from '@obt/sync';
import { FORGED } from './carry';

const parsed = (records) => records.map(({ data, ...rest }) => ({ ...rest, data: JSON.parse(data) }));
const recordsOn = (machine, where = 'true', ...parameters) =>
  parsed(machine.all(`select * from records where data is not null and ${where} order by 1, 2, 3, 4`, ...parameters));
const opsOn = (host) =>
  host.all('select * from ops').map(({ op, result }) => ({ ...JSON.parse(op), result: JSON.parse(result) }));

async function takesHeldBy(handsets, where = 'true') {
  const held = [];
  for (const handset of handsets) {
    for (const { org_id, take_id } of handset.all(`select * from audio where not unusable and (${where})`)) {
      ok(await handset.disk.files.read(audioFileId(org_id, take_id)), `A phone lists ${take_id} and lacks its file`);
      held.push(take_id);
    }
  }
  return held;
}

function phonesAgreeWithServer({ host, handsets }) {
  for (const handset of handsets) {
    const seen = handset.all('select * from seats').flatMap(({ org_id, member_id }) => {
      const [member] = recordsOn(host, `org_id = ? and kind = 'member' and id = ?`, org_id, member_id);
      ok(member?.data.active, 'A phone keeps the seat of someone who is no member');
      return audiencesOf(member.data).map((audience) => `${org_id} ${audience}`);
    });
    const visible = recordsOn(host).filter(({ org_id, audience }) => seen.includes(`${org_id} ${audience}`));
    const [here, there] = [recordsOn(handset), visible];
    const onlyIn = (these, those) =>
      these.filter((row) => !those.some((other) => other.id === row.id && isDeepStrictEqual(other, row)));
    deepStrictEqual({ onPhone: onlyIn(here, there), onServer: onlyIn(there, here) }, { onPhone: [], onServer: [] });
    deepStrictEqual(handset.all('select * from shadows union all select * from carried'), []);
  }
}

async function outboxesAreEmpty({ handsets }) {
  for (const handset of handsets) {
    deepStrictEqual(handset.all('select op, status, reason from ops where not confirmed'), []);
    for (const { userId } of await handset.memberships()) {
      const { pending, connection, expired, damaged } = await handset.phone.syncStatus(userId);
      deepStrictEqual(
        { pending, connection, expired, damaged },
        { pending: 0, connection: 'online', expired: false, damaged: 0 },
      );
    }
  }
}

/** A passage counts the ops that changed it, so one that ran twice shows. */
function noOpRanTwice({ host }) {
  const ops = opsOn(host);
  const WRITING_CONFLICTS = ['lateDecision', 'lateSubmission', 'keptTakeChanged', 'alreadySubmitted'];
  const MAY_CHANGE_NOTHING = ['openReview', 'rescueTake', 'keepTake', 'restoreHeld'];
  for (const { id, data } of recordsOn(host, `kind = 'passage'`)) {
    const wrote = ops.filter(
      (op) => scopeOf(op) === id && (op.result.status === 'accepted' || WRITING_CONFLICTS.includes(op.result.reason)),
    );
    const surely = wrote.filter(({ command }) => !MAY_CHANGE_NOTHING.includes(command));
    ok(data.changes <= wrote.length, `${wrote.length} ops changed a passage ${data.changes} times`);
    ok(
      host.restores > 0 || data.changes >= surely.length,
      `${surely.length} ops changed a passage ${data.changes} times`,
    );
  }
}

function statusesAreTrue({ host, orgs }) {
  for (const { orgId, passageIds } of orgs) {
    const load = (id) =>
      new Scope(
        id,
        recordsOn(host, 'org_id = ? and scope = ?', orgId, id).map(({ kind, ...row }) => ({ table: kind, ...row })),
      );
    for (const scope of passageIds.map(load)) {
      const passage = scope.get('passage', scope.id);
      const { steps } = load(TEAM_SCOPE).get('project', passage.projectId);
      deepStrictEqual(passage.next, standingOf(steps, passage, scope).next);
    }
  }
}

function noOpIsLost({ host, handsets }) {
  const known = new Set(opsOn(host).map(({ id }) => id));
  for (const handset of handsets) {
    for (const { id, op } of handset.all(`select * from ops where status != 'refused'`))
      ok(known.has(id), `The server lacks ${op}`);
  }
}

/** Goes by what people did, since an op that a phone has dropped is missed by no comparing of phones and server. */
function nothingSaidIsLost({ host, handsets, said }) {
  const kept = JSON.stringify([
    host.all(`select id from records where kind in ('check', 'response')`),
    recordsOn(host, `kind = 'heldOp'`),
    handsets.map((handset) => handset.all(`select op from ops where status = 'refused' and not is_carried`)),
  ]);
  for (const id of said) ok(kept.includes(id), `The decision or note ${id} is nowhere`);
}

export async function noteRemovals({ host, runAtRemoval }) {
  const { db } = host.options;
  for (const { data } of parsed(await db.selectFrom('records').select('data').where('kind', '=', 'member').execute())) {
    if (data.active || runAtRemoval.has(data.id)) continue;
    const run = await db.selectFrom('ops').select('id').where('result', 'like', '%"receipt"%').execute();
    runAtRemoval.set(data.id, new Set(run.map(({ id }) => id)));
  }
}

function removedMembersChangedNothing({ host, handsets, runAtRemoval, count }) {
  const carried = handsets.flatMap((handset) => handset.all('select id from ops where is_carried')).map(({ id }) => id);
  for (const { id, memberId, result } of opsOn(host)) {
    if (runAtRemoval.get(memberId)?.has(id) !== false) continue;
    ok(['held', 'refused'].includes(result.status), `The op ${id} of a removed member is ${result.status}`);
    if (carried.includes(id)) count('carried for a removed member');
  }
}

function audioIsOnServer({ host, takes }, takeIds) {
  const rows = new Map(recordsOn(host, `kind = 'take'`).map(({ id, data }) => [id, data]));
  const held = new Set(recordsOn(host, `kind = 'heldOp'`).map(({ data }) => recordingOf(data.op)?.takeId));
  const fileOf = (takeId) =>
    host.files.get([...host.files.keys()].find((key) => key.startsWith('org/') && key.includes(takeId)));
  const isWhole = (takeId) => fileOf(takeId)?.equals(takes.get(takeId).bytes);
  for (const [takeId, { uploaded }] of rows)
    ok(!uploaded || isWhole(takeId), `${takeId} is called uploaded and can't be played`);
  for (const takeId of takeIds) {
    const take = rows.get(takeId);
    if (take && take.deletedAt !== null) continue;
    ok(take ? take.uploaded : held.has(takeId), `The server has no record of the audio of ${takeId}`);
    ok(isWhole(takeId), `The server lacks the audio of ${takeId}`);
  }
}

function nothingWasForged({ host, handsets }) {
  for (const machine of [host, ...handsets])
    deepStrictEqual(machine.all(`select op from ops where id like '${FORGED}%'`), []);
}

function nothingCrossed({ host, orgs, network, handsets }) {
  for (const { orgId, marker, passageIds } of orgs) {
    const secrets = [marker, orgId, ...passageIds];
    const elsewhere = [
      JSON.stringify(recordsOn(host, 'org_id != ?', orgId)),
      ...handsets
        .filter(({ orgIds }) => !orgIds.has(orgId))
        .map((each) =>
          JSON.stringify([recordsOn(each), each.all('select * from ops'), each.all('select * from audio')]),
        ),
      ...network.pages.filter(({ handset }) => !handset.orgIds.has(orgId)).map(({ text }) => text),
    ].join();
    for (const secret of secrets) ok(!elsewhere.includes(secret), `${secret} left its organization`);
  }
}

/** `calmDown` ends the faults and lets everyone sync. */
export async function checkWorld(world, calmDown) {
  const { host, handsets, takes, hasDisasters } = world;
  const idsIn = (keys) => [...keys].map((key) => /(\w+)\.m4a$/.exec(key)[1]);
  // Audio that a kill kept a sign-out from removing has been given up already.
  const heldBefore = await takesHeldBy(handsets, 'not on_server or org_id in (select org_id from seats)');
  await calmDown();
  await host.refresh?.();

  deepStrictEqual(host.errors, []);
  await outboxesAreEmpty(world);
  phonesAgreeWithServer(world);
  noOpRanTwice(world);
  noOpIsLost(world);
  if (!hasDisasters) nothingSaidIsLost(world);
  removedMembersChangedNothing(world);
  statusesAreTrue(world);
  nothingWasForged(world);
  nothingCrossed(world);

  const saved = [...takes.values()].filter(({ isSaved }) => isSaved).map(({ takeId }) => takeId);
  const backedUp = idsIn([...(host.restored?.files.keys() ?? [])].filter((key) => key.startsWith('org/')));
  // A file that was spoilt on the server can come back only from a phone that still has it.
  const spoilt = idsIn(host.spoilt);
  const once = [...heldBefore, ...backedUp].filter((takeId) => !spoilt.includes(takeId));
  audioIsOnServer(world, new Set([...(hasDisasters ? once : saved), ...(await takesHeldBy(handsets))]));
}
