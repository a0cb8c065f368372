import type { Take } from '@obt/rules';
import { whole, type PassageView } from '@obt/sync';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useMe } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Player } from '@/shared/audio/Player';
import { Button, Chip, goBack, Reorder, reordered, Row, Screen, Stone, Text } from '@/ui';
import { canSplice, useSplice, workOn } from './work';

export function JoinTakes({ view }: { view: PassageView }) {
  const { t } = useTranslation();
  const { memberId } = useMe();
  const work = workOn(view, useLocalSearchParams().kind === 'backTranslation' ? 'backTranslation' : 'draft');
  const splice = useSplice(work.passageId);
  const [rows, setRows] = useState(() =>
    [...work.on('shown'), ...work.on('folded')]
      .filter((take) => canSplice(take, memberId))
      .map((take) => ({ take, label: t('record.take', { number: work.numberOf(take) }), chosen: false })),
  );
  const chosen = rows.filter((row) => row.chosen).map(({ take }) => take);

  const toggle = (take: Take) =>
    setRows(rows.map((row) => (row.take === take ? { ...row, chosen: !row.chosen } : row)));

  return (
    <Screen
      help="joinTakes"
      title={t('record.joinTakes')}
      subtitle={view.passage.reference}
      footer={
        <Button
          kind="main"
          icon="join"
          label={t('record.joinChosen', { count: Math.max(1, chosen.length) })}
          disabled={chosen.length < 2}
          onPress={async () => (await splice(chosen.map(whole))) && goBack()}
        />
      }
    >
      <Text quiet>{t('record.joinHint')}</Text>
      {rows.map(({ take, label, chosen: isChosen }, index) => (
        <Stone key={take.id} gap="s" tone={isChosen ? 'river' : undefined}>
          <Row gap="xs" wrap>
            <Chip
              label={label}
              icon={isChosen ? 'check' : 'add'}
              selected={isChosen}
              onPress={() => toggle(take)}
              grow
            />
            <Reorder
              label={label}
              index={index}
              count={rows.length}
              onMove={(to) => setRows(reordered(rows, index, to))}
            />
          </Row>
          <Player label={label} passageId={work.passageId} take={take} />
        </Stone>
      ))}
    </Screen>
  );
}
