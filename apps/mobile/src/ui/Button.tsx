import { ActivityIndicator } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { useIsLargeText } from './reading';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import { usePalette } from './theme';
import { radius, size, space, type ToneName } from './tokens';

export interface ButtonProps extends Omit<TapProps, 'children'> {
  icon: IconName;
  /** `main` is the one thing to do now, at the bottom of the screen; `bare` has no surface. */
  kind?: 'main' | 'bare' | 'strong' | ToneName;
}

export function useButtonColors(kind: NonNullable<ButtonProps['kind']>) {
  const { action, onAction, tones } = usePalette();
  if (kind === 'main') return { backgroundColor: action, color: onAction };
  if (kind === 'bare') return { backgroundColor: 'transparent', color: tones.river.strong };
  if (kind === 'strong') return { backgroundColor: tones.river.strong, color: tones.river.soft };
  return { backgroundColor: tones[kind].soft, color: tones[kind].strong };
}

const pill = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill } as const;

export function Button({ icon, kind = 'river', style, ...tap }: ButtonProps) {
  const { backgroundColor, color } = useButtonColors(kind);
  const flexDirection = useIsLargeText() ? 'column' : 'row';
  const minHeight = kind === 'main' ? size.touch + space.s : size.touch;
  const shape = {
    flexDirection,
    gap: flexDirection === 'row' ? space.s : 0,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: minHeight / 2,
  } as const;
  return (
    <Tap {...tap} style={[pill, shape, { backgroundColor, minHeight }, style]}>
      {(busy) => (
        <>
          {busy ? <ActivityIndicator color={color} size={size.icon} /> : <Icon name={icon} color={color} />}
          <Text variant="label" color={color} centered>
            {tap.label}
          </Text>
        </>
      )}
    </Tap>
  );
}

export function IconButton({ icon, kind = 'bare', hollow, style, ...tap }: ButtonProps & { hollow?: boolean }) {
  const { backgroundColor, color } = useButtonColors(kind);
  return (
    <Tap {...tap} style={[pill, { backgroundColor, width: size.touch, height: size.touch }, style]}>
      {(busy) => (busy ? <ActivityIndicator color={color} /> : <Icon name={icon} color={color} hollow={hollow} />)}
    </Tap>
  );
}
