import type { Submission, Take } from '@obt/rules';
import { audioFileId, type BackPart, type PassageView } from '@obt/sync';
import { useState, type ReactNode } from 'react';
import { useCommands, useMe, useRecorder, useServices } from '@/data';
import { useTranslation } from '@/i18n/words';
import { FaultTag } from '@/shared/audio/FaultTag';
import { Player } from '@/shared/audio/Player';
import { RecorderNotice } from '@/shared/audio/RecorderNotice';
import { PartStones } from '@/shared/PartStones';
import { RoundButton, Row, Stone, Tag, Text } from '@/ui';
import { Returned } from './Returned';
import { useSplice, type Work } from './work';

interface Props {
  view: PassageView;
  work: Work;
  draft: Submission;
  take: Take;
  parts: BackPart[];
  children(footer: ReactNode, body: ReactNode): ReactNode;
}

/** Hear a part, say it back, next. Submitting joins what was said into one take. */
export function PartByPart({ view, work, draft, take, parts, children }: Props) {
  const { t } = useTranslation();
  const { player } = useServices();
  const { orgId } = useMe();
  const { runAll, newId } = useCommands();
  const record = useRecorder();
  const splice = useSplice(work.passageId);
  const firstOpen = parts.findIndex(({ said }) => !said);
  const [at, setAt] = useState(Math.max(0, firstOpen));
  const { passageId } = work;
  const { range, said, isCarried } = parts[at] ?? (parts[0] as BackPart);

  const hear = ({ fromMs, toMs } = range) => void player.play(audioFileId(orgId, take.id), fromMs, toMs);

  function goOn() {
    const later = parts.findIndex((part, index) => index > at && !part.said);
    const next = later < 0 ? firstOpen : later;
    setAt(next);
    hear(parts[next]?.range);
  }

  async function submit() {
    const takeId = await splice(
      parts.flatMap((part) => part.said ?? []),
      { draftId: draft.id, ranges: parts.map((part) => part.range) },
    );
    if (!takeId) return;
    const args = { passageId, takeId };
    await runAll([
      { command: 'keepTake', args },
      { command: 'submitBackTranslation', args: { ...args, submissionId: newId() } },
    ]);
  }

  const side = { style: { flex: 1 }, kind: said ? 'main' : 'plain', disabled: !said } as const;
  const footer = (
    <Row gap="xs" style={{ alignItems: 'flex-start' }}>
      <RoundButton
        kind="backTranslation"
        icon="peer"
        label={t('record.hearPart')}
        onPress={() => hear()}
        style={side.style}
      />
      <RoundButton
        large
        kind={said ? 'strong' : 'main'}
        icon="record"
        label={t('record.record')}
        onPress={() => void record({ passageId, kind: 'backTranslation', basisId: draft.id, covers: range })}
      />
      {firstOpen < 0 ? (
        <RoundButton {...side} icon="send" label={t('record.submit')} onPress={submit} />
      ) : (
        <RoundButton {...side} icon="next" label={t('common.next')} onPress={goOn} />
      )}
    </Row>
  );
  return children(
    footer,
    <>
      <RecorderNotice />
      <PartStones done={parts.map((part) => !!part.said)} at={at} onChange={setAt} />
      <Stone gap="s">
        <Text variant="label">{t('record.partOf', { number: at + 1, count: parts.length })}</Text>
        <Player key={at} label={t('record.translation')} passageId={passageId} take={take} range={range} />
      </Stone>
      {said ? (
        <Stone gap="s" tone="backTranslation">
          <Text variant="label">{t('record.backTranslation')}</Text>
          {isCarried ? (
            <Tag icon="check" tone="good" label={t('record.carried')} />
          ) : (
            <FaultTag fault={said.take.fault} />
          )}
          <Player
            key={`${said.take.id} ${at}`}
            label={t('record.backTranslation')}
            passageId={passageId}
            take={said.take}
            range={said}
            eager
          />
        </Stone>
      ) : (
        <Text quiet centered>
          {t('record.backPromptText')}
        </Text>
      )}
      {work.returned && <Returned view={view} work={work} canMend={false} />}
    </>,
  );
}
