import type { Answers, Question, Step } from '@obt/rules';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { question } from '@/i18n/en';
import { Choices, TextField } from '@/ui';
import { MAX_NOTE_LENGTH } from './Composer';

const DEFAULT_QUESTIONS: Record<Step, Partial<Record<keyof typeof question, Question['type']>>> = {
  peer: { peerComplete: 'yesno', peerNatural: 'yesno', peerTerms: 'yesno' },
  backTranslation: { backSameMeaning: 'yesno', backDifferences: 'text' },
  community: { communityRetell: 'text', communityClear: 'yesno', communityNatural: 'yesno' },
  consultant: { consultantFaithful: 'yesno', consultantAdvice: 'text' },
};

export const questionsFor = (t: TFunction, step: Step): Question[] =>
  Object.entries(DEFAULT_QUESTIONS[step]).map(([id, type]) => ({
    id,
    type,
    text: t(`question.${id as keyof typeof question}`),
  }));

/** Leaves out the answers to other questions, and those left blank. */
export const answersTo = (questions: Question[], answers: Answers): Answers =>
  Object.fromEntries(
    Object.entries(answers).filter(([id, value]) => value !== '' && questions.some((asked) => asked.id === id)),
  );

interface Props {
  question: Question;
  answers: Answers;
  onChange(answers: Answers): void;
}

export function QuestionField({ question: { id, text, type }, answers, onChange }: Props) {
  const { t } = useTranslation();
  const answer = (value: boolean | string) => onChange({ ...answers, [id]: value });
  if (type === 'text') {
    return (
      <TextField
        label={text}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={String(answers[id] ?? '')}
        onChangeText={answer}
      />
    );
  }
  return (
    <Choices<boolean | string>
      label={text}
      grow
      choices={[
        { value: true, label: t('checks.yes'), icon: 'approve', tone: 'good' },
        { value: false, label: t('checks.no'), icon: 'no', tone: 'danger' },
      ]}
      value={answers[id]}
      onChange={answer}
    />
  );
}
