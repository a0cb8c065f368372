import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { usePalette } from './theme';
import type { ToneName } from './tokens';

/** A stone in a box of 100 by 100. */
const PEBBLE = 'M53 3C79 3 98 21 98 49C98 79 77 97 47 97C20 97 2 80 2 54C2 24 24 3 53 3Z';

export function PebbleShape({ fill, size, children }: { fill: string; size: number; children: ReactNode }) {
  return (
    <View style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill} aria-hidden>
        <Path d={PEBBLE} fill={fill} />
      </Svg>
      {children}
    </View>
  );
}

interface Props {
  icon: IconName;
  tone?: ToneName;
  size?: number;
  /** Filled with the vivid colour. */
  lit?: boolean;
}

export function Pebble({ icon, tone = 'river', size = 52, lit }: Props) {
  const { tones, stone } = usePalette();
  const { soft, strong, vivid } = tones[tone];
  return (
    <PebbleShape fill={lit ? vivid : soft} size={size}>
      <Icon name={icon} color={lit ? stone : strong} size={Math.round(size * 0.52)} />
    </PebbleShape>
  );
}
