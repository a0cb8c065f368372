import type { PassageText } from '@obt/rules';
import { topic } from '@obt/scripture';
import type { PassageView } from '@obt/sync';
import { router } from 'expo-router';
import { useCan, useServices, useWatched } from '@/data';
import { useTranslation } from '@/i18n/words';
import { MicrophoneBanner } from '@/shared/audio/RecorderNotice';
import { SourceAudio } from '@/shared/audio/SourceAudio';
import { StudyAudio } from '@/shared/audio/StudyAudio';
import { directionOf } from '@/shared/direction';
import { Markdown } from '@/shared/Markdown';
import { PassageScreen } from '@/shared/PassageScreen';
import { SourceText } from '@/shared/SourceText';
import { Banner, Button, Column, Fold, Later, Section, Stone, Text } from '@/ui';
import { Terms } from './Terms';

export function StudyTab({ view }: { view: PassageView }) {
  const { t } = useTranslation();
  const isAdmin = useCan('manage');
  const recorder = useWatched(useServices().recorder.state);
  const { text, passage, project } = view;
  const guideAudio = (
    <StudyAudio topic={topic.passage(project, passage, 'guide')} label={t('study.guide')} script={text?.guide} />
  );
  return (
    <PassageScreen view={view}>
      {recorder.is === 'stopped' && <MicrophoneBanner cause={recorder.cause} />}
      {passage.title ? (
        <Text variant="heading" style={directionOf(passage.title)}>
          {passage.title}
        </Text>
      ) : null}
      <SourceAudio view={view} canRecord />
      {text?.sourceText ? <SourceText view={view} /> : <Banner icon="book" tone="plain" text={t('passage.noSource')} />}
      <Later>
        {text && text.terms.length > 0 && <Terms terms={text.terms} languageId={project.languageId} />}
        {text?.guide ? (
          <Section title={t('passage.guide')}>
            {guideAudio}
            <Stone>
              <Markdown text={text.guide} />
            </Stone>
          </Section>
        ) : (
          guideAudio
        )}
        {text && text.questions.length > 0 && <Questions text={text} />}
        {project.credits ? (
          <Fold icon="info" label={t('study.credits')}>
            <Text variant="detail" quiet selectable>
              {project.credits}
            </Text>
          </Fold>
        ) : null}
        {isAdmin && (
          <Button
            kind="bare"
            icon="edit"
            label={t('passage.edit')}
            onPress={() => router.push(`/setup/passage/${passage.id}`)}
          />
        )}
      </Later>
    </PassageScreen>
  );
}

function Questions({ text: { questions } }: { text: PassageText }) {
  const { t } = useTranslation();
  return (
    <Fold icon="question" label={t('study.questions', { count: questions.length })}>
      {questions.map(({ id, text, expected }, index) => (
        <Column key={id} gap="xs">
          <Stone gap="xs">
            <Text variant="label" style={directionOf(text)}>
              {text}
            </Text>
            {expected && (
              <Text quiet style={directionOf(expected)}>
                {expected}
              </Text>
            )}
          </Stone>
          <StudyAudio topic={topic.question(text)} label={t('study.question', { number: index + 1 })} script={text} />
        </Column>
      ))}
    </Fold>
  );
}
