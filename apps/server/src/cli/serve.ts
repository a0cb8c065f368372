import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createSecureContext } from 'node:tls';
import { createApp } from '../app';
import { logCodeSender, smtpCodeSender } from '../auth/code-sender';
import type { Log } from '../context';
import { UsageError } from '../errors';
import { keepRunningJobs } from '../jobs/run';
import { convertedIn, openStorage } from '../storage';
import { lanUrl } from './lan';
import { isPrivate, publicUrlOf, type Settings } from './settings';

function codeSenderFor(settings: Settings, log: Log) {
  const { OBT_SMTP_URL, OBT_MAIL_FROM } = settings;
  if (OBT_SMTP_URL && OBT_MAIL_FROM) return smtpCodeSender(OBT_SMTP_URL, OBT_MAIL_FROM);
  if (isPrivate(settings)) return logCodeSender(log);
  log('OBT_SMTP_URL is not set, so nobody can sign in by email. Invites and QR codes still work.');
}

function certificateIn({ OBT_TLS_CERT: cert, OBT_TLS_KEY: key }: Settings) {
  if (!cert || !key) return undefined;
  try {
    createSecureContext({ cert, key });
    return { cert, key };
  } catch (error) {
    throw new UsageError(`OBT_TLS_CERT and OBT_TLS_KEY are not a certificate and its key: ${(error as Error).message}`);
  }
}

export async function serve(settings: Settings, log: Log, clock = Date.now) {
  const { PORT, OBT_HOST, OBT_DATA_DIR, OBT_WEB_DIR } = settings;
  const tls = certificateIn(settings);
  const { db, media } = await openStorage(settings);
  const hasWebApp = existsSync(join(OBT_WEB_DIR, 'index.html'));
  if (!hasWebApp) log(`There is no browser app in ${OBT_WEB_DIR}, so only the API is served. "npm start" builds it.`);
  let port = PORT;
  const publicUrl = () => settings.OBT_PUBLIC_URL ?? (settings.OBT_LAN ? lanUrl(port) : undefined);
  const app = await createApp({
    db,
    media,
    codeSender: codeSenderFor(settings, log),
    clock,
    log,
    exporting: { folder: convertedIn(OBT_DATA_DIR), ffmpeg: settings.OBT_FFMPEG },
    webDir: hasWebApp ? OBT_WEB_DIR : undefined,
    publicUrl,
    tls,
    logsRequests: settings.OBT_LOG_REQUESTS,
    behindProxy: settings.OBT_BEHIND_PROXY,
  });
  const stopJobs = keepRunningJobs({ db, media, clock, log });
  app.addHook('onClose', () => stopJobs().then(() => db.destroy()));

  await app.listen({ port: PORT, host: OBT_HOST }).catch(async (error: NodeJS.ErrnoException) => {
    await app.close();
    const cause = error.code === 'EADDRINUSE' ? 'another program is using it. Set PORT to a free one' : error.message;
    throw new UsageError(`Can't listen on ${OBT_HOST} port ${PORT}: ${cause}.`);
  });
  ({ port } = app.server.address() as AddressInfo);
  return { db, port, publicUrl, url: publicUrlOf(settings, port), close: () => app.close() };
}
