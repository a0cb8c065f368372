import { BirdIcon } from 'phosphor-react-native/src/icons/Bird';
import { ButterflyIcon } from 'phosphor-react-native/src/icons/Butterfly';
import { FishIcon } from 'phosphor-react-native/src/icons/Fish';
import { FlowerTulipIcon } from 'phosphor-react-native/src/icons/FlowerTulip';
import { LeafIcon } from 'phosphor-react-native/src/icons/Leaf';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { MountainsIcon } from 'phosphor-react-native/src/icons/Mountains';
import { SailboatIcon } from 'phosphor-react-native/src/icons/Sailboat';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { TreeIcon } from 'phosphor-react-native/src/icons/Tree';
import { TreePalmIcon } from 'phosphor-react-native/src/icons/TreePalm';
import { View } from 'react-native';
import type { IconName } from './icons';
import { Pebble } from './Pebble';
import { usePalette } from './theme';
import { radius } from './tokens';

const PICTURES = [
  BirdIcon,
  ButterflyIcon,
  FishIcon,
  FlowerTulipIcon,
  LeafIcon,
  MoonIcon,
  MountainsIcon,
  SailboatIcon,
  SunIcon,
  TreeIcon,
  TreePalmIcon,
];
const TONES = ['river', 'good', 'record', 'peer', 'backTranslation', 'community', 'consultant'] as const;

/** A member's picture and colour, so that people who don't read know each other on any phone. */
export function Avatar({ look, size = 44, badge }: { look: number; size?: number; badge?: IconName }) {
  const { soft, strong } = usePalette().tones[TONES[look % TONES.length] ?? 'river'];
  const Picture = PICTURES[look % PICTURES.length] ?? BirdIcon;
  const circle = { width: size, height: size, borderRadius: radius.pill, backgroundColor: strong };
  return (
    <View aria-hidden style={[circle, { alignItems: 'center', justifyContent: 'center' }]}>
      <Picture color={soft} size={size * 0.58} weight="fill" />
      {badge && (
        <View style={{ position: 'absolute', end: -5, bottom: -5 }}>
          <Pebble icon={badge} size={26} />
        </View>
      )}
    </View>
  );
}
