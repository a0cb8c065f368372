import { z } from 'zod';
import { id } from './fields';

export const EXPORT_FORMATS = [
  'chapters',
  'passages',
  'm4a',
  'burrito',
  'app-builder',
  'record',
  'record-csv',
] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** A project, or one book or passage of it. */
export const exportBody = z.object({
  projectId: id,
  book: z.string().max(3).nullable().optional(),
  passageId: id.optional(),
  format: z.enum(EXPORT_FORMATS),
  /** Also the kept takes of passages that are not approved. */
  drafts: z.boolean().default(false),
});
export type ExportRequest = z.output<typeof exportBody>;

const missing = z.object({
  reference: z.string(),
  why: z.enum(['notRecorded', 'notApproved', 'audioElsewhere', 'unreadable', 'noBook', 'inOtherChapter']),
});
export type Missing = z.infer<typeof missing>;

/** `file` comes once everything is converted. */
export const exportReply = z.object({
  done: z.number(),
  total: z.number(),
  file: z.object({ name: z.string(), bytes: z.number(), path: z.string(), missing: z.array(missing) }).optional(),
});
export type ExportReply = z.infer<typeof exportReply>;

const LONGEST_NAME = 60;

/** A name that every system allows for a file or folder, FAT32 included. */
export const safeName = (name: string) =>
  [...name.replace(/(\d):(?=\d)/g, '$1_').replace(/[^\p{L}\p{M}\p{N} _-]+/gu, '-')]
    .slice(0, LONGEST_NAME)
    .join('')
    .trim();
