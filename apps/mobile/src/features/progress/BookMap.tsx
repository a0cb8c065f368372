import { STATUSES, statusesOf, type Project, type Status } from '@obt/rules';
import { chaptersOf } from '@obt/scripture';
import type { Spot } from '@obt/sync';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/i18n/words';
import { bookName, chapterName } from '@/shared/books';
import { projectHref } from '@/shared/places';
import { Column, Icon, radius, Row, size, STATUS_LOOK, Stone, Tap, Text, usePalette } from '@/ui';

function groupBy<Key>(spots: Spot[], keysOf: (spot: Spot) => Key[]): Map<Key, Spot[]> {
  const groups = new Map<Key, Spot[]>();
  for (const spot of spots) {
    for (const key of keysOf(spot)) {
      const group = groups.get(key) ?? [];
      groups.set(key, group);
      group.push(spot);
    }
  }
  return groups;
}

/** A bar for each book and, for the open one, a tile for each chapter. A tile shows the step that it has all reached. */
export function BookMap({ project, spots }: { project: Project; spots: Spot[] }) {
  const { t } = useTranslation();
  const books = useMemo(() => groupBy(spots, ({ book }) => [book]), [spots]);
  const [open, setOpen] = useState(
    [...books].find(([, own]) => own.some(({ status }) => status !== 'notStarted'))?.[0] ?? spots[0]?.book,
  );
  const order = statusesOf(project.steps);
  return [...books].map(([book, own]) => {
    const approved = own.filter(({ status }) => status === 'approved').length;
    const name = bookName(t, book);
    const done = t('home.approvedOf', { approved, total: own.length });
    const isOpen = book !== null && book === open;
    return (
      <Stone key={book} gap="s">
        <Tap
          label={`${name}, ${done}`}
          aria-expanded={isOpen}
          onPress={() =>
            book ? setOpen(isOpen ? undefined : book) : router.push(projectHref({ projectId: project.id, book }))
          }
          style={{ minHeight: size.touch, justifyContent: 'center' }}
        >
          <Column gap="s">
            <Row gap="s" wrap>
              <Text variant="label" style={{ flexGrow: 1 }}>
                {name}
              </Text>
              <Text variant="detail" quiet>
                {done}
              </Text>
              <Icon name={!book ? 'forward' : isOpen ? 'up' : 'down'} size={size.smallIcon} />
            </Row>
            <Shares spots={own} height={12} />
          </Column>
        </Tap>
        {isOpen && (
          <Row gap="xs" wrap>
            {[...groupBy(own, chaptersOf)].map(([chapter, within]) => {
              const least = order.find((status) => within.some((spot) => spot.status === status)) ?? 'notStarted';
              const label = t('progress.count', {
                status: chapterName(t, book, chapter),
                passages: t(`status.${least}`),
              });
              return (
                <Tile
                  key={chapter}
                  {...{ chapter, label }}
                  status={least}
                  spots={within}
                  onPress={() => router.push(projectHref({ projectId: project.id, book, chapter }))}
                />
              );
            })}
          </Row>
        )}
      </Stone>
    );
  });
}

function Tile({
  chapter,
  label,
  status,
  spots,
  onPress,
}: {
  chapter: number;
  label: string;
  status: Status;
  spots: Spot[];
  onPress(): void;
}) {
  const { icon, tone } = STATUS_LOOK[status];
  const { soft, strong } = usePalette().tones[tone];
  const shape = {
    width: size.touch + 4,
    minHeight: size.touch + 4,
    borderRadius: radius.field,
    padding: 6,
    gap: 2,
    alignItems: 'center',
  } as const;
  return (
    <Tap label={label} onPress={onPress} style={[shape, { backgroundColor: soft }]}>
      <Text variant="tag" color={strong}>
        {chapter}
      </Text>
      <Icon name={icon} color={strong} size={size.smallIcon - 2} />
      <Shares spots={spots} height={6} />
    </Tap>
  );
}

/** Each status's share of some passages, the furthest first. */
function Shares({ spots, height }: { spots: Spot[]; height: number }) {
  const { tones, line } = usePalette();
  return (
    <View
      aria-hidden
      style={{
        flexDirection: 'row',
        alignSelf: 'stretch',
        height,
        gap: 1,
        borderRadius: radius.pill,
        overflow: 'hidden',
      }}
    >
      {[...STATUSES].reverse().map((status) => {
        const flex = spots.filter((spot) => spot.status === status).length;
        return (
          flex > 0 && (
            <View
              key={status}
              style={{ flex, backgroundColor: status === 'notStarted' ? line : tones[STATUS_LOOK[status].tone].vivid }}
            />
          )
        );
      })}
    </View>
  );
}
