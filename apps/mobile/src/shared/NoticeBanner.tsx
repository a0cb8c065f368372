import { router } from 'expo-router';
import { useNotices } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Banner, Button } from '@/ui';

/** Tells of changes that lost to a teammate's or were turned down: all of them, or one passage's. */
export function NoticeBanner({ passageId }: { passageId?: string }) {
  const { t } = useTranslation();
  const unread = useNotices()?.filter(({ op, unread }) => unread && (!passageId || op.args.passageId === passageId));
  if (!unread?.[0]) return null;
  return (
    <Banner icon="info" tone="caution" title={t('home.notices', { count: unread.length })}>
      <Button kind="strong" icon="next" label={t('home.seeWhy')} onPress={() => router.navigate('/sync')} />
    </Banner>
  );
}
