import type { Check, Submission } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan, useCommands, useMe, usePreference } from '@/data';
import { formatDate } from '@/i18n/format';
import { Byline, Responses } from '@/shared/Responses';
import {
  Button,
  Column,
  EmptyState,
  Icon,
  Pebble,
  Row,
  stageLook,
  Stone,
  Tag,
  Text,
  usePalette,
  useToast,
  type Look,
} from '@/ui';
import { Composer, useNotes } from './Composer';
import { SubmissionPlayer } from './Heard';

/** A passage's submissions and checks, newest first. */
export function Timeline({ view }: { view: PassageView }) {
  const { t } = useTranslation();
  const [replyingTo, setReplyingTo] = useState<string>();
  const entries = [...view.submissions, ...view.checks].sort((a, b) => b.position - a.position);
  if (entries.length === 0) return <EmptyState icon="checks" title={t('checks.empty')} text={t('checks.emptyText')} />;
  return entries.map((entry) =>
    'outcome' in entry ? (
      <CheckCard key={entry.id} view={view} check={entry}>
        {replyingTo === entry.id ? (
          <Reply view={view} checkId={entry.id} onSent={() => setReplyingTo(undefined)} />
        ) : (
          <Button
            kind="bare"
            icon="reply"
            label={t('checks.reply')}
            onPress={() => setReplyingTo(entry.id)}
            style={{ alignSelf: 'flex-start' }}
          />
        )}
      </CheckCard>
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
  const canCount = useCan('coordinate') && late && !withdrawn && view.passage.status !== 'approved';
  return (
    <Card look={stageLook(kind === 'draft' ? 'record' : kind)} title={t(`checks.${kind}`)} entry={submission}>
      {late && <Tag icon="time" tone="caution" label={t('checks.late')} />}
      {withdrawn && <Tag icon="returned" label={t('checks.withdrawn')} />}
      <SubmissionPlayer view={view} submission={submission} />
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

function CheckCard({ view, check, children }: { view: PassageView; check: Check; children: ReactNode }) {
  const { t } = useTranslation();
  const { run } = useCommands();
  const { id: checkId, step, outcome, effect, inPerson, questions, answers } = check;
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
        {effect !== 'counts' && <Tag icon="time" tone="caution" label={t(`checks.${effect}`)} />}
      </Row>
      {inPerson && (
        <Text quiet>
          {t('checks.heldDetail', { ...inPerson, date: formatDate(t, inPerson.heldOn), count: inPerson.participants })}
        </Text>
      )}
      {questions.map(
        ({ id, text }) => Object.hasOwn(answers, id) && <Answer key={id} question={text} answer={answers[id] ?? ''} />,
      )}
      <Responses view={view} checkId={checkId} />
      {canCount && (
        <Button
          icon="flag"
          label={t('checks.makeItCount')}
          onPress={() => run('countLateReturn', { passageId: view.passage.id, checkId })}
        />
      )}
      {children}
    </Card>
  );
}

function Answer({ question, answer }: { question: string; answer: boolean | string }) {
  const { t } = useTranslation();
  const { tones } = usePalette();
  const asked = (
    <Text variant="detail" quiet style={{ flexGrow: 1 }}>
      {question}
    </Text>
  );
  if (typeof answer === 'string') {
    return (
      <Column gap="xs">
        {asked}
        <Text selectable>{answer}</Text>
      </Column>
    );
  }
  const color = tones[answer ? 'good' : 'danger'].strong;
  return (
    <Row gap="s">
      {asked}
      <Icon name={answer ? 'approve' : 'no'} color={color} />
      <Text variant="tag" color={color} style={{ flexShrink: 0 }}>
        {t(answer ? 'checks.yes' : 'checks.no')}
      </Text>
    </Row>
  );
}

function Reply({ view, checkId, onSent }: { view: PassageView; checkId: string; onSent(): void }) {
  const { t } = useTranslation();
  const { run } = useCommands();
  const toast = useToast();
  const gatherNotes = useNotes(view);
  const [text = '', setText] = usePreference<string>(useMe().memberId, `reply ${checkId}`, '');

  async function send() {
    const notes = gatherNotes(text);
    if (notes.length === 0) return toast({ text: t('checks.replyEmpty'), icon: 'record' });
    if (!(await run('replyToCheck', { passageId: view.passage.id, checkId, notes }))) return;
    await setText(undefined);
    onSent();
  }

  return (
    <>
      <Composer view={view} text={text} onText={setText} />
      <Button kind="strong" icon="send" label={t('checks.send')} onPress={send} />
    </>
  );
}
