import { can, fields, joinLink, type Scope } from '@obt/rules';
import { Command } from 'commander';
import { openData } from '../data-folder';
import { loadTeam } from '../db/counter';
import type { Db } from '../db/tables';
import { UsageError } from '../errors';
import { createFirstStartLink, createOrganizationLink, createSignInLink } from '../invites/links';
import { addDataCommands } from './data-commands';
import { serve } from './serve';
import { publicUrlOf, readSettings } from './settings';

async function listTeams(db: Db) {
  const teams: { id: string; name: string; team: Scope }[] = [];
  for (const { id } of await db.selectFrom('orgs').select('id').execute()) {
    const team = await loadTeam(db, id);
    teams.push({ id, name: team.get('organization', id)?.name ?? '', team });
  }
  return teams;
}

export function createProgram(env: NodeJS.ProcessEnv, print: (line: string) => void): Command {
  async function withData(work: (db: Db, link: (token: string) => string) => Promise<void>): Promise<void> {
    const settings = readSettings(env);
    const db = await openData(settings.OBT_DATA_DIR);
    await work(db, (token) => joinLink(publicUrlOf(settings), token)).finally(() => db.destroy());
  }

  const program = new Command('obt')
    .description('The server of the oral Bible translation app.')
    .addHelpText('after', '\nSettings come from the environment, such as PORT and OBT_DATA_DIR. See docs/server.md.');

  program
    .command('serve')
    .description('serve the app and its API')
    .action(async () => {
      const { db, url, close } = await serve(readSettings(env), print);
      for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void close());
      print(`Serving on ${url}`);
      const token = await createFirstStartLink(db);
      if (token) print(`Open this link to create your organization. It works once:\n\n  ${joinLink(url, token)}\n`);
    });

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
        const [found, ...others] = (await listTeams(db)).filter(
          ({ id, name }) => !wanted || wanted === id || wanted === name,
        );
        if (!found) throw new UsageError('There is no such organization. "obt org list" shows them.');
        if (others.length > 0)
          throw new UsageError('More than one organization fits. Give its id, from "obt org list".');
        for (const admin of found.team.all('member').filter((member) => can(member, 'manage'))) {
          const { token } = await createSignInLink(db, Date.now(), found.id, admin.id);
          print(`${link(token)}  ${JSON.stringify(admin.displayName)}`);
        }
      }),
    );

  addDataCommands(program, () => readSettings(env).OBT_DATA_DIR, print);
  return program;
}
