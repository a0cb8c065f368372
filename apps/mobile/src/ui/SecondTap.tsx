import { createContext, useState, type ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { size } from './tokens';

const DOUBLE_TAP_MS = 350;

export const SecondTapContext = createContext<(event?: GestureResponderEvent) => boolean>(() => false);

function watchTaps() {
  let last = { at: -Infinity, x: 0, y: 0 };
  return (event?: GestureResponderEvent) => {
    const tap = { at: performance.now(), x: event?.nativeEvent.pageX ?? NaN, y: event?.nativeEvent.pageY ?? NaN };
    const isSecond = tap.at - last.at < DOUBLE_TAP_MS && Math.hypot(tap.x - last.x, tap.y - last.y) < size.touch / 2;
    if (!isSecond) last = tap;
    return isSecond;
  };
}

/** Goes by place and not by button, since the second tap may land on the next screen's: Approve, after Next. */
export function SecondTapGuard({ children }: { children: ReactNode }) {
  const [isSecondTap] = useState(watchTaps);
  return <SecondTapContext value={isSecondTap}>{children}</SecondTapContext>;
}
