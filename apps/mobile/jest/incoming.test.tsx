import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { account } from '../src/i18n/en/account';
import { carry } from '../src/i18n/en/carry';
import { common } from '../src/i18n/en/common';
import { incoming } from '../src/platform/incoming';
import { setAppState } from './app-state';
import { offerFile } from './expo-document-picker';
import { disk } from './expo-file-system';
import { openWhileRunning } from './expo-linking';
import { network } from './expo-network';
import { shared } from './expo-sharing';
import {
  goBackTwice,
  invite,
  launch,
  openRecordTab,
  output,
  press,
  sees,
  startRecording,
  takeNewPhone,
  type,
} from './journey';

const isAndroid = Platform.OS === 'android';
const FILE_URL = isAndroid
  ? 'content://org.example.chat/item/primary%3AWork'
  : 'file:///private/documents/Inbox/Jonah%201.stones';

const takesOnPhone = () => [...disk.files].filter(([uri]) => uri.endsWith('.m4a'));
const copiesLeft = () => [...disk.files.keys()].filter((uri) => /^file:.*(cache|Inbox)\//.test(uri));

test('with no network, a take goes by file to a teammate, who taps it in another app or picks it', async () => {
  await openRecordTab();
  await goBackTwice();
  const link = await invite('Translator');
  screen.unmount();
  const takeSendersPhone = takeNewPhone();

  launch(link);
  await type('Your name', 'Test Teammate');
  await press('Join');
  await sees('Jonah');
  await sees('synced');
  screen.unmount();
  const takeTeammatesPhone = takeNewPhone();

  takeSendersPhone();
  launch('obt://carry');
  await sees(/Only (one phone|these 2 phones)/);
  await sees('synced');
  network.set(false);
  await press('Back');
  await press(/Jonah 1:1-3/);
  await press('Record', 'tab');
  await startRecording();
  await press('Stop');
  await press('Keep');
  await press('Submit for review');
  await sees('Next: Peer review');
  await press(/^Sync: pending/);
  await press(carry.send);
  await sees(carry.size);
  await press(carry.send);
  await waitFor(() =>
    expect(shared).toEqual([{ uri: expect.stringMatching(/\.stones$/), mimeType: 'application/octet-stream' }]),
  );
  const file = disk.files.get(shared[0].uri);
  const takes = takesOnPhone();
  expect(takes).toHaveLength(1);
  screen.unmount();

  takeTeammatesPhone();
  disk.files.set(FILE_URL, file);
  launch(FILE_URL);
  await sees('From Test Admin');
  await sees(carry.changes);
  expect(takesOnPhone()).toEqual(takes);
  expect([copiesLeft(), disk.files.has(FILE_URL)]).toEqual([[], isAndroid]);
  await press(common.goHome);

  const againUrl = isAndroid ? 'content://pipe/1' : FILE_URL;
  disk.files.set(againUrl, file);
  openWhileRunning(againUrl);
  await sees(carry.nothingNew);
  await press('Close');

  offerFile(file.map((byte, index) => (index === 400 ? ~byte : byte)));
  await press(carry.open);
  await sees(carry.refused.damaged);
  expect(copiesLeft()).toEqual([]);
});

test('a file waits for the PIN, one of another kind is refused and left alone, and one that has gone says so', async () => {
  await openRecordTab();
  await sees('synced');
  openWhileRunning('obt://settings');
  await press(account.setPin);
  await type(account.pin, '1234');
  await sees(account.repeatPin);
  await type(account.pin, '1234');
  await press(account.lock, 'switch');
  await screen.findByRole('switch', { name: account.lock, checked: true, busy: false });
  setAppState('background');
  await sees(account.locked);

  const original = 'file:///documents/notes.bin';
  disk.files.set(original, new Uint8Array(100));
  setAppState('active');
  openWhileRunning(original);
  await screen.findByText(carry.size, { includeHiddenElements: true });
  expect(incoming.waiting.get()).toBe(original);
  await type(account.pin, '1234');
  await sees(carry.refused.notCarry);
  expect(disk.files.has(original)).toBe(true);
  await press('Close');
  openWhileRunning(FILE_URL);
  await sees(carry.refused.damaged);
});

test("a link in the app's own scheme names its server", async () => {
  const [, server, token] = /(http\S+)\/join\/(\w+)/.exec(output);
  launch(`obt://join/${token}?server=${encodeURIComponent(server)}`);
  expect(await screen.findByLabelText('Organization name')).toBeOnTheScreen();
});
