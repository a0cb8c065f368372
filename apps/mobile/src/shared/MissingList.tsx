import type { Missing } from '@obt/rules';
import { useTranslation } from '@/i18n/words';
import { Banner, Text } from '@/ui';

const MOST_NAMED = 12;

/** The passages that an export or a share lacks, by reason. */
export function MissingList({ missing }: { missing: Missing[] }) {
  const { t } = useTranslation();
  if (missing.length === 0) return <Banner icon="done" tone="good" text={t('exporting.nothingMissing')} />;
  return (
    <Banner icon="info" tone="caution" title={t('exporting.missing', { count: missing.length })}>
      {[...new Set(missing.map(({ why }) => why))].map((why) => {
        const references = missing.filter((one) => one.why === why).map(({ reference }) => reference);
        const named = references.length > MOST_NAMED ? [...references.slice(0, MOST_NAMED), '…'] : references;
        return (
          <Text key={why} variant="detail">
            {t('progress.count', { status: t(`missing.${why}`), passages: named.join('; ') })}
          </Text>
        );
      })}
    </Banner>
  );
}
