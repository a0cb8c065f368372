import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { I18nManager } from 'react-native';
import { openCore } from './core';
import type { Locale } from './types';

const RELOADED_FOR = 'reloadedForDirection';
const LONGEST_RELOAD_MS = 10_000;

/** On Android the old connection outlives a reload, and a transaction left open on it would lock out every write. */
async function reloadBetweenWrites(): Promise<void> {
  const { phone } = await openCore();
  await phone.db.connection().execute(async () => {
    await reloadAppAsync();
    await new Promise((resolve) => setTimeout(resolve, LONGEST_RELOAD_MS));
  });
}

export const locale: Locale = {
  preferred: () => getLocales().map(({ languageTag }) => languageTag),
  async set(_, isRightToLeft) {
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    // A phone turns its layout only when the app starts. Once for each change, in case a reload is not enough.
    if (I18nManager.isRTL === isRightToLeft || (await getItemAsync(RELOADED_FOR)) === String(isRightToLeft)) return;
    await setItemAsync(RELOADED_FOR, String(isRightToLeft));
    await reloadBetweenWrites();
  },
};
