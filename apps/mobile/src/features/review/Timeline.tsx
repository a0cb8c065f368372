import type { Check, Submission } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import type { ReactNode } from 'react';
import { useCan, useCommands } from '@/data';
import { formatDate } from '@/i18n/format';
import { useTranslation } from '@/i18n/words';
import { Player } from '@/shared/audio/Player';
import { Byline } from '@/shared/Byline';
import { Reply } from '@/shared/notes/Reply';
import { GeneralNotes, PinnedNote, pinsOf } from '@/shared/notes/Responses';
import { Button, Column, EmptyState, Pebble, Row, stageLook, Stone, Tag, Text, type Look } from '@/ui';
import { Answers } from './Answers';
import { Changes } from './Changes';
import { Independence, labelOf } from './Heard';

/** A passage's submissions and checks, newest first. */
export function Timeline({ view }: { view: PassageView }) {
  const { t } = useTranslation();
  const entries = [...view.submissions, ...view.checks].sort((a, b) => b.position - a.position);
  if (entries.length === 0) return <EmptyState icon="checks" title={t('checks.empty')} text={t('checks.emptyText')} />;
  return entries.map((entry) =>
    'outcome' in entry ? (
      <CheckCard key={entry.id} view={view} check={entry} />
    ) : (
      <SubmissionCard key={entry.id} view={view} submission={entry} />
    ),
  );
}

function Card({
  look,
  title,
  entry,
  children,
}: {
  look: Look;
  title: string;
  entry: Check | Submission;
  children: ReactNode;
}) {
  return (
    <Stone role="group" aria-label={title}>
      <Row>
        <Pebble {...look} />
        <Column gap="xs" grow>
          <Text variant="label">{title}</Text>
          <Byline {...entry} />
        </Column>
      </Row>
      {children}
    </Stone>
  );
}

function SubmissionCard({ view, submission }: { view: PassageView; submission: Submission }) {
  const { t } = useTranslation();
  const { run } = useCommands();
  const { id: submissionId, kind, late, withdrawn } = submission;
  const take = view.scope.get('take', submission.takeId);
  const marksMs = view.responses.flatMap(({ about }) =>
    about?.pin?.takeId === submission.takeId ? about.pin.atMs : [],
  );
  const isInForce = [view.standing.draft, view.standing.back].some((other) => other?.takeId === submission.takeId);
  const canCount = useCan('coordinate') && late && !withdrawn && !isInForce && view.passage.status !== 'approved';
  return (
    <Card look={stageLook(kind === 'draft' ? 'record' : kind)} title={t(`checks.${kind}`)} entry={submission}>
      {late && <Tag icon="time" tone="caution" label={t('checks.late')} />}
      {withdrawn && <Tag icon="returned" label={t('checks.withdrawn')} />}
      <Independence view={view} submission={submission} />
      {take && <Player label={labelOf(t, submission)} passageId={view.passage.id} take={take} marksMs={marksMs} />}
      <Changes view={view} submission={submission} />
      {canCount && (
        <Button
          icon="flag"
          label={t('checks.makeItCount')}
          onPress={() => run('countLateSubmission', { passageId: view.passage.id, submissionId })}
        />
      )}
    </Card>
  );
}

function CheckCard({ view, check }: { view: PassageView; check: Check }) {
  const { t } = useTranslation();
  const { run } = useCommands();
  const { id: checkId, step, outcome, effect, inPerson, moreAnswers } = check;
  const isReturn = outcome !== 'approved';
  const canCount =
    useCan('coordinate') && effect === 'late' && isReturn && check.submissionId === view.standing.draft?.id;
  return (
    <Card look={stageLook(step)} title={t(`step.${step}`)} entry={check}>
      <Row gap="xs" wrap>
        <Tag
          icon={isReturn ? 'returned' : 'approve'}
          tone={isReturn ? 'danger' : 'good'}
          label={t(`checks.${outcome}`)}
        />
        {inPerson && <Tag icon="place" label={t('checks.inPerson')} />}
        {moreAnswers && <Tag icon="community" label={t('checks.listeners', { count: moreAnswers.length + 1 })} />}
        {effect !== 'counts' && <Tag icon="time" tone="caution" label={t(`checks.${effect}`)} />}
      </Row>
      {inPerson && (
        <Text quiet>
          {t('checks.heldDetail', { ...inPerson, date: formatDate(t, inPerson.heldOn), count: inPerson.participants })}
        </Text>
      )}
      <Answers view={view} check={check} />
      {pinsOf(view, checkId).map((note) => (
        <PinnedNote key={note.id} view={view} note={note} />
      ))}
      <GeneralNotes view={view} checkId={checkId} />
      {canCount && (
        <Button
          icon="flag"
          label={t('checks.makeItCount')}
          onPress={() => run('countLateReturn', { passageId: view.passage.id, checkId })}
        />
      )}
      <Reply view={view} checkId={checkId} />
    </Card>
  );
}
