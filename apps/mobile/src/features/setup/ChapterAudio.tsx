import type { Project } from '@obt/rules';
import { topic } from '@obt/scripture';
import type { InputFile } from '@obt/scripture/import';
import { useState } from 'react';
import { useMe, usePhone } from '@/data';
import { useTranslation } from '@/i18n/words';
import { loadImporter } from '@/shared/importer';
import { formatAmount } from '@/i18n/format';
import { system } from '@/platform/system';
import { attachAudio, type AttachOutcome } from '@/shared/audio/attach';
import { chapterName } from '@/shared/books';
import { useDroppedFiles } from '@/shared/desktop';
import { useProgress } from '@/shared/useProgress';
import { withProject } from '@/shared/withProject';
import { Banner, Button, EmptyState, goBack, ListRow, Pebble, Screen } from '@/ui';

interface Chosen {
  file: InputFile;
  named?: { book: string; chapter: number };
  outcome?: AttachOutcome | 'noChapter' | 'repeated';
}

const SHOWN = 200;

/** Attaches many files at once, each to the chapter that its name gives, after showing which that is. */
export const ChapterAudio = withProject(Attach);

function Attach({ project }: { project: Project }) {
  const { t } = useTranslation();
  const phone = usePhone();
  const me = useMe();
  const { track, bar } = useProgress();
  const [chosen, setChosen] = useState<Chosen[]>([]);
  const ready = chosen.filter(({ outcome }) => !outcome);

  useDroppedFiles(take);
  const choose = () => system.pickFiles('audio').then(take);

  async function take(files: InputFile[]) {
    const { chapterNamedBy } = await loadImporter();
    const seen = new Set<string>();
    setChosen(
      files.map((file) => {
        const named = chapterNamedBy(file.name);
        const isRepeated = seen.size === seen.add(JSON.stringify(named)).size;
        return { file, named, outcome: !named ? 'noChapter' : isRepeated ? 'repeated' : undefined };
      }),
    );
  }

  const attach = () =>
    track(t('setup.attaching'), async (report) => {
      for (const [index, { file, named }] of ready.entries()) {
        const outcome =
          named && (await attachAudio(phone, me, topic.chapter(project, named.book, named.chapter), file));
        setChosen((all) => all.map((each) => (each.file === file ? { ...each, outcome } : each)));
        await report((index + 1) / ready.length);
      }
    });

  const isFine = ({ outcome }: Chosen) => !outcome || outcome === 'attached' || outcome === 'alreadyThere';
  const amount = formatAmount(t, { takes: ready.length, bytes: ready.reduce((sum, { file }) => sum + file.size, 0) });
  const isDone = chosen.some(({ outcome }) => outcome === 'attached');
  return (
    <Screen
      title={t('setup.chapterAudio')}
      subtitle={project.name}
      footer={
        <>
          {bar}
          {ready.length > 0 && (
            <Button kind="main" icon="attach" label={t('setup.attach', { amount })} onPress={attach} />
          )}
          {ready.length === 0 && (
            <Button kind={isDone ? 'river' : 'main'} icon="loud" label={t('setup.chooseAudio')} onPress={choose} />
          )}
          {ready.length === 0 && isDone && (
            <Button kind="main" icon="check" label={t('common.done')} onPress={goBack} />
          )}
        </>
      }
    >
      {chosen.length === 0 && <EmptyState icon="loud" text={t('setup.chapterAudioText')} />}
      {[...chosen.filter((each) => !isFine(each)), ...chosen.filter(isFine)].slice(0, SHOWN).map((each, index) => (
        <ListRow
          key={index}
          start={
            <Pebble
              size={44}
              icon={!isFine(each) ? 'warning' : each.outcome ? 'done' : 'loud'}
              tone={!isFine(each) ? 'danger' : each.outcome ? 'good' : 'river'}
            />
          }
          title={each.named ? chapterName(t, each.named.book, each.named.chapter) : each.file.name}
          detail={each.outcome ? t(`study.attach.${each.outcome}`) : each.file.name}
        />
      ))}
      {chosen.length > SHOWN && (
        <Banner icon="info" tone="plain" text={t('setup.andMore', { count: chosen.length - SHOWN })} />
      )}
    </Screen>
  );
}
