import Svg, { Path } from 'react-native-svg';
import { View } from 'react-native';
import { usePalette } from './theme';

const HEIGHT = 40;
const BAR_PITCH = 6;
const PIN = 10;

interface Props {
  /** Each from 0 to 1. */
  bars: readonly number[];
  /** The stretch, as shares of the width, that is drawn in `color`; the rest is in `restColor`. */
  lit?: [from: number, to: number];
  color: string;
  restColor?: string;
  height?: number;
  /** Pins, as shares of the width. */
  marks?: number[];
}

/** Sound to look at. Time runs left to right in every language. */
export function Waveform({ bars, lit = [0, 1], color, restColor = color, height = HEIGHT, marks = [] }: Props) {
  const { strong } = usePalette().tones.danger;
  const strokes = bars.map((bar, index) => {
    const length = Math.max(1, bar * (HEIGHT - 4));
    return `M${(index + 0.5) * BAR_PITCH} ${(HEIGHT - length) / 2}v${length}`;
  });
  const [from, to] = lit.map((share) => Math.round(share * bars.length));
  const litStrokes = strokes.splice(from ?? 0, (to ?? 0) - (from ?? 0));
  const pen = { strokeWidth: 3.5, strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden style={{ height, pointerEvents: 'none' }}>
      <Svg width="100%" height={height} viewBox={`0 0 ${bars.length * BAR_PITCH} ${HEIGHT}`} preserveAspectRatio="none">
        {strokes.length > 0 && <Path d={strokes.join('')} stroke={restColor} {...pen} />}
        {litStrokes.length > 0 && <Path d={litStrokes.join('')} stroke={color} {...pen} />}
      </Svg>
      {marks.map((share, index) => (
        <View
          key={index}
          testID="pin"
          style={{
            position: 'absolute',
            left: `${100 * share}%`,
            top: -PIN,
            bottom: 0,
            width: PIN,
            marginLeft: -PIN / 2,
            alignItems: 'center',
          }}
        >
          <View style={{ width: PIN, height: PIN, borderRadius: PIN, backgroundColor: strong }} />
          <View style={{ width: 2, flex: 1, backgroundColor: strong }} />
        </View>
      ))}
    </View>
  );
}
