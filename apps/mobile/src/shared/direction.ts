import { textDirection } from '@obt/scripture';
import { I18nManager } from 'react-native';

/** Users' text runs in the direction of its own language, whatever the app's. A right-to-left phone swaps the two sides. */
export function directionOf(text: string) {
  const writingDirection = textDirection(text);
  const isRight = (writingDirection === 'rtl') !== Boolean(I18nManager.isRTL);
  return { writingDirection, textAlign: isRight ? 'right' : 'left' } as const;
}
