import { scopeOf, TEAM_SCOPE } from '@obt/rules';
import { router } from 'expo-router';
import { useNotices, usePhone } from '@/data';
import { useTranslation } from '@/i18n/words';
import { passageHref } from '@/shared/nextStep';
import { OpSummary } from '@/shared/OpSummary';
import { Banner, Button, Section, Stone } from '@/ui';

export function Notices() {
  const { t } = useTranslation();
  const phone = usePhone();
  const notices = useNotices();
  if (!notices?.length) return null;
  return (
    <Section title={t('sync.notices')}>
      {notices.map(({ op, result, unread }) => (
        <Stone key={op.id}>
          <OpSummary op={op} />
          <Banner icon="info" tone={unread ? 'caution' : 'plain'} text={t(`reason.${result.reason}`)} />
          {scopeOf(op) !== TEAM_SCOPE && (
            <Button
              kind="bare"
              icon="book"
              label={t('sync.openPassage')}
              onPress={() => router.push(`${passageHref(scopeOf(op))}?tab=checks`)}
            />
          )}
          {unread && (
            <Button
              kind="strong"
              icon="check"
              label={t('sync.understood')}
              onPress={() => phone.markNoticesRead([op.id])}
            />
          )}
        </Stone>
      ))}
    </Section>
  );
}
