import type { About, Response } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import type { ReactNode } from 'react';
import { useNameOf } from '@/data';
import { formatDuration } from '@/i18n/format';
import { useTranslation } from '@/i18n/words';
import { Column, Pebble, Row, space, Tag, Text, usePalette } from '@/ui';
import { Player } from '../audio/Player';
import { Byline } from '../Byline';
import { directionOf } from '../direction';
import { MemberAvatar } from '../MemberAvatar';
import { Reply } from './Reply';

/** A check's responses that are about something, in order. */
export const responsesOf = (view: PassageView, checkId: string, fits: (about: About) => unknown) =>
  view.responses.filter((response) => response.checkId === checkId && fits(response.about ?? {}));

/** What was said and typed. A reply stands under its author. */
export function Responses({ view, responses }: { view: PassageView; responses: Response[] }) {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  return responses.map((response) => {
    const take = view.scope.get('take', response.audioTakeId);
    const isReply = response.position !== view.scope.get('check', response.checkId)?.position;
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

/** A check's notes on the passage as a whole, and the replies to them. */
export function GeneralNotes({ view, checkId }: { view: PassageView; checkId: string }) {
  const isGeneral = ({ pin, questionId, transcriptOf, replyTo = checkId }: About) =>
    !pin && !questionId && transcriptOf === undefined && replyTo === checkId;
  return <Responses view={view} responses={responsesOf(view, checkId, isGeneral)} />;
}

export const pinsOf = (view: PassageView, checkId: string) =>
  responsesOf(view, checkId, ({ pin }) => pin).sort((a, b) => (a.about?.pin?.atMs ?? 0) - (b.about?.pin?.atMs ?? 0));

/** Enough before the pin to know the sentence, and a little after. */
const SPOT_MS = { before: 4_000, after: 1_500 };

/** One pinned note: the spot, what was said about it, and the replies. */
export function PinnedNote({ view, note, children }: { view: PassageView; note: Response; children?: ReactNode }) {
  const { t } = useTranslation();
  const { tones } = usePalette();
  const { takeId, atMs = 0 } = note.about?.pin ?? {};
  const take = view.scope.get('take', takeId);
  const time = formatDuration(atMs);
  const label = t(take?.kind === 'backTranslation' ? 'checks.pinInBack' : 'checks.pinAt', { time });
  const range = {
    fromMs: Math.max(0, atMs - SPOT_MS.before),
    toMs: Math.min(take?.audio.durationMs ?? 0, atMs + SPOT_MS.after),
  };
  const edge = { borderStartWidth: 4, paddingStart: space.m, borderColor: tones[note.done ? 'good' : 'danger'].strong };
  return (
    <Column gap="s" role="group" aria-label={label} style={edge}>
      <Row gap="xs" wrap>
        <Tag tone="danger" label={label} />
        {note.done && <Tag icon="check" tone="good" label={t('checks.done')} />}
      </Row>
      {take && (
        <Row gap="s">
          <Pebble icon="pin" tone="danger" size={32} />
          <Column grow>
            <Player
              label={t('checks.spot', { time })}
              passageId={view.passage.id}
              take={take}
              range={range}
              marksMs={[atMs]}
            />
          </Column>
        </Row>
      )}
      <Row gap="s">
        <MemberAvatar memberId={note.authorId} size={32} />
        <Column grow>
          <Responses view={view} responses={[note]} />
        </Column>
      </Row>
      <Responses view={view} responses={responsesOf(view, note.checkId, ({ replyTo }) => replyTo === note.id)} />
      {children}
      <Reply view={view} checkId={note.checkId} replyTo={note.id} />
    </Column>
  );
}
