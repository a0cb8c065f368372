import { canReview, isRemark, stepToReview, type Answers, type ArgsOf, type Step, type Submission } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import { Fragment, useEffect, useState } from 'react';
import { useAudioPlace, useCommands, useMe, usePhone, usePreference } from '@/data';
import { useTranslation } from '@/i18n/words';
import { useNotes, useUnsentNotes, type Typed } from '@/shared/notes/unsent';
import { Composer, NoteButton, UnsentNotes, VoiceNotes } from '@/shared/notes/VoiceNotes';
import { SyncBadge } from '@/shared/SyncBadge';
import {
  Banner,
  Button,
  Column,
  goBack,
  Loading,
  ProgressBar,
  Row,
  Screen,
  Sheet,
  stageLook,
  Text,
  useToast,
} from '@/ui';
import { Changes } from './Changes';
import { Heard, NothingToDecide, showTimeline, SourceOnRequest } from './Heard';
import { UnsentPins } from './Pins';
import { answersTo, Asked, questionsFor, Thumbs, Written } from './QuestionField';
import { SideBySide } from './SideBySide';
import { Verdict } from './Verdict';

interface Subject {
  step: Step;
  draft: Submission;
  back: Submission | null;
}

export function Review({ view }: { view: PassageView }) {
  const { t } = useTranslation();
  const { member } = useMe();
  const { passage, standing } = view;
  const step = stepToReview(passage);
  // What the reviewer hears is fixed once found, so that their work is kept even if the passage moves on meanwhile.
  const [subject, setSubject] = useState<Subject>();
  if (!subject && step && standing.draft && standing.next === passage.next && canReview(member, passage)) {
    setSubject({ step, draft: standing.draft, back: step === 'backTranslation' ? standing.back : null });
  }
  return subject ? (
    <Questions view={view} {...subject} />
  ) : (
    <NothingToDecide view={view} why={step && t('passage.ownWork')} />
  );
}

/** `earlier` holds the answers of the listeners before this one, when the phone is handed around. */
const UNBEGUN = { page: 0, answers: {} as Answers, earlier: [] as Answers[], text: '', typed: [] as Typed[] };

/** With more questions than this, the way to the end is offered. */
const MANY_QUESTIONS = 4;

