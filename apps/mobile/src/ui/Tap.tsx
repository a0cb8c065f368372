import { use, useRef, useState, type ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTranslation } from '@/i18n/words';
import { useIsLongWait } from './later';
import { SecondTapContext } from './SecondTap';
import { useToast } from './Toast';

export interface TapProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  /** May be async: the control is busy until it ends, and a failure is shown. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((isLongWait: boolean) => ReactNode);
}

/** Everything that can be pressed. A double tap acts once. */
export function Tap({ label, onPress, style, children, disabled, ...rest }: TapProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [busy, setBusy] = useState(false);
  const isLongWait = useIsLongWait(busy);
  const isRunning = useRef(false);
  const isSecondTap = use(SecondTapContext);

  async function press(event?: GestureResponderEvent) {
    if (isSecondTap(event) || isRunning.current) return;
    isRunning.current = true;
    try {
      const outcome = onPress();
      if (outcome instanceof Promise) {
        setBusy(true);
        await outcome;
      }
    } catch (error) {
      console.error(error);
      toast({ text: t('common.saveFailed'), icon: 'warning' });
    }
    isRunning.current = false;
    setBusy(false);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      {...rest}
      onPress={press}
      style={({ pressed }) => [style, disabled && { opacity: 0.45 }, pressed && { opacity: 0.7 }]}
    >
      {typeof children === 'function' ? children(isLongWait) : children}
    </Pressable>
  );
}
