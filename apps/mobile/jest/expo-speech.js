import { Platform } from 'react-native';
import { phone } from './expo-audio';

/** What could be heard, on a phone whose silent switch is on. */
export const spoken = [];
export const engine = { isBroken: false };

export async function getAvailableVoicesAsync() {
  if (engine.isBroken) throw new Error('Unable to get voices');
  const names = Platform.OS === 'android' ? ['sw-ke-x-network', 'sw-ke-x-local'] : ['novelty', 'chosen'];
  return names.map((identifier) => ({ identifier, language: 'sw-KE' }));
}

export function speak(text, { voice, language, onDone }) {
  if (Platform.OS === 'android') spoken.push({ text, voice });
  else if (phone.mode.playsInSilentMode) spoken.push({ text, voice: voice ?? (language === 'sw-KE' && 'chosen') });
  onDone();
}

export const stop = async () => {};
