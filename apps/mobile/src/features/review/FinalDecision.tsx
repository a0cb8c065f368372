import type { ArgsOf, Submission } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAudioPlace, useCommands, useMe, usePreference } from '@/data';
import { SyncBadge } from '@/shared/SyncBadge';
import { Banner, Button, Loading, Row, Screen, Section, stageLook, Tag } from '@/ui';
import { Composer, useNotes } from './Composer';
import { Heard, NothingToDecide, showTimeline, SourceOnRequest } from './Heard';

/** Final approval or, for a passage that has it, reopening. */
export function FinalDecision({ view }: { view: PassageView }) {
  const { status, draft } = view.standing;
  const [subject, setSubject] = useState<{ draft: Submission; isApproved: boolean }>();
  if (!subject && draft && (status === 'readyForApproval' || status === 'approved')) {
    setSubject({ draft, isApproved: status === 'approved' });
  }
  return subject ? <Decision view={view} {...subject} /> : <NothingToDecide view={view} />;
}

function Decision({ view, draft, isApproved }: { view: PassageView; draft: Submission; isApproved: boolean }) {
  const { t } = useTranslation();
  const { run, newId } = useCommands();
  const gatherNotes = useNotes(view);
  const [text, setText] = usePreference(useMe().memberId, `final ${draft.id}`, '');
  const place = useAudioPlace(draft.takeId);
  const { passage, project, standing } = view;
  if (text === undefined || !place) return <Loading />;

  const decide = (outcome: ArgsOf<'decideFinal'>['outcome']) => async () => {
    const args = { passageId: passage.id, checkId: newId(), submissionId: draft.id, outcome, notes: gatherNotes(text) };
    if (!(await run('decideFinal', args))) return;
    showTimeline(passage.id);
    await setText(undefined);
  };

  const lacksAudio = !isApproved && place === 'elsewhere';
  const footer = isApproved ? (
    <Button kind="main" icon="returned" label={t('checks.reopen')} onPress={decide('reopened')} />
  ) : (
    <>
      <Button
        kind="caution"
        icon="returned"
        label={t('checks.return')}
        disabled={lacksAudio}
        onPress={decide('returned')}
      />
      <Button kind="main" icon="final" label={t('checks.approve')} disabled={lacksAudio} onPress={decide('approved')} />
    </>
  );
  return (
    <Screen
      title={passage.reference}
      subtitle={t(isApproved ? 'checks.reopen' : 'step.final')}
      end={<SyncBadge />}
      footer={footer}
    >
      <Heard view={view} submissions={[draft, standing.back]} />
      {lacksAudio && <Banner icon="download" tone="caution" text={t('checks.needsAudio')} />}
      {passage.flags.map((flag) => (
        <Banner key={flag} icon="flag" tone="caution" text={t(`flag.${flag}`)} />
      ))}
      <Row gap="xs" wrap>
        {project.steps.map((step) => (
          <Tag key={step} icon="check" tone={stageLook(step).tone} label={t(`step.${step}`)} />
        ))}
      </Row>
      <Section title={t('checks.response')}>
        <Composer view={view} text={text} onText={setText} />
      </Section>
      <SourceOnRequest view={view} />
    </Screen>
  );
}
