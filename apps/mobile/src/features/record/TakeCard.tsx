import type { Take } from '@obt/rules';
import { router } from 'expo-router';
import { memo } from 'react';
import { useAudioPlace, useCan, useCommands, useMe, useNameOf } from '@/data';
import { useTranslation } from '@/i18n/words';
import { FaultTag } from '@/shared/audio/FaultTag';
import { Player } from '@/shared/audio/Player';
import { passageHref } from '@/shared/nextStep';
import { Button, IconButton, Row, Stone, Tag, Text, useToast } from '@/ui';
import { canSplice, type Work } from './work';

interface Props {
  take: Take;
  work: Work;
  /** Keeping it is the thing to do now. */
  isNext?: boolean;
}

export function TakeCard({ take, work, isNext }: Props) {
  const { passageId, submission, submitCommand, hasVerses } = work;
  const facts = { passageId, submission, submitCommand, hasVerses, isKept: work.kept?.id === take.id };
  return <Card {...facts} take={take} number={work.numberOf(take)} isNext={isNext} />;
}

type Facts = Omit<Props, 'work'> &
  Pick<Work, 'passageId' | 'submission' | 'submitCommand' | 'hasVerses'> & { isKept: boolean; number: number };

/** `work` is new after every change to the passage, and these facts only after a change to this take. */
const Card = memo(function Card(facts: Facts) {
  const { take, passageId, hasVerses, isKept, number } = facts;
  const { t } = useTranslation();
  const { memberId } = useMe();
  const nameOf = useNameOf();
  const place = useAudioPlace(take.id);
  const canRecord = useCan('record');
  const isMine = canRecord && take.authorId === memberId;
  const label = t('record.take', { number });
  return (
    <Stone gap="s" tone={isKept ? 'good' : undefined} role="group" aria-label={label}>
      <Row gap="s" wrap>
        <Text variant="label" style={{ flexGrow: 1 }}>
          {take.authorId === memberId ? label : `${label} · ${nameOf(take.authorId)}`}
        </Text>
        {isKept && !isMine && <Tag icon="keep" tone="good" label={t('record.kept')} />}
        <FaultTag fault={take.fault} />
        {place === 'onPhone' && <Tag icon="phone" tone="caution" label={t('record.onPhone')} />}
        {place === 'sent' && isMine && <Tag icon="synced" tone="good" label={t('record.sent')} />}
      </Row>
      <Player label={label} passageId={passageId} take={take} />
      {isMine && <Actions {...facts} label={label} />}
      {canRecord && isKept && hasVerses && (
        <Button
          kind="bare"
          icon="verses"
          label={t('verses.title')}
          onPress={() => router.push(`${passageHref(passageId)}/verses`)}
        />
      )}
    </Stone>
  );
});

function Actions({
  take,
  passageId,
  submission,
  submitCommand: command,
  isKept,
  isNext,
  label,
}: Facts & { label: string }) {
  const { t } = useTranslation();
  const { run, runAll, newId } = useCommands();
  const toast = useToast();
  const args = { passageId, takeId: take.id };

  async function remove() {
    if (!(await run('deleteTake', args))) return;
    const resubmit =
      submission?.takeId === take.id ? ([{ command, args: { ...args, submissionId: newId() } }] as const) : [];
    const undo = () => runAll([{ command: isKept ? 'keepTake' : 'restoreTake', args }, ...resubmit]);
    toast({ text: t('record.deleted', { label }), icon: 'trash', action: { label: t('common.undo'), run: undo } });
  }

  if (take.deletedAt !== null || take.faint) {
    return <Button icon="returned" label={t('record.bringBack')} onPress={() => run('restoreTake', args)} />;
  }
  return (
    <Row gap="s" style={{ justifyContent: 'flex-end' }}>
      {(isKept || !submission) && (
        <Button
          kind={isKept ? 'strong' : isNext ? 'main' : 'river'}
          icon="keep"
          label={t(isKept ? 'record.kept' : 'record.keep')}
          onPress={() => isKept || run('keepTake', args)}
          style={{ flex: 1 }}
        />
      )}
      {!submission && canSplice(take, take.authorId) && (
        <IconButton
          icon="cut"
          label={t('record.edit', { label })}
          onPress={() => router.push(`${passageHref(passageId)}/edit?takeId=${take.id}`)}
        />
      )}
      <IconButton icon="trash" label={t('record.delete', { label })} onPress={remove} />
    </Row>
  );
}
