import { fields, opSchema, type Table } from '@obt/rules';
import { z } from 'zod';

/** A carry file's inside is parts. Each is a label, the gzipped contents, and a frame for each recording that those list. */

const { id, publicKey, signature } = fields;

export const phoneKeySchema = z.object({
  id: z.string(),
  memberId: id,
  deviceId: id,
  signKey: publicKey,
  boxKey: publicKey,
  seal: signature,
});

/** `signature` is the sender's, of the contents. */
export const labelSchema = z.object({ orgId: id, sender: phoneKeySchema, signature });

/** Invites, email addresses and whatever else only admins see never travel. */
export const CARRIED_TABLES = [
  'organization',
  'member',
  'phoneKey',
  'language',
  'project',
  'passage',
  'text',
  'gloss',
  'take',
  'submission',
  'marking',
  'check',
  'response',
] as const satisfies Table[];
export const UNCARRIED_COMMANDS = ['createInvite', 'revokeInvite'];

export const contentsSchema = z.object({
  /** Scope, table, id, the server's version, and the data as JSON. */
  rows: z.array(z.tuple([z.string(), z.enum(CARRIED_TABLES), z.string(), z.int().min(1), z.string().nullable()])),
  /** In the order that the sender's phone runs them. */
  ops: z.array(z.tuple([opSchema, signature])),
  /** The ops that these rows already show. */
  delivered: z.array(id),
  audio: z.array(z.object({ scope: id, takeId: id, size: z.int().min(0) })),
  partsLeft: z.int().min(0),
});
export type Contents = z.infer<typeof contentsSchema>;
