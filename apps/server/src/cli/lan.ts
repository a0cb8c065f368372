import { networkInterfaces } from 'node:os';
import { isOnLan, joinLink } from '@obt/rules';
import QRCode from 'qrcode';
import type { Offer } from './offer';

const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vbox|vEthernet|tun|tap|utun)/;
const LOOK_AGAIN_MS = 5_000;

/** This machine's address on the hotspot, as it is now. Wi-Fi comes before a cable. */
export function lanUrl(port: number, interfaces = networkInterfaces()): string | undefined {
  const isWireless = (name: string) => Number(/^(wl|wi-?fi|en0)/i.test(name));
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL.test(name))
    .sort(([a], [b]) => isWireless(b) - isWireless(a))
    .flatMap(([, addresses = []]) => addresses.map(({ address }) => `http://${address}:${port}`))
    .find((url) => isOnLan(url) && !url.includes('//169.254.'));
}

/** Shows a QR code now, and again whenever the address or the offer changes, until the result is called. */
export async function keepShowingCode(
  urlNow: () => string | undefined,
  offerNow: () => Promise<Offer>,
  print: (line: string) => void,
): Promise<() => void> {
  let shown: string | undefined | null = null;
  async function show() {
    const { token, caption } = await offerNow();
    const url = urlNow();
    const link = url && token ? joinLink(url, token) : url;
    if (link === shown) return;
    shown = link;
    if (!link) return print('This computer is on no local network. Join the hotspot, and the QR code will appear.');
    print(`${await QRCode.toString(link, { type: 'terminal', small: true })}\n${caption}\n\n  ${link}\n`);
  }
  await show();
  const timer = setInterval(() => void show().catch((error: Error) => print(error.message)), LOOK_AGAIN_MS).unref();
  return () => clearInterval(timer);
}
