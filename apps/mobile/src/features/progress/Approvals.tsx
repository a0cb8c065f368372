import type { Spot } from '@obt/sync';
import dayjs from 'dayjs';
import { View } from 'react-native';
import { useTranslation } from '@/i18n/words';
import { Column, MostTextScale, radius, Row, Stone, Text, usePalette } from '@/ui';

const MONTHS = 6;
const HEIGHT = 96;

/** A bar for each of the last months. */
export function Approvals({ spots }: { spots: Spot[] }) {
  const { t } = useTranslation();
  const { tones, line } = usePalette();
  const approvedAt = spots.filter(({ status }) => status === 'approved').map(({ since }) => since);
  // The times are the server's, and this phone's clock may be behind.
  const latest = dayjs(approvedAt.reduce((last, at) => Math.max(last, at), dayjs().valueOf())).startOf('month');
  const months = Array.from({ length: MONTHS }, (_, index) => {
    const start = latest.subtract(MONTHS - 1 - index, 'month');
    const [from, to] = [start.valueOf(), start.add(1, 'month').valueOf()];
    return {
      name: start.format(t('progress.monthFormat')),
      count: approvedAt.filter((at) => from <= at && at < to).length,
    };
  });
  const most = Math.max(1, ...months.map(({ count }) => count));
  return (
    <Stone>
      <MostTextScale value={1}>
        <Row gap="xs" style={{ alignItems: 'flex-end' }}>
          {months.map(({ name, count }) => (
            <Column
              key={name}
              gap="xs"
              grow
              centered
              accessible
              role="img"
              aria-label={t('progress.count', { status: name, passages: count })}
            >
              <Text variant="tag">{count || ''}</Text>
              <View
                style={{
                  width: '70%',
                  height: 4 + (HEIGHT * count) / most,
                  borderRadius: radius.field / 3,
                  backgroundColor: count ? tones.good.vivid : line,
                }}
              />
              <Text variant="caption" quiet numberOfLines={1}>
                {name}
              </Text>
            </Column>
          ))}
        </Row>
      </MostTextScale>
    </Stone>
  );
}
