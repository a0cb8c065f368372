import { View } from 'react-native';
import { usePalette } from './theme';
import { radius, type ToneName } from './tokens';

interface Props {
  label: string;
  percent: number;
  tone?: ToneName;
  height?: number;
}

export function ProgressBar({ label, percent, tone = 'good', height = 12 }: Props) {
  const { tones } = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={{ height, borderRadius: radius.pill, backgroundColor: tones.plain.soft, overflow: 'hidden' }}
    >
      <View style={{ height, width: `${percent}%`, borderRadius: radius.pill, backgroundColor: tones[tone].vivid }} />
    </View>
  );
}
