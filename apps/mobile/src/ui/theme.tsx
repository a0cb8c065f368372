import { createContext, use, type ReactNode } from 'react';
import { Platform, useColorScheme, useWindowDimensions } from 'react-native';
import { dark, light } from './tokens';

const PaletteContext = createContext(light);
export const SystemTextScale = createContext(1);

/** A browser's setting is the root's font size, which React Native for Web does not follow. */
const browserScale =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : undefined;

/** Follows the system's colours and text size in one place, since every piece of text and every icon needs them. */
export function Theme({ children }: { children: ReactNode }) {
  const palette = useColorScheme() === 'dark' ? dark : light;
  const { fontScale } = useWindowDimensions();
  return (
    <PaletteContext value={palette}>
      <SystemTextScale value={browserScale ?? fontScale}>{children}</SystemTextScale>
    </PaletteContext>
  );
}

export const usePalette = () => use(PaletteContext);
