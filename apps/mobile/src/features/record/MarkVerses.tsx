import { pausesIn, snapToPause } from '@obt/audio';
import { verseMarksOf, type Take, type VerseMark } from '@obt/rules';
import { chapterOf, formatSpan, splitVerses, verseLabel, type Span } from '@obt/scripture';
import { audioFileId, type PassageView } from '@obt/sync';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useCommands, useLevels, useMe, useServices } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Player } from '@/shared/audio/Player';
import { directionOf } from '@/shared/direction';
import { loadImporter } from '@/shared/importer';
import { NotHere } from '@/shared/NotHere';
import { Button, Chip, EmptyState, goBack, Loading, Row, Screen, Stone, Text, useToast } from '@/ui';

export function MarkVerses({ view }: { view: PassageView }) {
  const { t } = useTranslation();
  const { passage, text, scope } = view;
  const take = scope.get('take', passage.keptTakeId);
  const queryFn = async () => (await loadImporter()).versesOf(passage, text?.sourceText ?? '');
  const verses = useQuery({ queryKey: ['verses', passage.id, text?.editId], queryFn }).data;
  if (!take) return <NotHere />;
  if (!verses) return <Loading />;
  return verses.length > 1 ? (
    <Marking key={take.id} view={view} take={take} verses={verses.slice(1)} />
  ) : (
    <Screen help="verses" title={t('verses.title')}>
      <EmptyState icon="verses" title={t('verses.none')} />
    </Screen>
  );
}

/** `verses` lacks the first, which starts with the take. */
function Marking({ view: { passage, scope, text }, take, verses }: { view: PassageView; take: Take; verses: Span[] }) {
  const { t } = useTranslation();
  const { player } = useServices();
  const { run } = useCommands();
  const toast = useToast();
  const fileId = audioFileId(useMe().orgId, take.id);
  const levels = useLevels(take.id);
  const marks = verseMarksOf(scope, take);
  const markOf = ({ from }: Span) => marks.find(({ verse }) => verse === from);
  const [at, setAt] = useState(verses.findIndex((verse) => !markOf(verse)));
  const current = verses[at];
  const crosses = verses.some(({ from }) => chapterOf(from) !== passage.chapter);
  const labelOf = (verse: Span) => (crosses ? formatSpan(verse) : verseLabel(verse));
  const words = splitVerses(text?.sourceText ?? '', passage.chapter ?? 1).find(
    ({ from }) => from === current?.from,
  )?.text;
  const save = (changed: VerseMark[]) => run('markVerses', { passageId: passage.id, takeId: take.id, marks: changed });

  async function mark({ from }: Span) {
    const playback = player.playback.get();
    if (playback?.fileId !== fileId || !levels) return toast({ text: t('checks.playFirst'), icon: 'play' });
    const snappedMs = snapToPause(pausesIn(levels), playback.positionMs);
    // A short verse must not share the pause of the one before it.
    const isTaken = snappedMs === 0 || marks.some(({ verse, atMs }) => verse < from && atMs === snappedMs);
    const atMs = Math.min(take.audio.durationMs, isTaken ? Math.round(playback.positionMs) : snappedMs);
    const inOrder = marks.filter((other) => (other.verse - from) * (other.atMs - atMs) > 0);
    if (await save([...inOrder, { verse: from, atMs }])) setAt(at + 1);
  }

  function choose(index: number) {
    setAt(index);
    const before = marks.filter(({ verse }) => verse < (verses[index]?.from ?? 0)).at(-1);
    if (levels) void player.play(fileId, before?.atMs ?? 0);
  }

  const footer = current ? (
    <Button
      kind="main"
      icon="markStart"
      label={t('verses.starts', { verse: labelOf(current) })}
      onPress={() => mark(current)}
    />
  ) : (
    <Button kind="main" icon="check" label={t('common.done')} onPress={goBack} />
  );
  return (
    <Screen help="verses" title={passage.reference} subtitle={t('verses.title')} footer={footer}>
      <Stone gap="s">
        <Text quiet>{t('verses.hint')}</Text>
        <Player
          label={t('record.translation')}
          passageId={passage.id}
          take={take}
          marksMs={marks.map(({ atMs }) => atMs)}
          eager
        />
      </Stone>
      {words && (
        <Stone tone="record">
          <Text variant="scripture" numberOfLines={3} style={directionOf(words)}>
            {words.trim()}
          </Text>
        </Stone>
      )}
      <Row gap="xs" wrap role="radiogroup" aria-label={t('verses.title')}>
        {verses.map((verse, index) => (
          <Chip
            key={verse.from}
            role="radio"
            icon={markOf(verse) ? 'pin' : 'markStart'}
            tone={markOf(verse) ? 'good' : 'record'}
            label={labelOf(verse)}
            selected={index === at}
            onPress={() => choose(index)}
          />
        ))}
      </Row>
      {current && markOf(current) && (
        <Button
          kind="bare"
          icon="trash"
          label={t('verses.remove', { verse: labelOf(current) })}
          onPress={() => save(marks.filter(({ verse }) => verse !== current.from))}
        />
      )}
    </Screen>
  );
}
