import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Row } from './layout';
import { Text } from './Text';
import { usePalette } from './theme';
import { radius, size, space } from './tokens';

export interface ToastMessage {
  text: string;
  icon?: IconName;
  action?: { label: string; run(): unknown };
}

const SHOWN_MS = 4_000;
const MS_PER_LETTER = 70;
const SHOWN_WITH_ACTION_MS = 10_000;

const ShowToast = createContext<(message: ToastMessage) => void>(() => {});

export const useToast = () => use(ShowToast);

/** Shows one message at a time, at the top, where it never covers the main action. */
export function ToastHost({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<ToastMessage>();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!message) return;
    const shownMs = Math.max(message.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS, MS_PER_LETTER * message.text.length);
    const timer = setTimeout(() => setMessage(undefined), shownMs);
    return () => clearTimeout(timer);
  }, [message]);

  const top = insets.top + size.touch + space.l;
  return (
    <ShowToast value={setMessage}>
      {children}
      {message && (
        <View style={{ position: 'absolute', top, start: space.l, end: space.l, pointerEvents: 'box-none' }}>
          <Row
            role="alert"
            style={{
              alignSelf: 'center',
              maxWidth: '100%',
              minHeight: size.touch,
              paddingHorizontal: space.l,
              borderRadius: radius.stone,
              backgroundColor: palette.ink,
              pointerEvents: message.action ? 'auto' : 'none',
            }}
          >
            <Icon name={message.icon ?? 'done'} color={palette.ground} />
            <Text color={palette.ground} style={{ paddingVertical: space.s }}>
              {message.text}
            </Text>
            {message.action && (
              <Pressable
                role="button"
                style={{ minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' }}
                onPress={() => {
                  setMessage(undefined);
                  message.action?.run();
                }}
              >
                <Text variant="label" color={palette.ground} style={{ textDecorationLine: 'underline' }}>
                  {message.action.label}
                </Text>
              </Pressable>
            )}
          </Row>
        </View>
      )}
    </ShowToast>
  );
}
