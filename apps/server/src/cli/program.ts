import { can, fields, joinLink } from '@obt/rules';
import { Command } from 'commander';
import { openData } from '../data-folder';
import type { Db } from '../db/tables';
import { UsageError } from '../errors';
import { createOrganizationLink, createSignInLink } from '../invites/links';
import { addDataCommands } from './data-commands';
import { addExportCommand } from './export';
import { addImportCommand } from './import';
import { addServeCommand } from './serve-command';
import { publicUrlOf, readSettings } from './settings';
import { listProjects, listTeams, theOne } from './teams';

export function createProgram(env: NodeJS.ProcessEnv, print: (line: string) => void, warn = print): Command {
  async function withData(work: (db: Db, link: (token: string) => string) => Promise<void>): Promise<void> {
    const settings = readSettings(env);
    const db = await openData(settings.OBT_DATA_DIR);
    await work(db, (token) => joinLink(publicUrlOf(settings), token)).finally(() => db.destroy());
  }

  const program = new Command('obt')
    .description('The server of the oral Bible translation app.')
    .addHelpText('after', '\nSettings come from the environment, such as PORT and OBT_DATA_DIR. See docs/server.md.');

  addServeCommand(program, env, print);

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

  addImportCommand(program, () => readSettings(env).OBT_DATA_DIR, print, warn);
  addExportCommand(program, () => readSettings(env), print);
  addDataCommands(program, () => readSettings(env).OBT_DATA_DIR, print);
  return program;
}
