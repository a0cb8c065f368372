import { networkInterfaces } from 'node:os';
import { isOnLan } from '@obt/rules';
import QRCode from 'qrcode';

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

/** Shows a QR code now, and again whenever the address changes. */
export async function keepShowingCode(
  urlNow: () => string | undefined,
  linkAt: (url: string) => { link: string; caption: string },
  print: (line: string) => void,
): Promise<void> {
  let shown: string | undefined | null = null;
  async function show() {
    const url = urlNow();
    if (url === shown) return;
    shown = url;
    if (!url) return print('This computer is on no local network. Join the hotspot, and the QR code will appear.');
    const { link, caption } = linkAt(url);
    print(`${await QRCode.toString(link, { type: 'terminal', small: true })}\n${caption}\n\n  ${link}\n`);
  }
  await show();
  setInterval(() => void show(), LOOK_AGAIN_MS).unref();
}
