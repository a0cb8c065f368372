import { Linking } from 'react-native';

const listeners = new Set();
let startedWith = null;

export const startWith = (url) => (startedWith = url ?? null);
export const openWhileRunning = (url) => listeners.forEach((listener) => listener({ url }));

// The router asks this module on iOS, and React Native's on Android, where this phone is slow to answer.
export const getLinkingURL = () => startedWith;
Linking.getInitialURL = () => new Promise((resolve) => setTimeout(resolve, 300, startedWith));

export const createURL = (path) => `obt://${path}`;

export function addEventListener(_, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