function Questions({ view, step, draft, back }: Subject & { view: PassageView }) {
  const { t } = useTranslation();
  const phone = usePhone();
  const me = useMe();
  const { run, newId } = useCommands();
  const toast = useToast();
  const gatherNotes = useNotes(view);
  const spoken = useUnsentNotes(view, ({ questionId }) => !!questionId);
  const [progress, save] = usePreference(me.memberId, `review ${step} ${(back ?? draft).id}`, UNBEGUN);
  const [asksWhatIsWrong, setAsksWhatIsWrong] = useState(false);
  const places = [useAudioPlace(draft.takeId), useAudioPlace((back ?? draft).takeId)];
  const passageId = view.passage.id;

  const isUnopened = view.passage.status === 'submitted' && view.standing.draft?.id === draft.id;
  useEffect(() => {
    if (isUnopened) void phone.run(me, 'openReview', { passageId, submissionId: draft.id });
  }, [isUnopened, phone, me, passageId, draft.id]);

  if (!progress) return <Loading />;
  const { page, answers, earlier, text, typed } = progress;
  const change = (fields: Partial<typeof UNBEGUN>) => void save({ ...progress, ...fields });
  const questions = questionsFor(t, view, step);
  const jotter = { typed, onChange: (changed: Typed[]) => change({ typed: changed }) };
  const notes = () => gatherNotes(...typed, { text });
  const question = questions[page];
  const about = { questionId: question?.id, listener: earlier.length || undefined };
  const answer = (given: Answers) => change({ answers: given });
  const isSpoken = spoken.some(
    ({ about: { questionId, listener } = {} }) => questionId === about.questionId && listener === about.listener,
  );
  const isAnswered = isSpoken || (question && (answers[question.id] ?? '') !== '');
  const lacksAudio = places.some((place) => place === undefined || place === 'elsewhere');

  async function decide(outcome: ArgsOf<'decideCheck'>['outcome']) {
    setAsksWhatIsWrong(false);
    const heard = { step, submissionId: draft.id, backSubmissionId: back?.id ?? null };
    const [first = {}, ...more] = [...earlier, answers].map((given) => answersTo(questions, given));
    const said = { questions, answers: first, moreAnswers: more.length > 0 ? more : undefined, notes: notes() };
    const checkId = newId();
    if (await run('decideCheck', { passageId, checkId, ...heard, ...said, outcome })) {
      showTimeline(passageId);
      await save(undefined);
    }
  }

  function sendBack() {
    if (!notes().some(isRemark)) return toast({ text: t('reason.noteNeeded'), icon: 'record' });
    return back ? setAsksWhatIsWrong(true) : decide('returned');
  }

  const next = (
    <Button
      kind={isAnswered ? 'main' : 'plain'}
      icon="next"
      label={t('common.next')}
      onPress={() => change({ page: page + 1 })}
    />
  );
  const footer =
    question?.type === 'text' ? (
      <Row>
        <NoteButton view={view} about={about} isMain={!isAnswered} />
        <Column grow>{next}</Column>
      </Row>
    ) : question ? (
      <>
        <Thumbs question={question} answers={answers} onChange={answer} />
        {next}
      </>
    ) : (
      <Verdict
        view={view}
        jotter={jotter}
        disabled={lacksAudio}
        onReturn={sendBack}
        onApprove={() => decide('approved')}
      />
    );
  const where = question ? t('checks.question', { number: page + 1, count: questions.length }) : t('checks.response');
  return (
    <Screen
      help={question ? 'question' : 'decide'}
      title={view.passage.reference}
      subtitle={t(`step.${step}`)}
      end={<SyncBadge />}
      onBack={() => (page > 0 ? change({ page: page - 1 }) : goBack())}
      footer={footer}
      page={page}
    >
      <Text variant="detail" quiet>
        {earlier.length > 0 && question ? `${t('checks.listener', { number: earlier.length + 1 })} · ${where}` : where}
      </Text>
      <ProgressBar
        label={where}
        percent={(100 * (page + 1)) / (questions.length + 1)}
        tone={stageLook(step).tone}
        height={6}
      />
      {question && <Asked key={question.id} view={view} question={question} />}
      {back ? (
        <SideBySide view={view} draft={draft} back={back} jotter={jotter} />
      ) : (
        <Heard view={view} submission={draft} jotter={jotter} />
      )}
      {page === 0 && earlier.length === 0 && (
        <Changes view={view} submission={draft} startsOpen={step === view.project.steps[0]} />
      )}
      {!question && lacksAudio && <Banner icon="download" tone="caution" text={t('checks.needsAudio')} />}
      {question && (
        <Fragment key={`answer ${question.id}`}>
          {question.type === 'text' ? (
            <UnsentNotes view={view} about={about} />
          ) : (
            <VoiceNotes view={view} about={about} />
          )}
          <Written question={question} answers={answers} onChange={answer} />
        </Fragment>
      )}
      {question && questions.length > MANY_QUESTIONS && (
        <Button
          kind="bare"
          icon="skip"
          label={t('checks.skipRest')}
          onPress={() => change({ page: questions.length })}
        />
      )}
      {!question && step === 'community' && questions.length > 0 && (
        <Button
          kind="community"
          icon="handOver"
          label={t('checks.nextListener')}
          onPress={() => change({ page: 0, answers: {}, earlier: [...earlier, answers] })}
        />
      )}
      {!question && <Composer view={view} text={text} onText={(words) => change({ text: words })} />}
      <UnsentPins view={view} jotter={jotter} />
      <SourceOnRequest view={view} startsOpen={back !== null} />
      {asksWhatIsWrong && (
        <Sheet title={t('checks.whatIsWrong')} onClose={() => setAsksWhatIsWrong(false)}>
          <Button
            kind="backTranslation"
            icon="backTranslation"
            label={t('checks.redoBack')}
            onPress={() => decide('redoBackTranslation')}
          />
          <Button kind="record" icon="record" label={t('checks.redoTranslation')} onPress={() => decide('returned')} />
        </Sheet>
      )}
    </Screen>
  );
}
