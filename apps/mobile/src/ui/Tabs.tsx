import { Pressable } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Row } from './layout';
import { Text } from './Text';
import { usePalette } from './theme';
import { radius, size, space } from './tokens';

interface Props<Value> {
  tabs: { value: Value; label: string; icon: IconName }[];
  value: Value;
  onChange(value: Value): void;
}

export function Tabs<Value extends string>({ tabs, value, onChange }: Props<Value>) {
  const { soft, strong } = usePalette().tones.river;
  return (
    <Row role="tablist" gap="xs" style={{ paddingHorizontal: space.s, paddingBottom: space.xs }}>
      {tabs.map((tab) => {
        const selected = tab.value === value;
        return (
          <Pressable
            key={tab.value}
            role="tab"
            aria-label={tab.label}
            aria-selected={selected}
            onPress={() => onChange(tab.value)}
            style={({ pressed }) => ({
              flex: 1,
              alignItems: 'center',
              justifyContent: 'center',
              minHeight: size.touch,
              borderRadius: radius.field,
              backgroundColor: selected ? strong : 'transparent',
              opacity: pressed ? 0.7 : 1,
            })}
          >
            <Icon name={tab.icon} color={selected ? soft : strong} size={size.smallIcon + 4} />
            <Text variant="tag" color={selected ? soft : strong} numberOfLines={1}>
              {tab.label}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}
