import { useButtonColors, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { PebbleShape } from './Pebble';
import { Tap } from './Tap';
import { Text } from './Text';
import { size as sizes, space } from './tokens';

interface Props extends ButtonProps {
  /** The record button's size. It needs no caption. */
  large?: boolean;
}

/** A pebble to press, with its label beneath. */
export function RoundButton({ icon, kind = 'river', large, style, ...tap }: Props) {
  const { backgroundColor, color } = useButtonColors(kind);
  const size = large ? sizes.record : sizes.touch;
  return (
    <Tap {...tap} style={[{ alignItems: 'center', gap: space.xs }, style]}>
      <PebbleShape fill={backgroundColor} size={size}>
        <Icon name={icon} color={color} size={size / 2} />
      </PebbleShape>
      {!large && (
        <Text variant="tag" centered>
          {tap.label}
        </Text>
      )}
    </Tap>
  );
}
