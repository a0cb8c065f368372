import { createReadStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, utimes } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import type { Missing } from '@obt/rules';
import type { Piece } from '@obt/scripture';
import pLimit from 'p-limit';
import { DAY_MS } from '../context';
import { Refusal } from '../errors';
import { syncToDisk } from '../media/disk';
import { announce, findMedia, inspect, keyOf, type Library } from '../media/library';
import { randomId } from '../secrets';
import { canMakeMp3, Undecodable, writeMp3 } from './ffmpeg';
import type { Stored } from './files';

const UNUSED_MS = 90 * DAY_MS;
/** Raise it when the sound of a conversion changes. */
const RECIPE = 1;

type Converted = Stored | Missing['why'];

/** Turns pieces into MP3 files, one on each core, and keeps them for the next export. */
export class Converter {
  private readonly onCore = pLimit(availableParallelism());
  private isStopped = false;
  private readonly underWay = new Set<Promise<unknown>>();

  constructor(
    private readonly library: Library,
    private readonly folder: string,
    private readonly ffmpeg: string,
  ) {}

  /** Lets the conversions that have begun end, and begins no more. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await Promise.allSettled(this.underWay);
  }

  isAble(): Promise<boolean> {
    return canMakeMp3(this.ffmpeg);
  }

  /** The take's own file, once it has been checked. */
  async original(orgId: string, { take }: Piece): Promise<Converted> {
    const { db, media: store } = this.library;
    const media = await findMedia(db, orgId, take.id);
    if (!media?.stored) return 'audioElsewhere';
    if ((await inspect(store, media)) === 'sound')
      return { id: media.sha256, size: media.size, open: () => store.read(keyOf(media)) };
    await announce(this.library, media);
    return 'audioElsewhere';
  }

  async mp3(orgId: string, piece: Piece): Promise<Converted> {
    const { take, fromMs, toMs } = piece;
    const id = [orgId, take.audio.sha256, fromMs, toMs, RECIPE].join('-');
    const path = join(this.folder, `${id}.mp3`);
    const kept = async (): Promise<Stored> => {
      await utimes(path, new Date(), new Date());
      return { id, size: (await stat(path)).size, open: () => createReadStream(path) };
    };
    const convert = async () => {
      const original = await this.original(orgId, piece);
      if (typeof original === 'string') return original;
      const draft = `${path}.${randomId()}`;
      try {
        await writeMp3(this.ffmpeg, { ...original, format: take.audio.format, fromMs, toMs }, draft);
        await syncToDisk(draft, 'file');
        await rename(draft, path);
        return await kept();
      } catch (error) {
        await rm(draft, { force: true });
        if (error instanceof Undecodable) return 'unreadable';
        throw error;
      }
    };
    // Another export may have made it while this one waited for a core.
    return kept().catch(() =>
      this.onCore(() => {
        if (this.isStopped) throw new Refusal('busy');
        const work = kept().catch(convert);
        this.underWay.add(work);
        return work.finally(() => this.underWay.delete(work));
      }),
    );
  }

  /** Makes the folder, and empties it of what no export has used for a long time. */
  async tidy(): Promise<void> {
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
    for (const name of await readdir(this.folder)) {
      const found = await stat(join(this.folder, name)).catch(() => undefined);
      if (found && Date.now() - found.mtimeMs > UNUSED_MS) await rm(join(this.folder, name), { force: true });
    }
  }
}
