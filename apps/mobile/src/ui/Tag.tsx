import { Icon } from './Icon';
import type { IconName } from './icons';
import { Row } from './layout';
import { Text } from './Text';
import { usePalette } from './theme';
import { radius, size, space, type ToneName } from './tokens';

/** A small label that is only read. For one that is pressed, see `Chip`. */
export function Tag({ label, icon, tone = 'plain' }: { label: string; icon?: IconName; tone?: ToneName }) {
  const { soft, strong } = usePalette().tones[tone];
  const shape = {
    borderRadius: radius.field,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    maxWidth: '100%',
  } as const;
  return (
    <Row gap="xs" style={[shape, { backgroundColor: soft, alignSelf: 'flex-start' }]}>
      {icon && <Icon name={icon} color={strong} size={size.smallIcon} />}
      <Text variant="tag" color={strong}>
        {label}
      </Text>
    </Row>
  );
}
