import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { CodeSender } from './auth/code-sender';
import type { Db } from './db/tables';
import type { MediaStore } from './media/store';

/** Nothing that is logged holds a token, an address of a page, or anyone's words. */
export type Log = (message: string, fields?: { level?: 'info' | 'warn' | 'error' } & Record<string, unknown>) => void;

export interface AppOptions {
  db: Db;
  media: MediaStore;
  /** Without one, nobody can sign in by email. */
  codeSender: CodeSender | undefined;
  clock(): number;
  log: Log;
  logsRequests?: boolean;
  tls?: { cert: string; key: string };
  /** Where converted audio is kept, and the program that converts it. Without it, nothing can be exported. */
  exporting?: { folder: string; ffmpeg: string };
  /** The built browser app. */
  webDir?: string;
  /** Where phones reach it, if not where its own browser does. */
  publicUrl?(): string | undefined;
  /** Take the caller's address from X-Forwarded-For. */
  behindProxy?: boolean;
}

export interface Context extends AppOptions {
  key: Buffer;
  verified: Map<string, { sid: string; exp: number }>;
}

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
