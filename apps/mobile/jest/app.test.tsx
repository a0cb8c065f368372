import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import '../src/background';
import swahili from '../src/i18n/catalogs/sw.json';
import { phone, resetPhone } from './expo-audio';
import { wake } from './expo-background-task';
import { inView } from './expo-camera';
import { offerFile } from './expo-document-picker';
import { disk, Paths } from './expo-file-system';
import { felt } from './expo-haptics';
import { network } from './expo-network';
import { keychain } from './expo-secure-store';
import { spoken } from './expo-speech';
import { databases } from './native-sqlite';

/** The real screens, database and sync code against the real server, with stand-ins for the native modules. */

configure({ asyncUtilTimeout: 20_000 });

let server, dataDir, output;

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
  for (const store of [databases, keychain, disk.files]) store.clear();
  resetPhone();
  network.set(true);
  Paths.availableDiskSpace = 1e10;
});

afterEach(async () => {
  server.kill();
  await once(server, 'exit');
  rmSync(dataDir, { recursive: true });
});

function launch() {
  // Not `renderRouter`, whose fake timers would stop the database, the server's answers and the microphone.
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  render(<ExpoRoot context={getMockContext(join(__dirname, '../src/app'))} location="/" />);
  // The app changes by itself as its database and server answer, which no `act` can wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

async function press(name, role = 'button') {
  const find = () => screen.getAllByRole(role, { name, disabled: false, busy: false }).at(-1);
  await waitFor(find);
  fireEvent.press(find());
}
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

async function scan(link, name) {
  inView.code = link;
  await press('Scan an invite');
  await type('Your name', name);
}

/** An admin who is a translator too, on the Record tab of the one passage. */
async function openRecordTab() {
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

async function startRecording(name = 'Record') {
  await press(name);
  await sees(/^0:0[2-9]$/);
}

test('a take is recorded offline, submitted, and returned by voice by a second person on the phone', async () => {
  await openRecordTab();
  network.set(false);
  await startRecording();
  await press('Stop');
  await press('Play Take 1');
  expect(felt).toHaveLength(2);
  await waitFor(() => expect(phone.players[0].currentTime).toBeGreaterThan(0));
  await press('Keep');
  await sees('Kept');
  await press('Submit for review');
  await sees('Next: Peer review');
  await sees(/^pending/);
  network.set(true);
  await sees('synced');
  expect(readdirSync(dataDir, { recursive: true }).filter((path) => path.endsWith('.m4a'))).toHaveLength(1);

  for (let screens = 0; screens < 2; screens++) await press('Back');
  await press('Members');
  await press('Invite someone');
  await press('Reviewer', 'radio');
  await press('Create invite');
  await sees('Ready');
  const link = screen.getByText(/\/join\//).props.children;
  for (let screens = 0; screens < 2; screens++) await press('Back');
  await press('Settings');
  await press('Switch person');
  await press('Add a person');
  await scan(link, 'Test Reviewer');
  await press('Join');

  await press('Peer review: Jonah 1:1-3');
  for (const next of ['Question 2 of 3', 'Question 3 of 3', 'Your response']) {
    await press('Yes', 'radio');
    await waitFor(() => {
      if (!screen.queryByText(next)) fireEvent.press(screen.getByRole('button', { name: 'Next' }));
      screen.getByText(next);
    });
  }
  await startRecording('Record a voice note');
  await press('Stop');
  await screen.findByRole('button', { name: 'Play voice note' });
  await press('Return with notes');
  await sees('Returned');
  await screen.findByRole('button', { name: 'Play voice note by Test Reviewer' });
  await sees('synced');
});

test("with the microphone denied, Record explains it and opens the phone's settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.permission = 'denied';
  await openRecordTab();
  await sees(/The app needs the microphone to record your voice/);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  await sees('synced');
});

test('low storage warns, and a phone call stops the recording with what was said', async () => {
  Paths.availableDiskSpace = 199_000_000;
  await openRecordTab();
  await sees('This phone is nearly full');
  await startRecording();
  phone.isOnCall = true;
  await sees('Recording was interrupted');
  await sees('Take 1');
  await sees('Sent');
});

test('with the app closed, the background task sends what waits, but on mobile data no draft if told not to', async () => {
  const takesOnServer = () => readdirSync(dataDir, { recursive: true }).filter((path) => path.endsWith('.m4a'));
  await openRecordTab();
  await sees('synced');
  network.set(false);
  await startRecording();
  await press('Stop');
  await press(/^Sync: pending/);
  await sees(/^1 recording, 0.1 MB/);
  await press('Other audio on Wi-Fi only', 'switch');
  await screen.findByRole('switch', { checked: true, busy: false });
  screen.unmount();

  Object.assign(network, { isUp: true, type: 'CELLULAR' });
  expect(await wake()).toEqual([1]);
  expect(takesOnServer()).toHaveLength(0);
  network.type = 'WIFI';
  await wake();
  expect(takesOnServer()).toHaveLength(1);
});

test('Sign in takes a typed server address, an email address and its code', async () => {
  launch();
  await press('English', 'radio');
  await type('Server address', /http\S+/.exec(output)[0]);
  await type('Email address', 'test@example.org');
  await press('Send me a code');
  await waitFor(() => expect(output).toMatch(/: \d{6}/));
  await type('Code', /: (\d{6})/.exec(output)[1]);
  await press('Sign in');
  await sees('You are not in an organization yet');
});

test('the language comes first, and help is read by a voice that needs no network', async () => {
  launch();
  await press('Kiswahili', 'radio');
  await sees(swahili.account.sendCode);
  await press(swahili.help.button);
  await waitFor(() => expect(spoken).toEqual([{ text: swahili.prompt.start, voice: 'sw-ke-x-local' }]));
});
