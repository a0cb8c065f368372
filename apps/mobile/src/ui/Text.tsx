import { Text as NativeText, type TextProps } from 'react-native';
import { useType } from './reading';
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
  const typed = useType(type[variant]);
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      {...typed}
      {...rest}
      style={[
        typed.style,
        { color: color ?? (quiet ? palette.quietInk : palette.ink), flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
