import { chapterTopics, topic } from '@obt/scripture';
import type { PassageView } from '@obt/sync';
import { useTranslation } from '@/i18n/words';
import { StudyAudio } from './StudyAudio';

/** The passage's own audio, and that of the chapters that it lies in. */
export function SourceAudio({
  view: { project, passage, text },
  canRecord,
}: {
  view: PassageView;
  canRecord: boolean;
}) {
  const { t } = useTranslation();
  return (
    <>
      <StudyAudio
        topic={topic.passage(project, passage, 'source')}
        label={t('study.source')}
        script={text?.sourceText}
        canRecord={canRecord}
      />
      {chapterTopics(project, passage).map(({ chapter, ...ofChapter }) => (
        <StudyAudio key={chapter} topic={ofChapter} label={t('study.chapter', { chapter })} canRecord={false} />
      ))}
    </>
  );
}
