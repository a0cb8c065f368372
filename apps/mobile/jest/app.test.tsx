import { readdirSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import swahili from '../src/i18n/catalogs/sw.json';
import { phone } from './expo-audio';
import { wake } from './expo-background-task';
import { Paths } from './expo-file-system';
import { felt } from './expo-haptics';
import { network } from './expo-network';
import { spoken } from './expo-speech';
import {
  dataDir,
  goBackTwice,
  invite,
  launch,
  openRecordTab,
  output,
  press,
  scan,
  sees,
  startRecording,
  type,
} from './journey';
import { opened } from './native-sqlite';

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

  await goBackTwice();
  const link = await invite('Reviewer');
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

test('when Android remakes the screens in mid-take, the take is saved once, on the one connection', async () => {
  await openRecordTab();
  await startRecording();
  const connections = opened.length;
  screen.unmount();
  launch();
  await press(/Jonah 1:1-3/);
  await press('Record', 'tab');
  await sees('Take 1');
  await sees('synced');
  expect(screen.queryByText('Take 2')).toBeNull();
  expect(opened.length).toBe(connections);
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

test('the language comes first, and help is read aloud in it', async () => {
  launch();
  await press('Kiswahili', 'radio');
  await sees(swahili.account.sendCode);
  await press(swahili.help.button);
  await waitFor(() => expect(spoken).toMatchObject([{ text: swahili.prompt.start }]));
});
