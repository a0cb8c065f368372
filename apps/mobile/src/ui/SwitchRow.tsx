import { View } from 'react-native';
import type { IconName } from './icons';
import { ListRow } from './ListRow';
import { Pebble } from './Pebble';
import { Tap } from './Tap';
import { usePalette } from './theme';
import { radius } from './tokens';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): unknown;
}

/** The whole row is the switch, since a thumb misses the system's small one. */
export function SwitchRow({ icon, title, detail, value, onChange }: Props) {
  const { tones, outline, stone } = usePalette();
  const track = {
    width: 52,
    padding: 4,
    borderRadius: radius.pill,
    alignItems: value ? 'flex-end' : 'flex-start',
  } as const;
  const toggle = (
    <View style={[track, { backgroundColor: value ? tones.river.strong : outline }]}>
      <View style={{ width: 24, height: 24, borderRadius: radius.pill, backgroundColor: stone }} />
    </View>
  );
  return (
    <Tap role="switch" aria-checked={value} label={title} onPress={() => onChange(!value)}>
      <ListRow start={<Pebble icon={icon} size={44} lit={value} />} title={title} detail={detail} end={toggle} />
    </Tap>
  );
}
