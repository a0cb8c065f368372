import { createOrganizationLink } from '@obt/server';
import { expect, test } from 'vitest';
import { lanUrl } from '../../apps/server/src/cli/lan';
import { Actor } from '../../demo/actor';
import { server, statusOf } from './harness';

const [FIRST, SECOND] = ['http://192.168.43.7:8080', 'http://192.168.43.21:8080'];

/** A phone on a hotspot whose addresses the test hands out. No socket is opened. */
async function onHotspot(url = FIRST) {
  const [own, other] = [await server(), await server()];
  const hotspot = { [url]: own, heardByOther: [] };
  const device = own.device();
  const lines = new Map([own, other].map((host) => [host, host.device().send]));
  device.send = async (request) => {
    const host = hotspot[new URL(request.url).origin];
    if (!host) throw new Error('No answer');
    if (host === other) hotspot.heardByOther.push(request);
    return lines.get(host)(request);
  };
  const admin = await Actor.join(device, url, await createOrganizationLink(own.db, own.now, 'Test'), 'Test Admin');
  return { own, other, hotspot, admin };
}

test("no token goes to another laptop at the server's address, and a new scan loses nothing", async () => {
  const { own, other, hotspot, admin } = await onHotspot();
  await admin.run('saveLanguage', { languageId: admin.phone.newId(), name: 'Test language', code: '' });
  Object.assign(hotspot, { [FIRST]: other, [SECOND]: own });
  own.now += 60_000;
  await admin.sync();
  expect(await statusOf(admin)).toMatchObject({ connection: 'otherServer', pending: 1, expired: false });
  expect(await admin.phone.accounts.findServerAt(FIRST)).toBe(false);
  expect(
    hotspot.heardByOther.filter(({ url, headers, body }) => headers.authorization || body || !url.includes('/server?')),
  ).toEqual([]);

  expect(await admin.phone.accounts.findServerAt(SECOND)).toBe(true);
  await admin.sync();
  expect(await statusOf(admin)).toMatchObject({ badge: 'synced' });
});

test.each([
  'http://translate.example.org',
  'http://203.0.113.5',
  'http://192.168.1.1.example.org',
  'http://172.32.0.1',
])('plain HTTP to %s is refused', (url) => expect(onHotspot(url)).rejects.toThrow('insecure'));

test('a scan never moves someone from HTTPS to plain HTTP', async () => {
  const { own, hotspot, admin } = await onHotspot('https://translate.example.org');
  hotspot[FIRST] = own;
  expect(await admin.phone.accounts.findServerAt(FIRST)).toBe(false);
});

test("the laptop shows its Wi-Fi address, and never a container's or a public one", () => {
  const at = (...addresses) => addresses.map((address) => ({ address }));
  const others = { lo: at('127.0.0.1'), docker0: at('172.17.0.1'), eth1: at('203.0.113.5', 'fe80::1') };
  expect(lanUrl(80, { ...others, eth0: at('10.0.0.4'), wlan0: at('192.168.43.7') })).toBe('http://192.168.43.7:80');
  expect(lanUrl(80, others)).toBeUndefined();
});
