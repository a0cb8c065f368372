import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { I18nManager } from 'react-native';
import type { Locale } from './types';

const RELOADED_FOR = 'reloadedForDirection';

export const locale: Locale = {
  preferred: () => getLocales().map(({ languageTag }) => languageTag),
  async set(_, isRightToLeft) {
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    // A phone turns its layout only when the app starts. Once for each change, in case a reload is not enough.
    if (I18nManager.isRTL === isRightToLeft || (await getItemAsync(RELOADED_FOR)) === String(isRightToLeft)) return;
    await setItemAsync(RELOADED_FOR, String(isRightToLeft));
    await reloadAppAsync();
  },
};
