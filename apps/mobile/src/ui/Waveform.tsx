import Svg, { Path } from 'react-native-svg';
import { View } from 'react-native';

const HEIGHT = 40;
const BAR_PITCH = 6;

interface Props {
  /** Each from 0 to 1. */
  bars: readonly number[];
  /** The share, from the left, that is drawn in `color`; the rest is in `restColor`. */
  played?: number;
  color: string;
  restColor?: string;
  height?: number;
}

/** Sound to look at. Time runs left to right in every language. */
export function Waveform({ bars, played = 1, color, restColor = color, height = HEIGHT }: Props) {
  const strokes = bars.map((bar, index) => {
    const length = Math.max(1, bar * (HEIGHT - 4));
    return `M${(index + 0.5) * BAR_PITCH} ${(HEIGHT - length) / 2}v${length}`;
  });
  const split = Math.round(played * bars.length);
  const pen = { strokeWidth: 3.5, strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden style={{ height, pointerEvents: 'none' }}>
      <Svg width="100%" height={height} viewBox={`0 0 ${bars.length * BAR_PITCH} ${HEIGHT}`} preserveAspectRatio="none">
        {split > 0 && <Path d={strokes.slice(0, split).join('')} stroke={color} {...pen} />}
        {split < bars.length && <Path d={strokes.slice(split).join('')} stroke={restColor} {...pen} />}
      </Svg>
    </View>
  );
}
