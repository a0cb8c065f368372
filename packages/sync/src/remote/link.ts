import { PAGE_SIZE } from '@obt/rules';
import type { Device } from '../device';
import { failedWith } from './api';

/** The screens read through the same connection to the database, so this is how long a tap may have to wait. */
const STORE_MS = 150;

/** Sizes one kind of request so that it takes about `targetMs`: little is lost to a reset, and little to round trips. */
class Pace {
  private fitting: number;
  /** As much as this phone stores without keeping its screens waiting. */
  private storable = Infinity;

  constructor(
    private readonly link: Link,
    private readonly sizes: { least: number; first: number; most: number; targetMs: number },
  ) {
    this.fitting = sizes.first;
  }

  get size(): number {
    return this.link.isRecording ? this.sizes.least : Math.min(this.fitting, this.storable);
  }

  /** `wasFull` says whether the request used its whole size, since a small one tells nothing of the link. */
  async time<T>(move: (size: number) => Promise<T>, wasFull: (moved: T, size: number) => boolean): Promise<T> {
    const { size } = this;
    const startedAt = this.link.clock.now();
    try {
      const moved = await move(size);
      const tookMs = Math.max(1, this.link.clock.now() - startedAt);
      if (wasFull(moved, size)) this.resize(size * Math.min(4, this.sizes.targetMs / tookMs));
      return moved;
    } catch (error) {
      if (failedWith(error, 'unreachable')) this.shrink();
      throw error;
    }
  }

  /** Storing the answer to a request of about the present size took this long. */
  stored(tookMs: number): void {
    const { least, most } = this.sizes;
    const fitting = (this.size * STORE_MS) / Math.max(1, tookMs);
    this.storable = Math.round(Math.min(Math.max(least, Math.min(fitting, 4 * this.size)), most));
  }

  shrink(): void {
    this.resize(this.fitting / 2);
  }

  private resize(wanted: number): void {
    this.fitting = Math.round(Math.min(Math.max(wanted, this.sizes.least), this.sizes.most));
  }
}

/** What this phone has learnt of its connection. */
export class Link {
  /** The level meter shares one thread with sync, so requests stay at their smallest meanwhile. */
  isRecording = false;
  /** In characters of JSON. A page or a batch that is cut off must go again whole. */
  readonly pages = new Pace(this, { ...PAGE_SIZE, first: 250_000, targetMs: 8_000 });
  readonly batches = new Pace(this, { least: 10_000, first: 150_000, most: 600_000, targetMs: 8_000 });
  /** In bytes. A chunk that is cut off counts to its last byte, so it can be longer. */
  readonly chunks = new Pace(this, { least: 16_000, first: 64_000, most: 4_000_000, targetMs: 20_000 });

  constructor(readonly clock: Device['clock']) {}
}

/** A link that has just worked gets this many tries in a row, before the waits between rounds begin. */
export const TRIES_AT_ONCE = 3;

export async function persist<T>(move: () => Promise<T>, tries = TRIES_AT_ONCE): Promise<T> {
  try {
    return await move();
  } catch (error) {
    if (tries <= 1 || !failedWith(error, 'unreachable')) throw error;
    return persist(move, tries - 1);
  }
}
