import { canWithdraw, type Take } from '@obt/rules';
import { whole, type PassageView } from '@obt/sync';
import { router } from 'expo-router';
import { useCan, useCommands, useMe } from '@/data';
import { useTranslation } from '@/i18n/words';
import { RecorderNotice } from '@/shared/audio/RecorderNotice';
import { passageHref } from '@/shared/nextStep';
import { SendPassage } from '@/shared/SendPassage';
import { Banner, Button, EmptyState, Fold, type IconName } from '@/ui';
import { Returned } from './Returned';
import { TakeCard } from './TakeCard';
import { joinableIn, nextMove, useSplice, type Work } from './work';

/** The takes of a draft or a back translation, newest first, under whatever the person must know about them. */
export function Takes({ view, work }: { view: PassageView; work: Work }) {
  const { t } = useTranslation();
  const canRecord = useCan('record');
  const { memberId } = useMe();
  const shown = work.on('shown');
  const joinable = joinableIn(work, memberId);
  const move = nextMove(work, memberId);
  const prompt = work.kind === 'draft' ? 'prompt' : 'backPrompt';
  return (
    <>
      {canRecord && !work.submission && <RecorderNotice />}
      {work.returned && <Returned view={view} work={work} />}
      {work.submission && <Submitted view={view} work={work} />}
      {work.submission && <SendPassage passageId={work.passageId} />}
      {shown.length === 0 && (
        <EmptyState
          icon="waveform"
          title={t(canRecord ? `record.${prompt}` : 'record.noTakes')}
          text={canRecord ? t(`record.${prompt}Text`) : undefined}
        />
      )}
      {canRecord && <JoinSitting passageId={work.passageId} sitting={joinable.sitting} isNext={move.is === 'join'} />}
      {[...shown].reverse().map((take) => (
        <TakeCard key={take.id} take={take} work={work} isNext={move.is === 'keep' && move.takeId === take.id} />
      ))}
      {canRecord && joinable.all.length > 1 && (
        <Button
          icon="join"
          label={t('record.joinTakes')}
          onPress={() => router.push(`${passageHref(work.passageId)}/join?kind=${work.kind}`)}
        />
      )}
      <Shelf work={work} name="folded" icon="join" />
      <Shelf work={work} name="faint" icon="quiet" />
      <Shelf work={work} name="trash" icon="trash" />
    </>
  );
}

function Submitted({ view, work: { submission, passageId } }: { view: PassageView; work: Work }) {
  const { t } = useTranslation();
  const { run } = useCommands();
  const { memberId } = useMe();
  const canRecord = useCan('record');
  if (!submission || !canRecord || submission.authorId !== memberId || !canWithdraw(view.scope, submission))
    return null;
  return (
    <Banner icon="send" tone="peer" title={t('record.submitted')}>
      <Button
        kind="bare"
        icon="returned"
        label={t('record.withdraw')}
        onPress={() => run('withdrawSubmission', { passageId, submissionId: submission.id })}
      />
    </Banner>
  );
}

/** One tap for the takes of the latest hands-free sitting. */
function JoinSitting({ passageId, sitting, isNext }: { passageId: string; sitting: Take[]; isNext: boolean }) {
  const { t } = useTranslation();
  const splice = useSplice(passageId);
  if (sitting.length < 2) return null;
  return (
    <Button
      kind={isNext ? 'main' : 'strong'}
      icon="join"
      label={t('record.joinSitting', { count: sitting.length })}
      onPress={() => splice(sitting.map(whole))}
    />
  );
}

/** Takes that are put away, one tap from being shown. */
function Shelf({ work, name, icon }: { work: Work; name: 'folded' | 'faint' | 'trash'; icon: IconName }) {
  const { t } = useTranslation();
  const takes: Take[] = work.on(name);
  if (takes.length === 0) return null;
  return (
    <Fold icon={icon} label={t(`record.${name}`, { count: takes.length })}>
      {takes.map((take) => (
        <TakeCard key={take.id} take={take} work={work} />
      ))}
    </Fold>
  );
}
