import { listKeptTakes } from '@obt/sync';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useList, useServices, useWatched } from '@/data';
import { formatDuration } from '@/i18n/format';
import { useTranslation } from '@/i18n/words';
import { bookName, chapterName } from '@/shared/books';
import { filterFrom, listenHref } from '@/shared/places';
import { ShareButton } from '@/shared/ShareButton';
import {
  Banner,
  Button,
  IconButton,
  ListRow,
  Loading,
  Pebble,
  ProgressBar,
  RoundButton,
  Row,
  Screen,
  STATUS_LOOK,
  Text,
} from '@/ui';
import { useListening, type Heard } from './useListening';

/** A chapter or a book, from its kept takes, without stopping. */
export function Listen() {
  const { t } = useTranslation();
  const filter = filterFrom(useLocalSearchParams());
  const items = useList('keptTakes', listKeptTakes, filter);
  if (!items) return <Loading />;
  const title = chapterName(t, filter.book ?? null, filter.chapter);
  const wholeBook = filter.chapter && (
    <Button
      kind="bare"
      icon="book"
      label={t('listen.wholeBook', { name: bookName(t, filter.book ?? null) })}
      onPress={() => router.replace(listenHref({ ...filter, chapter: undefined }))}
    />
  );
  return (
    <Playlist title={title} items={items}>
      {filter.chapter && <ShareButton what={filter} name={title} />}
      {wholeBook}
    </Playlist>
  );
}

function Playlist({ title, items, children }: { title: string; items: Heard[]; children: ReactNode }) {
  const { t } = useTranslation();
  const { at, isPlaying, unavailable, play, pause } = useListening(items);
  const lengthOf = (some: Heard[]) => some.reduce((sum, { take }) => sum + (take?.audio.durationMs ?? 0), 0);
  const totalMs = lengthOf(items);
  const missing = items.filter(({ take }) => !take).length;
  const footer = totalMs > 0 && (
    <>
      <Position label={title} startMs={lengthOf(items.slice(0, Math.max(0, at)))} totalMs={totalMs} />
      <Row>
        <Row grow />
        <RoundButton
          large
          kind="main"
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'listen.pause' : 'listen.play')}
          onPress={() => (isPlaying ? pause() : play(Math.max(0, at)))}
        />
        <Row grow style={{ justifyContent: 'flex-end' }}>
          <IconButton
            kind="river"
            icon="skip"
            label={t('listen.next')}
            disabled={at < 0}
            onPress={() => play(at + 1, 0)}
          />
        </Row>
      </Row>
    </>
  );
  return (
    <Screen help="listen" title={title} subtitle={t('listen.title')} footer={footer}>
      {missing > 0 && <Banner icon="info" tone="plain" text={t('listen.missing', { count: missing })} />}
      {items.map(({ passage, take }, index) => {
        const isUnavailable = unavailable.includes(passage.id);
        const look =
          index === at
            ? ({ icon: 'loud', tone: 'river' } as const)
            : isUnavailable
              ? ({ icon: 'offline', tone: 'plain' } as const)
              : STATUS_LOOK[passage.status];
        return (
          <ListRow
            key={passage.id}
            start={<Pebble {...look} size={44} lit={index === at} />}
            title={passage.reference}
            detail={
              !take
                ? t('listen.noTake')
                : isUnavailable
                  ? t('listen.unavailable')
                  : formatDuration(take.audio.durationMs)
            }
            onPress={take && (() => play(index, 0))}
          />
        );
      })}
      {children}
    </Screen>
  );
}

function Position({ label, startMs, totalMs }: { label: string; startMs: number; totalMs: number }) {
  const heardMs = startMs + (useWatched(useServices().player.playback)?.positionMs ?? 0);
  return (
    <>
      <ProgressBar label={label} percent={(100 * heardMs) / totalMs} tone="river" height={8} />
      <Text variant="detail" centered>{`${formatDuration(heardMs)} / ${formatDuration(totalMs)}`}</Text>
    </>
  );
}
