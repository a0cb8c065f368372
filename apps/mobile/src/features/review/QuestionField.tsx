import type { Answers, Question, Step } from '@obt/rules';
import { topic } from '@obt/scripture';
import type { PassageView } from '@obt/sync';
import type { TFunction } from 'i18next';
import { useStudyAudio } from '@/data';
import { useTranslation } from '@/i18n/words';
import { StudyAudio } from '@/shared/audio/StudyAudio';
import { directionOf } from '@/shared/direction';
import { MAX_NOTE_LENGTH } from '@/shared/notes/unsent';
import { VoiceNotes } from '@/shared/notes/VoiceNotes';
import { templateOf } from '@/shared/questions';
import { useVoice } from '@/shared/useVoice';
import { Choices, Column, Fold, IconButton, Row, Text, TextField, useIsLargeText } from '@/ui';

/** The step's template, then, where listeners' understanding is tested, the passage's own. */
export const questionsFor = (t: TFunction, { project, text }: PassageView, step: Step): Question[] => [
  ...templateOf(t, project, step),
  ...((step === 'community' || step === 'consultant') && text ? text.questions : []),
];

/** Leaves out the answers to other questions, and those left blank. */
export const answersTo = (questions: Question[], answers: Answers): Answers =>
  Object.fromEntries(
    Object.entries(answers).filter(([id, value]) => value !== '' && questions.some((asked) => asked.id === id)),
  );

interface Props {
  view: PassageView;
  question: Question;
  answers: Answers;
  onChange(answers: Answers): void;
}

export function Thumbs({ question: { id, text, type }, answers, onChange }: Omit<Props, 'view'>) {
  const { t } = useTranslation();
  if (type !== 'yesno') return null;
  return (
    <Choices<boolean | string>
      label={text}
      hideLabel
      grow
      choices={[
        { value: true, label: t('checks.yes'), icon: 'approve', tone: 'good' },
        { value: false, label: t('checks.no'), icon: 'no', tone: 'danger' },
      ]}
      value={answers[id]}
      onChange={(value) => onChange({ ...answers, [id]: value })}
    />
  );
}

/** The question, to read or to hear. */
export function Asked({ view, question: { id, text } }: Pick<Props, 'view' | 'question'>) {
  const { t } = useTranslation();
  const isOwn = view.text?.questions.some((own) => own.id === id);
  const aloud = isOwn ? topic.question(text) : topic.templateQuestion(text);
  const isRecorded = useStudyAudio(aloud.scopeId)?.length;
  const { isSpeaking, say, stop } = useVoice();
  const isLarge = useIsLargeText();
  return (
    <>
      <Row gap="s" wrap={isLarge}>
        {!isRecorded && (
          <IconButton
            kind="river"
            icon={isSpeaking ? 'stop' : 'loud'}
            label={t('help.readAloud')}
            onPress={() => (isSpeaking ? stop() : say(text))}
          />
        )}
        <Text variant="heading" style={[directionOf(text), { flexGrow: 1 }]}>
          {text}
        </Text>
      </Row>
      <StudyAudio topic={aloud} label={t('checks.questionAloud')} canRecord={false} />
    </>
  );
}

/** For those who read: room to type an open answer, and the answer that is expected. */
export function Written({ question: { id, type, expected }, answers, onChange }: Omit<Props, 'view'>) {
  const { t } = useTranslation();
  const answer = (value: string) => onChange({ ...answers, [id]: value });
  return (
    <>
      {type === 'text' && (
        <TextField
          label={t('checks.orType')}
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={String(answers[id] ?? '')}
          onChangeText={answer}
        />
      )}
      {expected && (
        <Fold icon="guide" label={t('checks.expected')}>
          <Text style={directionOf(expected)}>{expected}</Text>
        </Fold>
      )}
    </>
  );
}

export function QuestionField({ view, ...field }: Props) {
  return (
    <Column role="group" aria-label={field.question.text}>
      <Asked view={view} question={field.question} />
      <Thumbs {...field} />
      <VoiceNotes view={view} about={{ questionId: field.question.id }} />
      <Written {...field} />
    </Column>
  );
}
