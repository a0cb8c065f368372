import { can, joinLink, LINK_TOKEN_LENGTH, ROLES, type Role } from '@obt/rules';
import { Option, type Command } from 'commander';
import pino from 'pino';
import type { Db } from '../db/tables';
import { UsageError } from '../errors';
import { createFirstStartLink } from '../invites/links';
import { hashOf, randomId } from '../secrets';
import { runAs } from '../sync/run-as';
import { keepShowingCode } from './lan';
import { serve } from './serve';
import type { Settings } from './settings';
import { listTeams, theOne } from './teams';

const INVITE = { validDays: 1, maxUses: 30 };

/** In the name of the first admin, who can revoke it in Members. */
async function createInvite(db: Db, role: Role): Promise<string> {
  const { id: orgId, team } = theOne(await listTeams(db), undefined, 'organization');
  const admin = team.all('member').find((member) => can(member, 'manage'));
  const token = randomId(LINK_TOKEN_LENGTH);
  const args = { inviteId: randomId(), tokenHash: hashOf(token), role, ...INVITE };
  await runAs(db, orgId, admin?.id ?? '', [{ command: 'createInvite', args }], () => {});
  return token;
}

export function addServeCommand(program: Command, settingsNow: () => Settings, print: (line: string) => void): void {
  program
    .command('serve')
    .description('serve the app and its API')
    .addOption(new Option('--invite <role>', 'with --lan, make the QR code an invite, good for a day').choices(ROLES))
    .action(async ({ invite }: { invite?: Role }) => {
      const settings = settingsNow();
      if (invite && !settings.OBT_LAN) throw new UsageError('--invite needs --lan.');
      const logger = pino(
        { timestamp: pino.stdTimeFunctions.isoTime, formatters: { level: (level) => ({ level }) } },
        { write: (line) => print(line.trimEnd()) },
      );
      const { db, url, publicUrl, close } = await serve(settings, (message, { level = 'info', ...fields } = {}) =>
        logger[level](fields, message),
      );
      for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void close());
      print(`Serving on ${url}`);
      const first = await createFirstStartLink(db);
      if (first) print(`Open this link to create your organization. It works once:\n\n  ${joinLink(url, first)}\n`);
      if (!settings.OBT_LAN) return;

      const token =
        first ??
        (invite &&
          (await createInvite(db, invite).catch((error: unknown) => close().then(() => Promise.reject(error)))));
      const caption = first
        ? 'Or scan this in the phone app.'
        : token
          ? `Scan this in the phone app to join as ${invite}, or to find this server again.`
          : 'Phones that have joined scan this, in Sync details, to find this server. For new ones, add --invite ROLE.';
      await keepShowingCode(
        publicUrl,
        (address) => ({ link: token ? joinLink(address, token) : address, caption }),
        print,
      );
    });
}
