import { LOW_STORAGE_BYTES, NO_STORAGE_BYTES } from '@obt/rules';
import { audioFileId, isAudio } from '../local/audio';
import { dropUnseenAudio } from '../local/forget';
import { readPreference, THIS_PHONE } from '../local/preferences';
import type { Parts } from '../parts';
import { listTransfers, WIFI_ONLY_KEY, type Transfer } from '../views/transfers';
import { Watched } from '../watched';
import { failedWith } from './api';
import { Downloads, type Wanted } from './downloads';
import { persist, TRIES_AT_ONCE } from './link';
import { Upload } from './upload';

const keyOf = ({ way, seat, takeId }: Transfer) => `${way} ${audioFileId(seat.orgId, takeId)}`;

/** Moves audio up and down a chunk at a time, and chooses again after each, so that what is needed most goes first. */
export class Transfers {
  readonly downloads: Downloads;
  /** Null while nothing is moving. */
  readonly progress = new Watched<{ doneBytes: number; totalBytes: number } | null>(null);
  /** The passages that may have audio to fetch. */
  private unsure: Set<string> | 'all' = 'all';
  private isStale = true;
  private readonly askedFor = new Set<Promise<void>>();

  /** `rescue` tells the server again of a take that it has forgotten. */
  constructor(
    private readonly parts: Parts,
    private readonly rescue: (transfer: Transfer) => Promise<void>,
  ) {
    this.downloads = new Downloads(parts);
    parts.changes.subscribe((change) => change.type === 'rows' && this.reconsider(change.scopes));
  }

  reconsider(scopes: Iterable<string> | 'all'): void {
    this.isStale = true;
    if (scopes === 'all') this.unsure = 'all';
    else if (this.unsure !== 'all') for (const scope of scopes) this.unsure.add(scope);
  }

  /** For someone who is waiting to hear it. The rest make way. */
  async download(wanted: Wanted): Promise<void> {
    const whole = (async () => {
      while ((await persist(() => this.downloads.step(wanted))) < wanted.size);
    })();
    this.askedFor.add(whole);
    await whole.finally(() => this.askedFor.delete(whole));
  }

  /** One take's trouble stops no other; the last trouble is thrown. */
  async moveAll(): Promise<void> {
    const reached = new Map<string, number>();
    const passed = new Set<string>();
    let queue: Transfer[] = [];
    let upload: Upload | undefined;
    let doneBytes = 0;
    let leftBytes = 0;
    let fruitless = 0;
    let hasSent = false;
    let trouble: unknown;
    const remaining = (transfer: Transfer) => transfer.size - (reached.get(keyOf(transfer)) ?? 0);

    this.isStale = true;
    try {
      for (;;) {
        await Promise.allSettled(this.askedFor);
        if (this.isStale) {
          queue = (await this.plan()).filter((transfer) => !passed.has(keyOf(transfer))).reverse();
          leftBytes = queue.reduce((sum, transfer) => sum + remaining(transfer), 0);
        }
        const next = queue.at(-1);
        if (!next) break;
        const key = keyOf(next);
        const before = remaining(next);
        let isOver = true;
        try {
          if (await this.mayMove(next)) {
            this.progress.set({ doneBytes, totalBytes: doneBytes + leftBytes });
            if (next.way === 'up' && (!upload || keyOf(upload.transfer) !== key)) upload = new Upload(this.parts, next);
            reached.set(key, await (next.way === 'up' && upload ? upload.step() : this.downloads.step(next)));
            if (remaining(next) < before) fruitless = 0;
            isOver = remaining(next) === 0;
          }
        } catch (error) {
          if (failedWith(error, 'unreachable') && ++fruitless >= TRIES_AT_ONCE) throw error;
          isOver = !failedWith(error, 'unreachable');
          if (isOver && !(await this.settle(next, error))) trouble = error;
        }
        doneBytes += before - remaining(next);
        leftBytes -= isOver ? before : before - remaining(next);
        if (!isOver) continue;
        passed.add(key);
        queue.pop();
        hasSent ||= next.way === 'up';
        if (next.way === 'up') this.parts.changes.emit({ type: 'sync' });
      }
    } finally {
      this.progress.set(null);
    }
    // What was carried here for the server's sake, and nobody here may hear, can go now.
    if (hasSent) await dropUnseenAudio(this.parts.device);
    if (trouble) throw trouble;
  }

  /** Looks for downloads only in the passages that have changed or still lacked audio, so an idle round reads little. */
  private async plan(): Promise<Transfer[]> {
    const { unsure } = this;
    this.unsure = new Set();
    this.isStale = false;
    const transfers = await listTransfers(this.parts.device.db, unsure).catch((error: unknown) => {
      this.reconsider(unsure);
      throw error;
    });
    const lacking = transfers.filter(({ way }) => way === 'down').map(({ passageId }) => passageId);
    if (this.unsure instanceof Set) for (const passageId of lacking) this.unsure.add(passageId);
    return transfers;
  }

  private async mayMove({ way, urgent, size }: Transfer): Promise<boolean> {
    const { device, link } = this.parts;
    if (!urgent && (await readPreference(device.db, THIS_PHONE, WIFI_ONLY_KEY)) && (await device.isOnMobileData()))
      return false;
    if (way === 'up') return true;
    // Writing a whole file holds up the thread, and fetching ahead must never take the room that recording needs.
    const reserve = urgent ? 2 * NO_STORAGE_BYTES : LOW_STORAGE_BYTES;
    return !link.isRecording && (await device.freeBytes()) - size > reserve;
  }

  /** Deals with the failures that trying again would not mend. False for any other. */
  private async settle(transfer: Transfer, error: unknown): Promise<boolean> {
    const { way, seat, takeId } = transfer;
    if (way === 'down') return failedWith(error, 'notFound', 'audioNotUploaded', 'audioDamaged');
    if (failedWith(error, 'notFound')) await this.rescue(transfer);
    else if (failedWith(error, 'audioDamaged')) {
      const key = { org_id: seat.orgId, take_id: takeId };
      await this.parts.device.db.updateTable('audio').set({ unusable: 1 }).where(isAudio(key)).execute();
    } else return false;
    return true;
  }
}
