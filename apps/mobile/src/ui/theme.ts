import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import { useColorScheme } from 'react-native';
import { dark, light, type Palette } from './tokens';

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? dark : light;
}

/** True once text can be drawn. If the typeface fails to load, the system's serves. */
export function useTypeface(): boolean {
  const [loaded, error] = useFonts({ Nunito_600SemiBold, Nunito_800ExtraBold });
  return loaded || error !== null;
}
