import { textDirection } from '@obt/scripture';

/** Users' text runs in the direction of its own language, whatever the app's. */
export const directionOf = (text: string) =>
  textDirection(text) === 'rtl' ? ({ writingDirection: 'rtl', textAlign: 'right' } as const) : undefined;
