import { View } from 'react-native';
import { ICONS, STROKE_ICONS, type IconName } from './icons';
import { useIsRightToLeft } from './reading';
import { usePalette } from './theme';
import { size as sizes } from './tokens';

const MIRRORED: IconName[] = ['back', 'forward', 'next', 'returned', 'send'];

interface Props {
  name: IconName;
  color?: string;
  size?: number;
  /** An outline, for something that is switched off. */
  hollow?: boolean;
}

/** Decoration: the control or row that holds it carries the label. */
export function Icon({ name, color, size = sizes.icon, hollow }: Props) {
  const palette = usePalette();
  const Drawing = ICONS[name];
  const weight = hollow || STROKE_ICONS.includes(name) ? 'bold' : 'fill';
  const mirrored = useIsRightToLeft() && MIRRORED.includes(name);
  return (
    <View aria-hidden>
      <Drawing color={color ?? palette.ink} size={size} weight={weight} mirrored={mirrored} />
    </View>
  );
}
