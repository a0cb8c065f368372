import type { Response } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import { useCan, useCommands, useNameOf } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Player } from '@/shared/audio/Player';
import { GeneralNotes, PinnedNote, Responses, responsesOf } from '@/shared/notes/Responses';
import { Banner, Button, Chip, Column, Pebble, Row, Stone } from '@/ui';
import { useMendNote } from './useMendNote';
import type { Work } from './work';

/** What the checker sent back, as a list to work through. `canMend` is false where parts are said again in another way. */
export function Returned({ view, work, canMend = true }: { view: PassageView; work: Work; canMend?: boolean }) {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const { returnCheck: check, pins } = work;
  if (!check) return null;
  const title = t('record.returnedBy', { name: nameOf(check.authorId) });
  return (
    <>
      <Banner
        icon="returned"
        tone="caution"
        title={title}
        text={
          pins.length > 0
            ? t('record.pinsDone', { done: pins.filter(({ done }) => done).length, count: pins.length })
            : undefined
        }
      >
        <GeneralNotes view={view} checkId={check.id} />
        <Responses view={view} responses={responsesOf(view, check.id, ({ questionId }) => questionId)} />
      </Banner>
      {pins.map((note) => (
        <Stone key={note.id}>
          <PinnedNote view={view} note={note}>
            <Remedy view={view} work={work} note={note} canMend={canMend} />
          </PinnedNote>
        </Stone>
      ))}
    </>
  );
}

function Remedy({ view, work, note, canMend }: { view: PassageView; work: Work; note: Response; canMend: boolean }) {
  const { t } = useTranslation();
  const { run } = useCommands();
  const pinned = view.scope.get('take', note.about?.pin?.takeId);
  if (!useCan('record')) return null;
  const tick = (done: boolean) => run('tickNote', { passageId: work.passageId, responseId: note.id, done });
  return (
    <>
      {canMend && pinned?.kind === work.kind && !note.done && <Mend view={view} work={work} note={note} />}
      <Chip
        icon="check"
        tone="good"
        label={t('checks.done')}
        selected={!!note.done}
        onPress={() => void tick(!note.done)}
      />
    </>
  );
}

function Mend({ view, work, note }: { view: PassageView; work: Work; note: Response }) {
  const { t } = useTranslation();
  const mending = useMendNote(view, work, note);
  if (!mending) return null;
  const { take, range, sayAgain } = mending;
  return (
    <>
      <Row gap="s">
        <Pebble icon="cut" tone="record" size={32} lit />
        <Column grow>
          <Player label={t('record.partToMend')} passageId={work.passageId} take={take} range={range} eager />
        </Column>
      </Row>
      {work.pinToMend?.id !== note.id && (
        <Button kind="strong" icon="record" label={t('record.mend')} disabled={!range} onPress={sayAgain} />
      )}
    </>
  );
}
