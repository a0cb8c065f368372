import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  HeadObjectCommand,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
  S3ServiceException,
} from '@aws-sdk/client-s3';
import { Refusal, UsageError } from '../errors';
import { sha256Of, type MediaStore } from './store';

export interface Bucket {
  name: string;
  endpoint?: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const isAbsent = (error: unknown) => error instanceof S3ServiceException && error.$metadata.httpStatusCode === 404;

/** An upload under way is an object for each piece, named by where it starts, so any process can go on with it. */
export async function s3MediaStore({ name: Bucket, endpoint, region, ...credentials }: Bucket): Promise<MediaStore> {
  // The version is pinned to one that supports Node 20, so its warning about later ones is only noise in the log.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  const client = new S3Client({
    endpoint,
    region,
    credentials,
    forcePathStyle: endpoint !== undefined,
    // Not every store knows the newer checksums, and each file has its SHA-256 anyway.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
  await client.send(new HeadBucketCommand({ Bucket })).catch((error: Error) => {
    const status = error instanceof S3ServiceException && error.$metadata.httpStatusCode;
    throw new UsageError(
      `S3_BUCKET: Can't open ${Bucket}: ${{ 403: 'the keys are refused', 404: 'there is no such bucket' }[Number(status)] ?? error.message}`,
    );
  });
  const put = (Key: string, Body: Uint8Array) => client.send(new PutObjectCommand({ Bucket, Key, Body }));
  const remove = (Key: string) => client.send(new DeleteObjectCommand({ Bucket, Key }));
  const stagingOf = (key: string) => `staging/${key.replaceAll('/', '.')}.`;

  function read(Key: string, range?: { start: number; end: number }): Readable {
    async function* body() {
      const Range = range && `bytes=${range.start}-${range.end}`;
      yield* (await client.send(new GetObjectCommand({ Bucket, Key, Range }))).Body as Readable;
    }
    return Readable.from(body(), { objectMode: false });
  }

  async function piecesOf(key: string) {
    const Prefix = stagingOf(key);
    const pieces: { name: string; start: number; end: number }[] = [];
    for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
      for (const { Key: name = '', Size = 0 } of Contents) {
        const start = parseInt(name.slice(Prefix.length));
        pieces.push({ name, start, end: start + Size });
      }
    }
    return pieces.sort((a, b) => a.start - b.start);
  }
  const reachOf = (pieces: { start: number; end: number }[]) =>
    pieces.reduce((reached, { start, end }) => (start <= reached ? Math.max(reached, end) : reached), 0);

  async function discardStaged(key: string): Promise<void> {
    for (const { name } of await piecesOf(key)) await remove(name);
  }

  return {
    isStored: (Key) =>
      client.send(new HeadObjectCommand({ Bucket, Key })).then(
        () => true,
        (error: unknown) => (isAbsent(error) ? false : Promise.reject(error)),
      ),
    stagedBytes: async (key) => reachOf(await piecesOf(key)),
    stage: async (key, offset, piece) => void (await put(`${stagingOf(key)}${offset}-${piece.length}`, piece)),
    discardStaged,
    async store(key, sha256) {
      const pieces = await piecesOf(key);
      const file = Buffer.alloc(reachOf(pieces));
      for (const { name, start } of pieces.filter(({ end }) => end <= file.length)) {
        // If it has gone, another process has just finished this upload.
        (
          await buffer(read(name)).catch((error: unknown) =>
            Promise.reject(isAbsent(error) ? new Refusal('busy') : error),
          )
        ).copy(file, start);
      }
      const isSound = (await sha256Of(Readable.from([file]))) === sha256;
      if (isSound) await put(key, file);
      await discardStaged(key);
      return isSound;
    },
    read,
    async setAside(key) {
      await put(`damaged/${key}`, await buffer(read(key)));
      await remove(key);
    },
    async remove(key) {
      await discardStaged(key);
      await remove(key);
    },
  };
}
