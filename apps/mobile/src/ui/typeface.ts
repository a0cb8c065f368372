import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Asset } from 'expo-asset';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const FACES = { Nunito_600SemiBold, Nunito_800ExtraBold };

// In a browser, expo-font writes an inline style, which the content security policy forbids.
const loadInBrowser = () =>
  Promise.all(
    Object.entries(FACES).map(async ([family, file]) =>
      document.fonts.add(await new FontFace(family, `url("${Asset.fromModule(file).uri}")`).load()),
    ),
  );

/** True once text can be drawn. If the typeface fails to load, the system's serves. */
export function useTypeface(): boolean {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    (Platform.OS === 'web' ? loadInBrowser() : loadAsync(FACES)).catch(console.warn).finally(() => setIsSettled(true));
  }, []);
  return isSettled;
}
