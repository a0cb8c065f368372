import { Pressable } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Column, Row } from './layout';
import { Text } from './Text';
import { usePalette } from './theme';
import { size, space, type ToneName } from './tokens';

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: ToneName;
  selected: boolean;
  role?: 'radio' | 'checkbox' | 'switch';
  /** Shares its row equally with its neighbours. */
  grow?: boolean;
  onPress(): void;
}

export function Chip({ label, icon, tone = 'river', selected, role = 'checkbox', grow, onPress }: ChipProps) {
  const palette = usePalette();
  const { soft, strong } = palette.tones[tone];
  const color = selected ? soft : strong;
  const shownIcon = icon ?? (selected ? 'check' : undefined);
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={({ pressed }) => ({
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        flexGrow: grow ? 1 : 0,
        gap: space.s,
        minHeight: size.touch,
        maxWidth: '100%',
        paddingHorizontal: space.l,
        borderRadius: size.touch / 2,
        borderWidth: 2,
        borderColor: selected ? strong : palette.line,
        backgroundColor: selected ? strong : palette.stone,
        opacity: pressed ? 0.7 : 1,
      })}
    >
      {shownIcon && <Icon name={shownIcon} color={color} size={size.smallIcon + 2} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}

export interface Choice<Value> extends Pick<ChipProps, 'label' | 'icon' | 'tone'> {
  value: Value;
}

interface Props<Value> {
  label: string;
  /** For when the screen already says what is being chosen. */
  hideLabel?: boolean;
  choices: Choice<Value>[];
  value: Value | undefined;
  grow?: boolean;
  error?: string;
  onChange(value: Value): void;
}

/** One out of a few. */
export function Choices<Value>({ label, hideLabel, choices, value, grow, error, onChange }: Props<Value>) {
  const palette = usePalette();
  return (
    <Column gap="s" role="radiogroup" aria-label={label}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <Row gap="s" wrap>
        {choices.map((choice) => (
          <Chip
            key={String(choice.value)}
            {...choice}
            role="radio"
            grow={grow}
            selected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </Row>
      {error && (
        <Text variant="detail" role="alert" color={palette.tones.danger.strong}>
          {error}
        </Text>
      )}
    </Column>
  );
}
