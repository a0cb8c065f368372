import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { UsageError } from '../errors';

const schema = z
  .object({
    PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(8080),
    OBT_HOST: z.string().optional(),
    OBT_LAN: z.stringbool('must be true or false').default(false),
    OBT_DATA_DIR: z.string().default('data'),
    OBT_WEB_DIR: z.string().default(fileURLToPath(new URL('../../../mobile/dist', import.meta.url))),
    OBT_PUBLIC_URL: z
      .string()
      .regex(/^https?:\/\/[^\s/]+\/?$/, 'must look like https://translate.example.org, with no path')
      .transform((url) => url.replace(/\/$/, ''))
      .optional(),
    OBT_SMTP_URL: z
      .string()
      .regex(/^smtps?:\/\/\S+$/, 'must look like smtps://user:password@mail.example.org')
      .optional(),
    OBT_FFMPEG: z.string().default('ffmpeg'),
    OBT_MAIL_FROM: z.string().optional(),
    OBT_BEHIND_PROXY: z.stringbool('must be true or false').default(false),
  })
  .refine((env) => !env.OBT_SMTP_URL || env.OBT_MAIL_FROM, {
    path: ['OBT_MAIL_FROM'],
    error: 'is needed with OBT_SMTP_URL',
  })
  .transform((env) => ({ ...env, OBT_HOST: env.OBT_HOST ?? (env.OBT_LAN ? '0.0.0.0' : '127.0.0.1') }));

export type Settings = z.output<typeof schema>;

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const parsed = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')));
  if (parsed.success) return parsed.data;
  throw new UsageError(parsed.error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'));
}

export const publicUrlOf = (settings: Settings, port = settings.PORT) =>
  settings.OBT_PUBLIC_URL ?? `http://localhost:${port}`;

const LOOPBACK = ['localhost', '127.0.0.1', '::1', '[::1]'];

/** Only this machine can reach the server, and so whoever reads its log is whoever asked for a code. */
export const isPrivate = (settings: Settings) =>
  LOOPBACK.includes(settings.OBT_HOST) && LOOPBACK.includes(new URL(publicUrlOf(settings)).hostname);
