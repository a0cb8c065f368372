import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Linking, Platform, Share } from 'react-native';
import type { System } from './types';

export const system: System = {
  ownServerUrl: undefined,
  openSettings: () => void Linking.openSettings(),
  description: [Platform.OS, Platform.Version, Platform.OS === 'android' ? Platform.constants.Model : '']
    .join(' ')
    .trim(),
  knowsNetworkType: true,
  async shareText(message) {
    await Share.share({ message });
    return 'shared';
  },
  async pickFile() {
    // Any type: Android gives CSV files half a dozen, and hides those that a filter misses.
    const [picked] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!picked) return undefined;
    const file = new File(picked.uri);
    return { name: picked.name, size: file.size, bytes: () => file.bytes() };
  },
  prepareScanner: async () => {},
  install() {},
};
