import { createContext, use } from 'react';
import { Platform, type TextStyle } from 'react-native';
import { isRightToLeft } from '@/i18n/direction';
import { useTranslation } from '@/i18n/words';
import { SystemTextScale } from './theme';
import { inOtherScripts, type TypeStyle } from './tokens';

/** How large text is, and which way it runs. */

/** Bars that stay on the screen limit their text's growth, or at 200% they would leave no room for the content. */
export const MostTextScale = createContext(2);
export const BAR_TEXT_SCALE = 1.25;

const useTextScale = () => Math.min(use(MostTextScale), use(SystemTextScale));

/** With large text, things that stand side by side are stacked. */
export const useIsLargeText = () => useTextScale() > 1.3;

export const useIsRightToLeft = () => isRightToLeft(useTranslation().language);

/** The props that give a piece of text this type at the system's size, starting from the language's side. */
export function useType(inLatin: TypeStyle) {
  const { language } = useTranslation();
  const maxFontSizeMultiplier = use(MostTextScale);
  const scale = useTextScale();
  const type = language === 'ar' || language === 'hi' ? inOtherScripts(inLatin) : inLatin;
  // A phone scales text itself, and reads "left" as the side where lines start.
  if (Platform.OS !== 'web') return { maxFontSizeMultiplier, style: [type, { textAlign: 'left' }] as TextStyle[] };
  const sized = { fontSize: scale * type.fontSize, lineHeight: scale * type.lineHeight };
  return { style: [type, sized, { textAlign: isRightToLeft(language) ? 'right' : 'left' }] as TextStyle[] };
}
