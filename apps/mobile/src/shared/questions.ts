import type { Project, Question, Step } from '@obt/rules';
import type { TFunction } from 'i18next';
import type { question } from '@/i18n/en';

const DEFAULT_QUESTIONS: Record<Step, Partial<Record<keyof typeof question, Question['type']>>> = {
  peer: { peerComplete: 'yesno', peerNatural: 'yesno', peerTerms: 'yesno' },
  backTranslation: { backSameMeaning: 'yesno', backDifferences: 'text' },
  community: { communityRetell: 'text', communityClear: 'yesno', communityNatural: 'yesno' },
  consultant: { consultantFaithful: 'yesno', consultantAdvice: 'text' },
};

export const templateOf = (t: TFunction, { questions }: Project, step: Step): Question[] =>
  questions[step] ??
  Object.entries(DEFAULT_QUESTIONS[step]).map(([id, type]) => ({
    id,
    type,
    text: t(`question.${id as keyof typeof question}`),
  }));
