import { setAudioModeAsync } from 'expo-audio';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';
import { AUDIO_MODE } from './track';
import type { Voice } from './types';

/** Android's engine takes seconds to start, by when a recording may have begun. */
let stops = 0;

export const voice: Voice = {
  async say(text, language) {
    const stopsBefore = stops;
    // Android still calls Indonesian "in". Its voices that send the text to a server are named so.
    const codes = language === 'id' ? ['id', 'in'] : [language];
    // Some of Android's engines throw when they have no voices.
    const found = (await getAvailableVoicesAsync().catch(() => [])).find(
      (each) => codes.includes(each.language.split(/[-_]/)[0] ?? '') && !each.identifier.endsWith('-network'),
    );
    if (!found) return false;
    await stop();
    // iOS speaks through the app's audio session, which the silent switch mutes until a mode is set.
    await setAudioModeAsync(AUDIO_MODE);
    if (stops > stopsBefore) return true;
    // iOS lists its novelty voices among the others, and given a language takes the one that the person chose.
    const choice = Platform.OS === 'ios' ? { language: found.language } : { voice: found.identifier };
    return new Promise((resolve) => {
      const ended = () => resolve(true);
      speak(text, { ...choice, onDone: ended, onStopped: ended, onError: () => resolve(false) });
    });
  },
  stop() {
    stops += 1;
    void stop();
  },
};
