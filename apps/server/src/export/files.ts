import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

/** Bytes that are read only when their turn comes. The same id means the same bytes. */
export interface Stored {
  id: string;
  size: number;
  open(): Readable;
}

export type Contents = Map<string, Stored>;

const idOf = (content: string | Uint8Array) => createHash('sha256').update(content).digest('hex');

export function inMemory(content: string | Uint8Array): Stored {
  const bytes = Buffer.from(content);
  return { id: idOf(bytes), size: bytes.length, open: () => Readable.from([bytes]) };
}

export const asJson = (value: unknown) => inMemory(`${JSON.stringify(value, null, 2)}\n`);

export function endToEnd(parts: Stored[]): Stored {
  async function* read() {
    for (const part of parts) yield* part.open();
  }
  return {
    id: idOf(parts.map(({ id }) => id).join()),
    size: parts.reduce((sum, { size }) => sum + size, 0),
    open: () => Readable.from(read(), { objectMode: false }),
  };
}

/** Uncompressed, since audio doesn't shrink, and in the order given, since cheap players play in the order of copying. */
export async function zipOf(contents: Contents, mtime: Date): Promise<Stored> {
  function start(onSize: (size: number) => void, isRead: boolean): Readable {
    const zip = new ZipFile();
    const output = zip.outputStream as Readable;
    let current: Readable | undefined;
    output.once('close', () => current?.destroy());
    zip.on('error', (error: Error) => output.destroy(error));
    for (const [path, { size, open }] of contents) {
      zip.addReadStreamLazy(path, { size, mtime, compress: false }, (give) => {
        if (isRead && !output.destroyed) give(null, (current = open().once('error', (error) => output.destroy(error))));
      });
    }
    zip.end(undefined, onSize as () => void);
    return output;
  }
  return {
    id: idOf(JSON.stringify([mtime, [...contents].map(([path, { id }]) => [path, id])])),
    size: await new Promise<number>((resolve) => start(resolve, false)),
    open: () => start(() => {}, true),
  };
}
