import type { PassageView } from '@obt/sync';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '@/data';
import { formatWhen } from '@/i18n/format';
import { Column, Row, Text } from '@/ui';
import { Player } from './audio/Player';
import { directionOf } from './direction';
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

/** What was said and typed about a check: its own notes, then the replies, each under its author. */
export function Responses({ view, checkId }: { view: PassageView; checkId: string }) {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  return view.responses
    .filter((response) => response.checkId === checkId)
    .map((response) => {
      const take = view.scope.get('take', response.audioTakeId);
      const isReply = response.position !== view.scope.get('check', checkId)?.position;
      return (
        <Column key={response.id} gap="xs">
          {isReply && response.index === 0 && <Byline {...response} />}
          {take && (
            <Player
              label={t('checks.voiceNoteBy', { name: nameOf(response.authorId) })}
              passageId={view.passage.id}
              take={take}
            />
          )}
          {response.text !== null && (
            <Text selectable style={directionOf(response.text)}>
              {response.text}
            </Text>
          )}
        </Column>
      );
    });
}
