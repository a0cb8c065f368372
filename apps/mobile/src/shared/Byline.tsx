import { useNameOf } from '@/data';
import { formatWhen } from '@/i18n/format';
import { useTranslation } from '@/i18n/words';
import { Row, Text } from '@/ui';
import { MemberAvatar } from './MemberAvatar';

export function Byline({ authorId, createdAt }: { authorId: string; createdAt: number }) {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  return (
    <Row gap="s">
      <MemberAvatar memberId={authorId} size={28} />
      <Text variant="detail" quiet>{`${nameOf(authorId)} · ${formatWhen(t, createdAt)}`}</Text>
    </Row>
  );
}
