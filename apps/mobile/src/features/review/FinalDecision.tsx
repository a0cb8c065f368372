import type { ArgsOf, Submission } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import { useState } from 'react';
import { useAudioPlace, useCommands, useMe, usePreference } from '@/data';
import { useTranslation } from '@/i18n/words';
import { useNotes, type Typed } from '@/shared/notes/unsent';
import { Composer } from '@/shared/notes/VoiceNotes';
import { SyncBadge } from '@/shared/SyncBadge';
import { Banner, Button, Loading, Row, Screen, Section, stageLook, Tag } from '@/ui';
import { Heard, NothingToDecide, showTimeline, SourceOnRequest } from './Heard';
import { UnsentPins } from './Pins';
import { Verdict } from './Verdict';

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
  const [said, save] = usePreference(useMe().memberId, `final ${draft.id}`, { text: '', typed: [] as Typed[] });
  const place = useAudioPlace(draft.takeId);
  const { passage, project, standing } = view;
  if (!said || !place) return <Loading />;
  const { text, typed } = said;
  const jotter = { typed, onChange: (changed: Typed[]) => void save({ text, typed: changed }) };

  const decide = (outcome: ArgsOf<'decideFinal'>['outcome']) => async () => {
    const args = {
      passageId: passage.id,
      checkId: newId(),
      submissionId: draft.id,
      outcome,
      notes: gatherNotes(...typed, { text }),
    };
    if (!(await run('decideFinal', args))) return;
    showTimeline(passage.id);
    await save(undefined);
  };

  const lacksAudio = !isApproved && place === 'elsewhere';
  const footer = isApproved ? (
    <Button kind="main" icon="returned" label={t('checks.reopen')} onPress={decide('reopened')} />
  ) : (
    <Verdict
      view={view}
      jotter={jotter}
      disabled={lacksAudio}
      onReturn={decide('returned')}
      onApprove={decide('approved')}
    />
  );
  return (
    <Screen
      help="decide"
      title={passage.reference}
      subtitle={t(isApproved ? 'checks.reopen' : 'step.final')}
      end={<SyncBadge />}
      footer={footer}
    >
      <Heard view={view} submission={draft} jotter={jotter} />
      <Heard view={view} submission={standing.back} jotter={jotter} />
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
        <Composer view={view} text={text} onText={(words) => void save({ text: words, typed })} />
        <UnsentPins view={view} jotter={jotter} />
      </Section>
      <SourceOnRequest view={view} />
    </Screen>
  );
}
