import { Phone, readPresence } from '@obt/sync';
import Sqlite from 'better-sqlite3';
import { headlessDevice } from '../../demo/headless-device';
import { Life } from './life';

const YEAR_MS = 365 * 86_400_000;

/** The real sync code, on a phone with a wrong clock that can be killed and filled up. */
export class Handset {
  sqlite = new Sqlite(':memory:');
  disk = headlessDevice(this.sqlite);
  /** The organizations that someone has ever joined on it. */
  orgIds = new Set();

  constructor(world) {
    this.world = world;
    this.setClock();
  }

  setClock() {
    this.clockErrorMs = this.world.dice.pick([0, -60 * YEAR_MS, -YEAR_MS, 3_600_000, 9 * YEAR_MS]);
  }

  async start() {
    if (this.sqlite.inTransaction) this.sqlite.exec('rollback');
    const { world, disk } = this;
    const life = (this.life = new Life());
    this.phone = await Phone.open({
      ...disk,
      db: life.database(this.sqlite),
      files: life.guard(disk.files, ['write', 'remove']),
      secrets: life.guard(disk.secrets, ['set', 'remove']),
      send: async (request) => (life.check(false), world.network.carry(this, request)),
      clock: { now: () => world.host.now + this.clockErrorMs, after: () => () => {} },
      randomId: world.dice.id,
      randomBytes: (count) => Uint8Array.from({ length: count }, () => world.dice.between(0, 255)),
    });
  }

  async recover() {
    this.life.heal();
    await this.phone.sync.stop();
    if (this.life.state === 'dead') await this.start();
  }

  async memberships() {
    return (await readPresence(this.phone.db)).people
      .flatMap(({ memberships }) => memberships)
      .sort((a, b) => a.member.displayName.localeCompare(b.member.displayName));
  }

  all(sql, ...parameters) {
    return this.sqlite.prepare(sql).all(...parameters);
  }
}
