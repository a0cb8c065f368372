import { joinLink, ROLES } from '@obt/rules';
import { Option, type Command } from 'commander';
import pino from 'pino';
import { UsageError } from '../errors';
import { createFirstStartLink } from '../invites/links';
import { keepShowingCode } from './lan';
import { offerer, type InviteOptions } from './offer';
import { serve } from './serve';
import type { Settings } from './settings';

export function addServeCommand(program: Command, settingsNow: () => Settings, print: (line: string) => void): void {
  program
    .command('serve')
    .description('serve the app and its API')
    .addOption(new Option('--invite <role>', 'with --lan, make the QR code an invite, good for a day').choices(ROLES))
    .option('--org <organization>', "the invite's organization, by id or name, if there are several")
    .action(async (options: InviteOptions) => {
      const settings = settingsNow();
      if (options.invite && !settings.OBT_LAN) throw new UsageError('--invite needs --lan.');
      if (options.org && !options.invite) throw new UsageError('--org needs --invite.');
      const logger = pino(
        { timestamp: pino.stdTimeFunctions.isoTime, formatters: { level: (level) => ({ level }) } },
        { write: (line) => print(line.trimEnd()) },
      );
      const { db, url, publicUrl, close } = await serve(settings, (message, { level = 'info', ...fields } = {}) =>
        logger[level](fields, message),
      );
      let stopShowing = () => {};
      for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => (stopShowing(), void close()));
      print(`Serving on ${url}`);
      const first = await createFirstStartLink(db);
      if (first) print(`Open this link to create your organization. It works once:\n\n  ${joinLink(url, first)}\n`);
      if (!settings.OBT_LAN) return;
      stopShowing = await keepShowingCode(publicUrl, offerer(db, first, options), print).catch((error: unknown) =>
        close().then(() => Promise.reject(error)),
      );
    });
}
