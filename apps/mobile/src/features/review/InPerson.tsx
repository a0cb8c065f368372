import { zodResolver } from '@hookform/resolvers/zod';
import { fields, STEPS, type Answers } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useCommands, useMe, usePreference } from '@/data';
import { useTranslation } from '@/i18n/words';
import { useNotes, useUnsentNotes, type Typed } from '@/shared/notes/unsent';
import { Composer } from '@/shared/notes/VoiceNotes';
import { PartStones } from '@/shared/PartStones';
import { useDraft } from '@/shared/useDraft';
import { Banner, Button, Choices, FormField, Loading, Screen, Section, stageLook, useToast } from '@/ui';
import { Heard, showTimeline } from './Heard';
import { UnsentPins } from './Pins';
import { answersTo, QuestionField, questionsFor } from './QuestionField';

const schema = z.object({
  step: z.enum(STEPS),
  heldOn: z.string().trim().pipe(fields.calendarDate),
  place: fields.name,
  participants: z.string().transform(Number).pipe(fields.participants),
  ledBy: fields.name,
  answers: z.custom<Answers>(),
  text: z.string(),
  typed: z.custom<Typed[]>(),
  outcome: z.enum(['approved', 'returned']),
});
type Values = Partial<z.input<typeof schema>>;

const daysAgo = (days: number) => dayjs().subtract(days, 'day').format('YYYY-MM-DD');

export function InPerson({ view }: { view: PassageView }) {
  const { member } = useMe();
  const [saved, save] = usePreference<Values>(member.id, `inPerson ${view.passage.id}`, {});
  if (!saved) return <Loading />;
  const step = STEPS.find((each) => each === view.standing.step) ?? 'community';
  const blank = {
    step,
    heldOn: daysAgo(0),
    place: '',
    participants: '',
    ledBy: member.displayName,
    answers: {},
    text: '',
    typed: [],
  };
  return <Form view={view} defaultValues={{ ...blank, ...saved }} onDraft={save} />;
}

function Form({
  view,
  defaultValues,
  onDraft,
}: {
  view: PassageView;
  defaultValues: Values;
  onDraft(values?: Values): unknown;
}) {
  const { t } = useTranslation();
  const { run, newId } = useCommands();
  const toast = useToast();
  const gatherNotes = useNotes(view);
  const spoken = useUnsentNotes(view, ({ questionId }) => !!questionId);
  const [asked, setAsked] = useState(0);
  // The check is about what was in force when the coordinator began.
  const [{ draft, back, step: awaited }] = useState(view.standing);
  const { control, setValue, handleSubmit, subscribe, formState } = useForm<
    z.input<typeof schema>,
    unknown,
    z.output<typeof schema>
  >({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const [step, heldOn, answers, text, typed, outcome] = useWatch({
    control,
    name: ['step', 'heldOn', 'answers', 'text', 'typed', 'outcome'],
  });
  useDraft(subscribe, onDraft);

  const passageId = view.passage.id;
  const questions = questionsFor(t, view, step);
  const jotter = { typed, onChange: (changed: Typed[]) => setValue('typed', changed) };
  const question = questions[Math.min(asked, questions.length - 1)];
  const isAnswered = (id: string) => (answers[id] ?? '') !== '' || spoken.some(({ about }) => about?.questionId === id);
  const submit = handleSubmit(
    async ({ step, answers, text, typed, outcome, ...inPerson }) => {
      const heard = {
        step,
        submissionId: draft?.id ?? null,
        backSubmissionId: (step === 'backTranslation' && back?.id) || null,
      };
      const said = {
        questions,
        answers: answersTo(questions, answers),
        notes: gatherNotes(...typed, { text }),
        outcome,
        inPerson,
      };
      if (
        !(await run('logInPersonCheck', {
          passageId,
          checkId: newId(),
          ...heard,
          ...said,
          meantToCount: step === awaited,
        }))
      )
        return;
      showTimeline(passageId);
      await onDraft(undefined);
    },
    () => toast({ text: t('checks.fixFields'), icon: 'warning' }),
  );

  const checked = { shouldValidate: formState.isSubmitted };
  const types = STEPS.filter((each) => each !== 'consultant' || view.project.steps.includes(each));
  return (
    <Screen
      help="inPerson"
      title={t('checks.logInPerson')}
      subtitle={view.passage.reference}
      footer={<Button kind="main" icon="check" label={t('checks.saveCheck')} onPress={submit} />}
    >
      <Heard view={view} submission={draft} jotter={jotter} />
      <UnsentPins view={view} jotter={jotter} />
      <Choices
        label={t('checks.type')}
        choices={types.map((value) => ({ value, label: t(`step.${value}`), ...stageLook(value) }))}
        value={step}
        onChange={(value) => setValue('step', value)}
      />
      {step !== awaited && <Banner icon="info" tone="plain" text={t('checks.willNotMove')} />}
      <FormField
        control={control}
        name="heldOn"
        label={t('checks.date')}
        invalid={t('checks.dateInvalid')}
        keyboardType="numbers-and-punctuation"
      />
      <Choices
        label={t('checks.recentDays')}
        hideLabel
        choices={[
          { value: daysAgo(0), label: t('checks.today') },
          { value: daysAgo(1), label: t('checks.yesterday') },
        ]}
        value={heldOn}
        onChange={(value) => setValue('heldOn', value, checked)}
      />
      <FormField control={control} name="place" label={t('checks.place')} invalid={t('checks.placeInvalid')} />
      <FormField
        control={control}
        name="participants"
        label={t('checks.participants')}
        invalid={t('checks.participantsInvalid')}
        inputMode="numeric"
      />
      <FormField control={control} name="ledBy" label={t('checks.ledBy')} invalid={t('common.nameNeeded')} />
      <Section title={t('checks.questions')}>
        {questions.length > 1 && (
          <PartStones
            done={questions.map(({ id }) => isAnswered(id))}
            at={Math.min(asked, questions.length - 1)}
            onChange={setAsked}
            labels="checks.questionStone"
          />
        )}
        {question && (
          <QuestionField
            key={question.id}
            view={view}
            question={question}
            answers={answers}
            onChange={(given) => setValue('answers', given)}
          />
        )}
      </Section>
      <Section title={t('checks.summary')}>
        <Composer view={view} text={text} onText={(words) => setValue('text', words)} />
      </Section>
      <Choices<'approved' | 'returned'>
        label={t('checks.outcome')}
        grow
        choices={[
          { value: 'approved', label: t('checks.approved'), icon: 'approve', tone: 'good' },
          { value: 'returned', label: t('checks.returned'), icon: 'returned', tone: 'caution' },
        ]}
        value={outcome}
        error={formState.errors.outcome && t('checks.outcomeNeeded')}
        onChange={(value) => setValue('outcome', value, checked)}
      />
    </Screen>
  );
}
