import { View } from 'react-native';
import { Waveform } from './Waveform';

const RANGE_DB = 70;
const HEIGHT = 96;

const share = (db: number) => Math.max(0, Math.min(1, 1 + db / RANGE_DB));

interface Props {
  label: string;
  recentDb: number[];
  /** Sound must rise out of this band to count as speech. */
  thresholdDb?: number;
  color: string;
}

export function LevelMeter({ label, recentDb, thresholdDb, color }: Props) {
  const now = Math.round(100 * share(recentDb.at(-1) ?? -RANGE_DB));
  const band = { position: 'absolute', width: '100%', backgroundColor: color, opacity: 0.25 } as const;
  return (
    <View
      accessible
      role="meter"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={now}
      style={{ justifyContent: 'center' }}
    >
      {thresholdDb !== undefined && <View style={[band, { height: HEIGHT * share(thresholdDb) }]} />}
      <Waveform bars={recentDb.map(share)} color={color} height={HEIGHT} />
    </View>
  );
}
