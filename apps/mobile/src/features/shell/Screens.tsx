import { Stack, useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View, type ViewStyle } from 'react-native';
import { usePalette } from '@/ui';

const IN_BROWSER = Platform.OS === 'web';
const UNSEEN = { visibility: 'hidden' } as ViewStyle;

/** A browser's stack takes a covered screen's size away, and so a list's place. Here each lies over the last instead. */
function Layer({ children }: { children: ReactNode }) {
  return <View style={[{ flex: 1 }, !useIsFocused() && UNSEEN]}>{children}</View>;
}

export function Screens() {
  const { ground } = usePalette();
  const [isStill, setIsStill] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsStill);
    const change = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsStill);
    return () => change.remove();
  }, []);
  return (
    <Stack
      screenLayout={IN_BROWSER ? ({ children }) => <Layer>{children}</Layer> : undefined}
      screenOptions={{
        presentation: IN_BROWSER ? 'transparentModal' : 'card',
        headerShown: false,
        animation: isStill ? 'none' : 'default',
        contentStyle: { backgroundColor: ground },
      }}
    />
  );
}
