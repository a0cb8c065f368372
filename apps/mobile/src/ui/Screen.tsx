import { router } from 'expo-router';
import { createElement, use, useEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useTranslation } from '@/i18n/words';
import { IconButton } from './Button';
import { HelpButton, InSidePane, type HelpTopic } from './frame';
import { Column, Row } from './layout';
import { BAR_TEXT_SCALE, MostTextScale } from './reading';
import { Text } from './Text';
import { usePalette } from './theme';
import { size, space } from './tokens';

export const columnStyle = { width: '100%', maxWidth: size.column, alignSelf: 'center' } as const;
const SHORE_HEIGHT = 14;
const NARROW_WIDTH = 480;

/** Back, or Home when the screen was opened by a link. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

interface Props {
  title: string;
  subtitle?: string;
  /** What its help button says. */
  help?: HelpTopic;
  /** Replaces the back button; null leaves nothing there. */
  start?: ReactNode;
  end?: ReactNode;
  onBack?(): unknown;
  /** Fixed under the title, on the water. */
  header?: ReactNode;
  /** Fixed at the bottom: the main action. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** Each new page is shown from its top. */
  page?: number;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  help = 'general',
  start,
  end,
  onBack = goBack,
  header,
  footer,
  scroll = true,
  page,
  children,
}: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const helpButton = use(HelpButton);
  const isAside = use(InSidePane);
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const scroller = useRef<ScrollView>(null);
  useEffect(() => (page === undefined ? undefined : scroller.current?.scrollTo({ y: 0, animated: false })), [page]);
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottom = { paddingBottom: insets.bottom + space.l };
  return (
    <KeyboardAvoidingView behavior="padding" style={[{ flex: 1, backgroundColor: palette.ground }, sides]}>
      <View style={{ backgroundColor: palette.water, paddingTop: insets.top + space.s }}>
        <MostTextScale value={BAR_TEXT_SCALE}>
          <Column gap="xs" style={[columnStyle, { paddingHorizontal: space.xs }]}>
            <Row style={{ minHeight: size.touch, gap: 0 }}>
              {!isAside &&
                (start === undefined ? <IconButton icon="back" label={t('common.back')} onPress={onBack} /> : start)}
              <View style={{ flex: 1, paddingStart: start === null || isAside ? space.m : 0 }}>
                <Text variant={isNarrow ? 'label' : 'title'} role="heading" numberOfLines={3}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="detail" quiet numberOfLines={1}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              {!isAside && end}
              {!isAside && createElement(helpButton, { topic: help })}
            </Row>
            {header}
          </Column>
        </MostTextScale>
      </View>
      <Svg
        aria-hidden
        viewBox="0 0 400 14"
        preserveAspectRatio="none"
        width="100%"
        height={SHORE_HEIGHT}
        style={{ marginTop: -1, marginBottom: -SHORE_HEIGHT, zIndex: 1, flexShrink: 0 }}
      >
        <Path d="M0 0H400V5C350 15 300 13 250 7C190 0 150 14 90 12C55 11 25 5 0 8Z" fill={palette.water} />
      </Svg>
      {scroll ? (
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          contentContainerStyle={[
            columnStyle,
            { flexGrow: 1, padding: space.l, paddingTop: space.xl, gap: space.m },
            !footer && bottom,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[columnStyle, { flex: 1 }, !footer && { paddingBottom: insets.bottom }]}>{children}</View>
      )}
      {footer && !isAside ? (
        <Column gap="s" style={[columnStyle, { paddingHorizontal: space.l, paddingTop: space.s }, bottom]}>
          <MostTextScale value={BAR_TEXT_SCALE}>{footer}</MostTextScale>
        </Column>
      ) : null}
    </KeyboardAvoidingView>
  );
}
