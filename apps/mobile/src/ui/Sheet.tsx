import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n/words';
import { IconButton } from './Button';
import { IsCovered } from './frame';
import { BAR_TEXT_SCALE, MostTextScale } from './reading';
import { Column, Row } from './layout';
import { columnStyle } from './Screen';
import { Text } from './Text';
import { usePalette } from './theme';
import { radius, space } from './tokens';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Rises over the screen for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const corners = { borderTopStartRadius: radius.stone, borderTopEndRadius: radius.stone };
  if (use(IsCovered)) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: palette.scrim }}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={{ flex: 1, minHeight: insets.top + space.xl }}
        />
        <Column gap="xs" style={[columnStyle, corners, { backgroundColor: palette.ground, flexShrink: 1 }]}>
          <Row style={{ paddingStart: space.xl, paddingEnd: space.s, paddingTop: space.s }}>
            <MostTextScale value={BAR_TEXT_SCALE}>
              <Text variant="title" style={{ flex: 1 }}>
                {title}
              </Text>
            </MostTextScale>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              paddingHorizontal: space.l,
              paddingBottom: insets.bottom + space.xl,
              gap: space.m,
            }}
          >
            <MostTextScale value={2}>{children}</MostTextScale>
          </ScrollView>
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
}
