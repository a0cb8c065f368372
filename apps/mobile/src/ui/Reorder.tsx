import { useTranslation } from '@/i18n/words';
import { IconButton } from './Button';
import { Row } from './layout';

interface Props {
  label: string;
  index: number;
  count: number;
  onMove(to: number): unknown;
}

/** Moves one item of a list up or down. */
export function Reorder({ label, index, count, onMove }: Props) {
  const { t } = useTranslation();
  return (
    <Row style={{ gap: 0 }}>
      <IconButton
        icon="up"
        label={t('record.earlier', { label })}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="down"
        label={t('record.later', { label })}
        disabled={index === count - 1}
        onPress={() => onMove(index + 1)}
      />
    </Row>
  );
}

export function reordered<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const moved = [...items];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}
