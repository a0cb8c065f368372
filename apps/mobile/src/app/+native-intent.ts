import { Linking, Platform } from 'react-native';
import { incoming } from '@/platform/incoming';
import { parseJoinLink } from '@/shared/links';

function screenFor(path: string): string {
  if (/^(content|file):/.test(path)) {
    // Not a parameter of the screen, or any link could name a file on this phone.
    incoming.waiting.set(path);
    return '/carry';
  }
  const link = path.startsWith('http') && parseJoinLink(path);
  return link ? `/join/${link.token}?server=${encodeURIComponent(link.server)}` : path;
}

/** Gives the screen for an address that another app opened this one with, whether or not it was running. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | Promise<string> {
  if (!initial || Platform.OS !== 'android') return screenFor(path);
  // The router gives Android only 150 ms to say what started the app, which a slow phone may miss.
  return Linking.getInitialURL().then(
    (url) => screenFor(url ?? path),
    () => path,
  );
}
