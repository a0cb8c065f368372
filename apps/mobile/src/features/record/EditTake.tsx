import type { Take, TranslationKind } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useMe, usePlayback, useServices, useWaveform } from '@/data';
import { formatDuration } from '@/i18n/format';
import { useTranslation } from '@/i18n/words';
import { Player } from '@/shared/audio/Player';
import { RecorderNotice } from '@/shared/audio/RecorderNotice';
import { NotHere } from '@/shared/NotHere';
import { Button, goBack, Row, Screen, Stone, Text, usePalette, Waveform } from '@/ui';
import { canSplice, useMend, useSplice, workOn } from './work';

const BARS = 72;
const SHORTEST_PART_MS = 100;

export function EditTake({ view }: { view: PassageView }) {
  const { memberId } = useMe();
  const take = view.scope.get('take', useLocalSearchParams<{ takeId?: string }>().takeId);
  if (!take || take.kind === 'note' || take.kind === 'study' || !canSplice(take, memberId)) return <NotHere />;
  return <Editor view={view} take={take} kind={take.kind} />;
}

/** The person marks one part, then keeps only that part or says it again. */
function Editor({ view, take, kind }: { view: PassageView; take: Take; kind: TranslationKind }) {
  const { t } = useTranslation();
  const { phone, player } = useServices();
  const me = useMe();
  const palette = usePalette();
  const work = workOn(view, kind);
  const { passageId } = work;
  const splice = useSplice(passageId);
  const mend = useMend(work);
  const bars = useWaveform(take.id, BARS);
  const positionMs = usePlayback(take.id)?.positionMs;
  const { durationMs } = take.audio;
  const [{ fromMs, toMs }, setPart] = useState({ fromMs: 0, toMs: durationMs });
  const isMarked = (fromMs > 0 || toMs < durationMs) && toMs - fromMs >= SHORTEST_PART_MS;
  const label = t('record.take', { number: work.numberOf(take) });

  const mark = (end: 'start' | 'end', atMs = 0) =>
    setPart(
      end === 'start'
        ? { fromMs: atMs, toMs: toMs > atMs ? toMs : durationMs }
        : { fromMs: fromMs < atMs ? fromMs : 0, toMs: atMs },
    );
  const playPart = async () => player.play(await phone.fetchAudio(me, passageId, take), fromMs, toMs);
  const marking = { disabled: positionMs === undefined, style: { flexGrow: 1 } };
  return (
    <Screen
      help="edit"
      title={t('record.editTitle')}
      subtitle={`${view.passage.reference} · ${label}`}
      footer={
        <>
          <Button
            icon="cut"
            label={t('record.trim')}
            disabled={!isMarked}
            onPress={async () => (await splice([{ take, fromMs, toMs }])) && goBack()}
          />
          <Button
            kind="main"
            icon="record"
            label={t('record.mend')}
            disabled={!isMarked}
            onPress={async () => (await mend(take, { fromMs, toMs })) && goBack()}
          />
        </>
      }
    >
      <RecorderNotice />
      <Text quiet>{t('record.editHint')}</Text>
      <Stone gap="s">
        <Row gap="s" wrap style={{ direction: 'ltr' }}>
          <Button
            {...marking}
            kind="record"
            icon="markStart"
            label={t('record.startHere')}
            onPress={() => mark('start', positionMs)}
          />
          <Button
            {...marking}
            kind="record"
            icon="markEnd"
            label={t('record.endHere')}
            onPress={() => mark('end', positionMs)}
          />
        </Row>
        <Player label={label} passageId={passageId} take={take} eager />
      </Stone>
      {isMarked && (
        <Stone gap="s">
          <Text variant="label">{t('record.part', { from: formatDuration(fromMs), to: formatDuration(toMs) })}</Text>
          <Waveform
            bars={bars}
            lit={[fromMs / durationMs, toMs / durationMs]}
            color={palette.tones.record.strong}
            restColor={palette.line}
            height={56}
          />
          <Button icon="play" label={t('record.playPart')} onPress={playPart} />
        </Stone>
      )}
    </Screen>
  );
}
