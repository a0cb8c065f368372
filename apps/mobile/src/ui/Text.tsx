import { Text as NativeText, type TextProps } from 'react-native';
import { usePalette } from './theme';
import { type } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof type;
  quiet?: boolean;
  centered?: boolean;
  color?: string;
}

export function Text({ variant = 'body', quiet, centered, color, style, ...rest }: Props) {
  const palette = usePalette();
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      {...rest}
      style={[
        type[variant],
        { color: color ?? (quiet ? palette.quietInk : palette.ink), flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
