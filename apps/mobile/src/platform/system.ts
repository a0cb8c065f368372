import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';
import { outgoingFile } from './cache';
import { writeWhole } from './files';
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
  async pickFiles(kind) {
    // Android gives CSV files half a dozen types and USFM none, and hides the files that a filter misses.
    const type = kind === 'audio' ? 'audio/*' : '*/*';
    const { assets } = await getDocumentAsync({ type, multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ name, uri }) => ({
      name,
      size: new File(uri).size,
      bytes: () => new File(uri).bytes(),
    }));
  },
  async saveFile(name, content, mimeType) {
    const file = outgoingFile('shared', name);
    writeWhole(file, content);
    await shareAsync(file.uri, { mimeType });
  },
  download: (url) => Linking.openURL(url),
  readWorkbook: undefined,
  prepareScanner: async () => {},
};
