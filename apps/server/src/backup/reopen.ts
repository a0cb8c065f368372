import { row, TEAM_SCOPE } from '@obt/rules';
import { changeScope } from '../db/counter';
import type { Library } from '../media/library';
import { verify } from '../media/verify';

/** Makes an older database fit to serve. It can't know which links were used since, so it shuts them all. */
export async function reopen(library: Library, onProgress?: (checked: number) => void) {
  await library.db.transaction().execute(async (trx) => {
    await trx.deleteFrom('links').execute();
    await trx.deleteFrom('codes').execute();
    for (const { id } of await trx.selectFrom('orgs').select('id').execute()) {
      await changeScope(trx, id, TEAM_SCOPE, (team) =>
        team.all('invite').flatMap((invite) => (invite.revoked ? [] : row('invite', { ...invite, revoked: true }))),
      );
    }
  });
  return verify(library, onProgress);
}
