import { listFlagged } from '@obt/sync';
import { router } from 'expo-router';
import { useCan, useList } from '@/data';
import { useTranslation } from '@/i18n/words';
import { ListRow, Pebble, Section } from '@/ui';
import { passageHref } from './nextStep';

const SHOWN = 20;

export function Flagged({ projectIds }: { projectIds?: string[] }) {
  const { t } = useTranslation();
  const flagged = useList('flagged', listFlagged, SHOWN, projectIds);
  if (!useCan('coordinate') || !flagged?.length) return null;
  return (
    <Section title={t('home.flagged')}>
      {flagged.map(({ id, reference, flags }) => (
        <ListRow
          key={id}
          start={<Pebble icon="flag" tone="caution" />}
          title={reference}
          detail={flags.map((flag) => t(`flag.${flag}`)).join('. ')}
          onPress={() => router.push(`${passageHref(id)}?tab=checks`)}
        />
      ))}
    </Section>
  );
}
