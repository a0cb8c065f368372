import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Column, Row, useStoneStyle } from './layout';
import { useIsLargeText } from './reading';
import { Tap } from './Tap';
import { Text } from './Text';
import { usePalette } from './theme';
import { size, space } from './tokens';

interface Props {
  title: string;
  detail?: string;
  start?: ReactNode;
  /** Replaces the arrow. */
  end?: ReactNode;
  /** Under the title and detail. */
  children?: ReactNode;
  /** It is what the other pane shows. */
  selected?: boolean;
  onPress?(): unknown;
}

export function ListRow({ title, detail, start, end, children, selected, onPress }: Props) {
  const palette = usePalette();
  const isLarge = useIsLargeText();
  const style = [
    useStoneStyle(selected ? 'river' : undefined),
    { padding: space.m, minHeight: size.touch, justifyContent: 'center' } as const,
  ];
  const content = (
    <Row wrap={isLarge}>
      {start}
      <Column gap="xs" grow style={[!start && { paddingStart: space.xs }, isLarge && { minWidth: '85%' }]}>
        <Text variant="label">{title}</Text>
        {detail ? (
          <Text variant="detail" quiet>
            {detail}
          </Text>
        ) : null}
        {children}
      </Column>
      {end ?? (onPress && !isLarge && <Icon name="forward" size={size.smallIcon} color={palette.outline} />)}
    </Row>
  );
  if (!onPress) return <Column style={style}>{content}</Column>;
  return (
    <Tap label={detail ? `${title}, ${detail}` : title} onPress={onPress} style={style}>
      {content}
    </Tap>
  );
}
