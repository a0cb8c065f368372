import { createContext, use } from 'react';
import { Platform, useWindowDimensions, type TextStyle } from 'react-native';
import { isRightToLeft } from '@/i18n/direction';
import { inOtherScripts, type TypeStyle } from './tokens';

/** How large text is, and which way it runs. */

/** Every piece of text and every icon reads it, and `useTranslation` costs too much for that. */
export const ShownLanguage = createContext('en');

/** Bars that stay on the screen limit their text's growth, or at 200% they would leave no room for the content. */
export const MostTextScale = createContext(2);
export const BAR_TEXT_SCALE = 1.25;

/** A browser's setting is the root's font size, which React Native for Web does not follow. */
const browserScale = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
const startingBrowserScale = Platform.OS === 'web' ? browserScale() : undefined;

function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(use(MostTextScale), startingBrowserScale ?? fontScale);
}

/** With large text, things that stand side by side are stacked. */
export const useIsLargeText = () => useTextScale() > 1.3;

export const useIsRightToLeft = () => isRightToLeft(use(ShownLanguage));

/** The props that give a piece of text this type at the system's size, starting from the language's side. */
export function useType(inLatin: TypeStyle) {
  const language = use(ShownLanguage);
  const type = language === 'ar' || language === 'hi' ? inOtherScripts(inLatin) : inLatin;
  const maxFontSizeMultiplier = use(MostTextScale);
  const isRtl = isRightToLeft(language);
  // A phone scales text itself, and reads "left" as the side where lines start.
  if (startingBrowserScale === undefined)
    return { maxFontSizeMultiplier, style: [type, { textAlign: 'left' }] as TextStyle[] };
  const scale = Math.min(maxFontSizeMultiplier, startingBrowserScale);
  const sized = { fontSize: scale * type.fontSize, lineHeight: scale * type.lineHeight };
  return { style: [type, sized, { textAlign: isRtl ? 'right' : 'left' }] as TextStyle[] };
}
