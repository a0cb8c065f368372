import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';
import { useTranslation } from '@/i18n/words';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { useIsLongWait } from './later';
import { Column, Row, Stone } from './layout';
import { Pebble } from './Pebble';
import { useIsLargeText } from './reading';
import { Text } from './Text';
import { usePalette } from './theme';
import { space, type ToneName } from './tokens';

interface Props {
  icon: IconName;
  tone?: ToneName;
  title?: string;
  text?: string;
  /** What can be done about it. */
  children?: ReactNode;
}

export function Banner({ icon, tone = 'river', title, text, children }: Props) {
  const { strong } = usePalette().tones[tone];
  const isLarge = useIsLargeText();
  return (
    <Stone tone={tone} role={tone === 'danger' ? 'alert' : undefined}>
      <Row wrap={isLarge}>
        <Icon name={icon} color={strong} />
        <Column gap="xs" grow style={isLarge && { minWidth: '100%' }}>
          {title && (
            <Text variant="label" color={strong}>
              {title}
            </Text>
          )}
          {text && <Text color={strong}>{text}</Text>}
        </Column>
      </Row>
      {children}
    </Stone>
  );
}

/** A stone in rippling water, with what to do next. */
export function EmptyState({ icon, tone = 'river', title, text, children }: Props) {
  const { water } = usePalette();
  return (
    <Column centered gap="s" style={{ flexGrow: 1, justifyContent: 'center', paddingVertical: space.l }}>
      <View style={{ width: 220, height: 124, alignItems: 'center' }}>
        <Svg aria-hidden width={220} height={70} style={{ position: 'absolute', bottom: 0 }}>
          <Ellipse cx={110} cy={35} rx={106} ry={31} fill="none" stroke={water} strokeWidth={4} />
          <Ellipse cx={110} cy={35} rx={80} ry={21} fill={water} />
        </Svg>
        <Pebble icon={icon} tone={tone} size={96} lit />
      </View>
      {title && (
        <Text variant="heading" centered>
          {title}
        </Text>
      )}
      {text && (
        <Text quiet centered>
          {text}
        </Text>
      )}
      {children}
    </Column>
  );
}

export function Loading() {
  const { t } = useTranslation();
  const palette = usePalette();
  const isLongWait = useIsLongWait(true);
  return (
    <View
      accessible
      role="status"
      aria-label={t('common.loading')}
      style={{ flex: 1, justifyContent: 'center', padding: space.xl, backgroundColor: palette.ground }}
    >
      {isLongWait && <ActivityIndicator aria-hidden size="large" color={palette.tones.river.strong} />}
    </View>
  );
}
