import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { usePalette } from './theme';
import { radius, space, type ToneName } from './tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'm', grow, centered, style, ...rest }: Props & { centered?: boolean }) {
  return (
    <View {...rest} style={[{ gap: space[gap] }, grow && { flex: 1 }, centered && { alignItems: 'center' }, style]} />
  );
}

export function Row({ gap = 'm', wrap, style, ...rest }: Props & { wrap?: boolean; centered?: boolean }) {
  const { centered, ...column } = rest;
  const row = { flexDirection: 'row', alignItems: 'center', flexWrap: wrap ? 'wrap' : 'nowrap' } as const;
  return <Column {...column} gap={gap} style={[row, centered && { justifyContent: 'center' }, style]} />;
}

export function useStoneStyle(tone?: ToneName) {
  const palette = usePalette();
  const backgroundColor = tone ? palette.tones[tone].soft : palette.stone;
  return { backgroundColor, borderRadius: radius.stone, padding: space.l };
}

/** The surface that content sits on. */
export function Stone({ tone, style, ...rest }: Props & { tone?: ToneName }) {
  return <Column {...rest} style={[useStoneStyle(tone), style]} />;
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="s" role="group" aria-label={title}>
      <Text variant="heading" style={{ marginTop: space.s, marginHorizontal: space.xs }}>
        {title}
      </Text>
      {children}
    </Column>
  );
}
