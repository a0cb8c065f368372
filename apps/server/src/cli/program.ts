import { can, fields, joinLink } from '@obt/rules';
import { Command } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import type { Db } from '../db/tables';
import { UsageError } from '../errors';
import { createOrganizationLink, createSignInLink } from '../invites/links';
import { withStorage } from '../storage';
import { addDataCommands } from './data-commands';
import { addExportCommand } from './export';
import { addImportCommand } from './import';
import { addServeCommand } from './serve-command';
import { publicUrlOf, readSettings, settingFlags } from './settings';
import { listProjects, listTeams, theOne } from './teams';

export function createProgram(env: NodeJS.ProcessEnv, print: (line: string) => void, warn = print): Command {
  const program = new Command('obt')
    .description('The server of River Stones, an app for oral Bible translation.')
    .version(manifest.version)
    .configureHelp({ showGlobalOptions: true })
    .optionsGroup('Settings, for every command, by flag or environment variable:')
    .addHelpText('after', '\nTo begin, run "obt serve" and open the link that it prints.');
  const flags = settingFlags();
  for (const [, option] of flags) program.addOption(option);
  function settings() {
    const given = flags.map(([name, option]) => [
      name,
      program.getOptionValue(option.attributeName())?.toString() ?? env[name],
    ]);
    return readSettings(Object.fromEntries(given));
  }
  const withData = (work: (db: Db, link: (token: string) => string) => Promise<void>) =>
    withStorage(settings(), ({ db }) => work(db, (token) => joinLink(publicUrlOf(settings()), token)));

  addServeCommand(program, settings, print);

  const org = program.command('org').description('create and list organizations');
  org
    .command('create <name>')
    .description('print a link, good once within a week, that creates an organization and its first admin')
    .action((typed: string) =>
      withData(async (db, link) => {
        const name = fields.name.safeParse(typed).data;
        if (!name) throw new UsageError('The name must have from 1 to 100 characters.');
        print(link(await createOrganizationLink(db, Date.now(), name)));
      }),
    );
  org
    .command('list')
    .description("print each organization's id and name")
    .action(() =>
      withData(async (db) => {
        for (const { id, name } of await listTeams(db)) print(`${id}  ${JSON.stringify(name)}`);
      }),
    );

  program
    .command('admin-link [organization]')
    .description('print a sign-in link, good once within a day, for each admin of an organization (by id or name)')
    .action((wanted: string | undefined) =>
      withData(async (db, link) => {
        const found = theOne(await listTeams(db), wanted, 'organization');
        for (const admin of found.team.all('member').filter((member) => can(member, 'manage'))) {
          const { token } = await createSignInLink(db, Date.now(), found.id, admin.id);
          print(`${link(token)}  ${JSON.stringify(admin.displayName)}`);
        }
      }),
    );

  program
    .command('project')
    .description('list projects')
    .command('list')
    .description("print each project's id, name, language and organization")
    .action(() =>
      withData(async (db) => {
        for (const { id, name, team, languageId, orgName } of await listProjects(db)) {
          print(
            [id, ...[name, team.get('language', languageId)?.name, orgName].map((text) => JSON.stringify(text))].join(
              '  ',
            ),
          );
        }
      }),
    );

  addImportCommand(program, settings, print, warn);
  addExportCommand(program, settings, print);
  addDataCommands(program, settings, print);
  return program;
}
