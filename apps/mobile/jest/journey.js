import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
// Not from the testing library's index, which would replace expo-linking.
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import '../src/background';
import { forgetCore } from '../src/platform/core';
import { resetPhone } from './expo-audio';
import { inView } from './expo-camera';
import { offerFile } from './expo-document-picker';
import { disk, Paths } from './expo-file-system';
import { startWith } from './expo-linking';
import { network } from './expo-network';
import { keychain } from './expo-secure-store';
import { databases } from './native-sqlite';

/** The real screens, database and sync code against the real server, with stand-ins for the native modules. */

configure({ asyncUtilTimeout: 20_000 });

let server;
export let dataDir, output;

beforeEach(async () => {
  dataDir = mkdtempSync(join(tmpdir(), 'obt-'));
  const env = { ...process.env, PORT: '0', OBT_DATA_DIR: dataDir };
  server = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts', 'serve'], {
    cwd: join(__dirname, '../../..'),
    env,
  });
  output = '';
  server.stdout.on('data', (chunk) => (output += chunk));
  while (!output.includes('/join/')) await once(server.stdout, 'data');
  takeNewPhone();
  resetPhone();
  network.set(true);
  Paths.availableDiskSpace = 1e10;
});

afterEach(async () => {
  server.kill();
  await once(server, 'exit');
  rmSync(dataDir, { recursive: true });
});

const STORES = [databases, keychain, disk.files];

/** Returns the function that goes back to the phone in use until now. Close the app first. */
export function takeNewPhone() {
  forgetCore();
  const kept = STORES.map((store) => [...store]);
  for (const store of STORES) store.clear();
  return () => {
    takeNewPhone();
    STORES.forEach((store, index) => kept[index].forEach(([key, value]) => store.set(key, value)));
  };
}

export function launch(url) {
  startWith(url);
  // Not `renderRouter`, whose fake timers would stop the database, the server's answers and the microphone.
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  render(<ExpoRoot context={getMockContext(join(__dirname, '../src/app'))} />);
  // The app changes by itself as its database and server answer, which no `act` can wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

export async function press(name, role = 'button') {
  const find = () => screen.getAllByRole(role, { name, disabled: false, busy: false }).at(-1);
  await waitFor(find);
  fireEvent.press(find());
}
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
export const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

export async function scan(link, name) {
  inView.code = link;
  await press('Scan an invite');
  await type('Your name', name);
}

/** An admin who is a translator too, on the Record tab of the one passage. */
export async function openRecordTab() {
  launch();
  await press('English', 'radio');
  await scan(/http\S+\/join\/\w+/.exec(output)[0], 'Test Admin');
  await type('Organization name', 'Test Organization');
  await press('Create organization');
  await press('Members');
  await press('Test Admin (you)');
  await press('Translator', 'checkbox');
  await screen.findByRole('checkbox', { name: 'Translator', checked: true });
  await press('Back');
  await press('Back');
  await press('New project');
  await type('Project name', 'Jonah');
  await type('Language name', 'Test language');
  await press('Create project');
  offerFile('reference,source text,terms,guide\nJonah 1:1-3,Go to Nineveh.,Nineveh=A large city,Who speaks?');
  await press('Choose files');
  await press('Import 1 passage');
  await press('Jonah 1:1-3, Next: Record');
  await sees('Who speaks?');
  await press('Record', 'tab');
}

export async function startRecording(name = 'Record') {
  await press(name);
  await sees(/^0:0[2-9]$/);
}

/** From Home, and back to it. */
export async function invite(role) {
  await press('Members');
  await press('Invite someone');
  await press(role, 'radio');
  await press('Create invite');
  await sees('Ready');
  const link = screen.getByText(/\/join\//).props.children;
  await goBackTwice();
  return link;
}

export async function goBackTwice() {
  for (let screens = 0; screens < 2; screens++) await press('Back');
}
