import { assigneeOf, type Passage } from '@obt/rules';
import { listPassages, type PassageFilter } from '@obt/sync';
import { router } from 'expo-router';
import { createContext, use, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useList } from '@/data';
import { useTranslation } from '@/i18n/words';
import { chapterName } from '@/shared/books';
import { directionOf } from '@/shared/direction';
import { MemberAvatar } from '@/shared/MemberAvatar';
import { passageHref } from '@/shared/nextStep';
import { listenHref } from '@/shared/places';
import { Column, IconButton, ListRow, Row, space, STATUS_LOOK, Tag, Text } from '@/ui';

const PAGE = 40;
const ROWS_ON_A_SCREEN = 8;
const SCREENS_KEPT = 7;

export const OpenPassage = createContext<string | undefined>(undefined);

type Item = Passage | { heading: Passage };

export function PassageList({ filter, ifEmpty }: { filter: PassageFilter; ifEmpty: ReactNode }) {
  const [limit, setLimit] = useState(PAGE);
  const passages = useList('passages', listPassages, filter, limit);
  if (!passages) return null;
  if (passages.length === 0) return ifEmpty;

  const items = passages.flatMap((passage, index, all): Item[] => {
    const before = all[index - 1];
    return before?.book === passage.book && before.chapter === passage.chapter
      ? [passage]
      : [{ heading: passage }, passage];
  });

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => ('heading' in item ? `before ${item.heading.id}` : item.id)}
      contentContainerStyle={{ padding: space.l }}
      initialNumToRender={ROWS_ON_A_SCREEN}
      maxToRenderPerBatch={ROWS_ON_A_SCREEN / 2}
      windowSize={SCREENS_KEPT}
      onEndReached={() => passages.length === limit && setLimit(2 * limit)}
      onEndReachedThreshold={2}
      renderItem={renderItem}
    />
  );
}

const renderItem = ({ item }: { item: Item }) =>
  'heading' in item ? <Heading first={item.heading} /> : <PassageRow passage={item} />;

function Heading({ first: { projectId, book, chapter } }: { first: Passage }) {
  const { t } = useTranslation();
  const name = chapterName(t, book, chapter);
  return (
    <Row style={{ paddingStart: space.xs }}>
      <Text variant="heading" style={{ flex: 1 }}>
        {name}
      </Text>
      <IconButton
        icon="listen"
        label={t('listen.to', { name })}
        onPress={() => router.push(listenHref({ projectId, book, chapter: chapter ?? undefined }))}
      />
    </Row>
  );
}

function PassageRow({ passage }: { passage: Passage }) {
  const { t } = useTranslation();
  const step = t(`nextStep.${passage.next}`);
  const openId = use(OpenPassage);
  const isAside = openId !== undefined;
  const assigneeId = assigneeOf(passage);
  return (
    <Column style={{ paddingBottom: space.s }}>
      <ListRow
        title={passage.reference}
        detail={passage.next === 'done' ? step : t('project.next', { step })}
        end={assigneeId ? <MemberAvatar memberId={assigneeId} size={36} /> : undefined}
        selected={openId === passage.id}
        onPress={() => router[isAside ? 'replace' : 'push'](passageHref(passage.id))}
      >
        {passage.title ? (
          <Text variant="detail" numberOfLines={1} style={directionOf(passage.title)}>
            {passage.title}
          </Text>
        ) : null}
        <Row gap="xs" wrap>
          <Tag label={t(`status.${passage.status}`)} {...STATUS_LOOK[passage.status]} />
          {passage.returned && <Tag icon="returned" tone="danger" label={t('home.returned')} />}
        </Row>
      </ListRow>
    </Column>
  );
}
