import type { KeyTerm } from '@obt/rules';
import { topic } from '@obt/scripture';
import { useState } from 'react';
import { useServices, useWatched } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Sheet, Stone, Text } from '@/ui';
import { StudyAudio } from './audio/StudyAudio';
import { Markdown } from './Markdown';

export function Gloss({ term, languageId, onClose }: { term: KeyTerm; languageId: string; onClose(): void }) {
  const { t } = useTranslation();
  const { is } = useWatched(useServices().recorder.state);
  const [wasIdle] = useState(is === 'idle' || is === 'stopped');
  // A sheet would cover the recorder that it has opened.
  if (wasIdle && is !== 'idle' && is !== 'stopped') return null;
  return (
    <Sheet title={term.term} onClose={onClose}>
      <StudyAudio
        kind="term"
        topic={topic.term(languageId, term)}
        label={t('study.ourWord')}
        script={term.term}
        canRecord={wasIdle}
      />
      <StudyAudio topic={topic.gloss(term)} label={t('study.meaning')} script={term.gloss} canRecord={wasIdle} />
      <Stone>{term.gloss ? <Markdown text={term.gloss} /> : <Text quiet>{t('passage.noGloss')}</Text>}</Stone>
    </Sheet>
  );
}
