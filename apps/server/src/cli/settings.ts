import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { isLoopback } from '@obt/rules';
import { Option } from 'commander';
import { z } from 'zod';
import { UsageError } from '../errors';

const text = z.string().optional();
const yesOrNo = z.stringbool('must be true or false').default(false);
const shaped = (pattern: RegExp, example: string) => z.string().regex(pattern, `must look like ${example}`).optional();
const contentsOfFile = text.transform((path, context) => {
  try {
    return path && readFileSync(path, 'utf8');
  } catch (error) {
    return (context.addIssue((error as Error).message), z.NEVER);
  }
});

const SETTINGS = {
  PORT: z.coerce
    .number('must be a number')
    .int()
    .min(0)
    .max(65_535)
    .default(8080)
    .describe('the port to listen on (8080)'),
  OBT_HOST: text.describe('the address to listen on (127.0.0.1)'),
  OBT_LAN: yesOrNo.describe('serve the phones on a hotspot or local network, and show them a QR code'),
  OBT_DATA_DIR: z.string().default('data').describe('the folder for the database and audio (./data)'),
  OBT_PUBLIC_URL: shaped(/^https?:\/\/[^\s/]+\/?$/, 'https://translate.example.org, with no path')
    .transform((url) => url?.replace(/\/$/, ''))
    .describe('the address that people reach the server by'),
  OBT_TLS_CERT: contentsOfFile.describe('a PEM certificate, to serve HTTPS'),
  OBT_TLS_KEY: contentsOfFile.describe('its private key'),
  OBT_BEHIND_PROXY: yesOrNo.describe("take the caller's address from one proxy's X-Forwarded-For"),
  OBT_SMTP_URL: shaped(/^smtps?:\/\/\S+$/, 'smtps://user:password@mail.example.org').describe(
    'the relay for sign-in codes',
  ),
  OBT_MAIL_FROM: text.describe('their sender'),
  OBT_LOG_REQUESTS: yesOrNo.describe('log every request, and not only failures'),
  OBT_FFMPEG: z.string().default('ffmpeg').describe('the program that makes MP3 files'),
  OBT_WEB_DIR: z
    .string()
    .default(fileURLToPath(new URL('../../../mobile/dist', import.meta.url)))
    .describe('the built browser app'),
  DATABASE_URL: shaped(/^postgres(ql)?:\/\/\S+$/, 'postgres://user:password@host/database').describe(
    'PostgreSQL, in place of SQLite',
  ),
  S3_BUCKET: text.describe('a bucket for the audio, in place of the data folder'),
  S3_ENDPOINT: shaped(/^https?:\/\/\S+$/, 'https://s3.example.org').describe("its store, if not Amazon's"),
  S3_REGION: z.string().default('us-east-1').describe('its region (us-east-1)'),
  S3_ACCESS_KEY_ID: text.describe("its key's id"),
  S3_SECRET_ACCESS_KEY: text.describe("its key's secret"),
};
type Name = keyof typeof SETTINGS;

const NEEDED_WITH: [needed: Name, given: Name][] = [
  ['OBT_MAIL_FROM', 'OBT_SMTP_URL'],
  ['OBT_TLS_KEY', 'OBT_TLS_CERT'],
  ['OBT_TLS_CERT', 'OBT_TLS_KEY'],
  ['S3_ACCESS_KEY_ID', 'S3_BUCKET'],
  ['S3_SECRET_ACCESS_KEY', 'S3_BUCKET'],
  ['S3_BUCKET', 'S3_ENDPOINT'],
];

const schema = z
  .object(SETTINGS)
  .superRefine((env, context) => {
    for (const [needed, given] of NEEDED_WITH)
      if (env[given] && !env[needed])
        context.addIssue({ code: 'custom', path: [needed], message: `is needed with ${given}` });
    // The address that --lan finds is plain HTTP, and no certificate would name it.
    if (env.OBT_LAN && env.OBT_TLS_CERT && !env.OBT_PUBLIC_URL)
      context.addIssue({
        code: 'custom',
        path: ['OBT_PUBLIC_URL'],
        message: 'is needed with OBT_LAN and OBT_TLS_CERT',
      });
  })
  .transform((env) => ({ ...env, OBT_HOST: env.OBT_HOST ?? (env.OBT_LAN ? '0.0.0.0' : '127.0.0.1') }));

export type Settings = z.output<typeof schema>;

const flagOf = (name: string) => `--${name.replace(/^OBT_/, '').toLowerCase().replaceAll('_', '-')}`;
const SWITCHES: Name[] = ['OBT_LAN', 'OBT_BEHIND_PROXY', 'OBT_LOG_REQUESTS'];

/** Each setting's flag, by its environment variable. */
export const settingFlags = () =>
  Object.entries(SETTINGS).map(([name, { description }]) => {
    const flag = flagOf(name) + (SWITCHES.includes(name as Name) ? '' : ' <value>');
    return [name, new Option(flag, `${name}: ${description}`)] as const;
  });

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const parsed = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')));
  if (parsed.success) return parsed.data;
  throw new UsageError(
    parsed.error.issues.map(({ path, message }) => `${flagOf(path.join())} or ${path.join()}: ${message}`).join('\n'),
  );
}

export const publicUrlOf = (settings: Settings, port = settings.PORT) =>
  settings.OBT_PUBLIC_URL ?? `${settings.OBT_TLS_CERT ? 'https' : 'http'}://localhost:${port}`;

/** Only this machine can reach the server, and so whoever reads its log is whoever asked for a code. */
export const isPrivate = (settings: Settings) =>
  ['localhost', '127.0.0.1', '::1'].includes(settings.OBT_HOST) &&
  isLoopback(publicUrlOf(settings)) &&
  !settings.OBT_BEHIND_PROXY;
