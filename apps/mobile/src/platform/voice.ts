import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import type { Voice } from './types';

export const voice: Voice = {
  async say(text, language) {
    // Android still calls Indonesian "in". Its voices that send the text to a server are named so.
    const codes = language === 'id' ? ['id', 'in'] : [language];
    const found = (await getAvailableVoicesAsync()).find(
      (each) => codes.includes(each.language.split(/[-_]/)[0] ?? '') && !each.identifier.endsWith('-network'),
    );
    if (!found) return false;
    await stop();
    return new Promise((resolve) => {
      const ended = () => resolve(true);
      speak(text, { voice: found.identifier, onDone: ended, onStopped: ended, onError: () => resolve(false) });
    });
  },
  stop: () => void stop(),
};
