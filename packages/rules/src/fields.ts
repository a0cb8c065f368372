import { z } from 'zod';

/** Each input's rule, declared once for the forms, the phone and the server. */

export const ID_LENGTH = 16;
export const LINK_TOKEN_LENGTH = 21;

/** Ids become file names, so they hold nothing that a path could read. */
export const id = z.string().regex(/^[A-Za-z0-9_-]{8,40}$/);
export const linkToken = z.string().regex(/^[A-Za-z0-9_-]{21}$/);
export const sha256 = z.string().regex(/^[0-9a-f]{64}$/);
export const publicKey = sha256;
export const signature = z.string().regex(/^[0-9a-f]{128}$/);
export const timeMs = z.int().min(0).max(8e15);

export const text = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .refine((value) => !value.includes('\0'));

export const name = text(100).trim().min(1);
export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const signInCode = z
  .string()
  .trim()
  .regex(/^\d{6}$/);
export const languageCode = text(35).trim();
export const noteText = text(10_000).trim();

export const reference = text(200).trim().min(1);
export const title = text(300).trim();
export const longText = text(100_000);
/** The notes on one long chapter run to 150,000. */
export const guide = text(400_000);
export const credits = text(20_000);
export const gloss = text(30_000);
export const MAX_TERMS = 200;
const term = text(200).min(1);
export const keyTerms = z
  .array(z.object({ term, gloss, headword: term.optional(), glossId: id.optional() }))
  .max(MAX_TERMS);

export const questionText = text(2_000).trim().min(1);
export const questions = (most: number) =>
  z
    .array(
      z.object({
        id,
        text: questionText,
        type: z.enum(['yesno', 'text']),
        expected: text(2_000).optional(),
        verse: z
          .string()
          .regex(/^\d{1,3}:\d{1,3}$/)
          .optional(),
      }),
    )
    .max(most);
export const passageQuestions = questions(200);

export const participants = z.int().min(1).max(10_000);
export const calendarDate = z.iso.date();

export const range = z.object({ fromMs: timeMs, toMs: timeMs });
const count = z.int().min(0).max(1_000);
export const about = z
  .object({
    pin: z.object({ takeId: id, atMs: timeMs }),
    questionId: id,
    listener: count,
    transcriptOf: count,
    replyTo: id,
  })
  .partial();
