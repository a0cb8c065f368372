import { PROMPTS, topic } from '@obt/scripture';
import { promptScopes, readStudyAudio } from '@obt/sync';
import { useList } from '@/data';
import { useTranslation } from '@/i18n/words';
import { RecorderNotice } from '@/shared/audio/RecorderNotice';
import { StudyAudio } from '@/shared/audio/StudyAudio';
import { SyncBadge } from '@/shared/SyncBadge';
import { useHelpLanguage } from '@/shared/useHelpLanguage';
import { EmptyState, ProgressBar, Screen, Stone, Text } from '@/ui';

/** A coordinator says each screen's help in the team's language. */
export function Prompts() {
  const { t } = useTranslation();
  const { languageId = null, chooser } = useHelpLanguage();
  const done = Object.keys(useList('prompts', readStudyAudio, promptScopes(languageId)) ?? {}).length;
  const count = t('help.recorded', { done, total: PROMPTS.length });
  return (
    <Screen title={t('help.button')} subtitle={count} end={<SyncBadge />}>
      <RecorderNotice />
      {chooser}
      {!languageId && <EmptyState icon="language" title={t('progress.empty')} />}
      {languageId && <Text quiet>{t('help.recordText')}</Text>}
      {languageId && <ProgressBar label={count} percent={(100 * done) / PROMPTS.length} />}
      {languageId &&
        PROMPTS.map((prompt, index) => (
          <Stone key={prompt} gap="s">
            <Text>{t(`prompt.${prompt}`)}</Text>
            <StudyAudio
              topic={topic.prompt(languageId, prompt)}
              label={t('help.prompt', { number: index + 1 })}
              script={t(`prompt.${prompt}`)}
            />
          </Stone>
        ))}
    </Screen>
  );
}
