import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { joinLink } from '@obt/rules';
import { createOrganizationLink, createSignInLink, readSettings, serve, UsageError } from '@obt/server';
import { fillDemo } from './fill';

// A folder and a port of its own, so that it never meets real work, on the server or in the browser.
const dataDir = mkdtempSync(join(tmpdir(), 'obt-demo-'));
process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

try {
  const { db, url } = await serve(readSettings({ PORT: '8090', ...process.env, OBT_DATA_DIR: dataDir }), console.log);
  const members = await fillDemo(url, await createOrganizationLink(db, Date.now(), 'Demo'));
  console.log(`The demo is on ${url}. Its voices are synthetic, and it is thrown away when you stop it.\n`);
  for (const [role, { seat }] of Object.entries(members)) {
    const { token } = await createSignInLink(db, Date.now(), seat.orgId, seat.memberId);
    console.log(`  ${role.padEnd(12)} ${joinLink(url, token)}`);
  }
  console.log('\nEach link works once. Open them one after another in one tab, then change person in Settings.');
} catch (error) {
  if (!(error instanceof UsageError)) throw error;
  console.error(error.message);
  process.exit(1);
}
