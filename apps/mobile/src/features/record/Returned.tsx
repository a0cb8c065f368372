import type { Response, Take } from '@obt/rules';
import { rangeToMend, type PassageView } from '@obt/sync';
import { useTranslation } from 'react-i18next';
import { useCan, useCommands, useLevels, useNameOf } from '@/data';
import { Player } from '@/shared/audio/Player';
import { GeneralNotes, PinnedNote, Responses, responsesOf } from '@/shared/notes/Responses';
import { Banner, Button, Chip, Stone } from '@/ui';
import { useMend, type Work } from './work';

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
      {canMend && pinned?.kind === work.kind && !note.done && (
        <Mend view={view} work={work} note={note} take={work.kept ?? pinned} onMended={() => tick(true)} />
      )}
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

/** Mends the kept take and keeps the result, so that one mend after another adds up. */
function Mend({
  view,
  work,
  note,
  take,
  onMended,
}: {
  view: PassageView;
  work: Work;
  note: Response;
  take: Take;
  onMended(): Promise<unknown>;
}) {
  const { t } = useTranslation();
  const { run } = useCommands();
  const mend = useMend(work);
  const levels = useLevels(take.id);
  const pin = note.about?.pin;
  if (!pin || take.audio.format !== 'm4a') return null;
  const range = levels && rangeToMend(view, pin, take, levels);

  async function sayAgain() {
    const takeId = range && (await mend(take, range));
    if (takeId && (await run('keepTake', { passageId: work.passageId, takeId }))) await onMended();
  }

  return (
    <Stone gap="s" tone="record">
      <Player label={t('record.partToMend')} passageId={work.passageId} take={take} range={range} eager />
      <Button
        kind={work.pinToMend?.id === note.id ? 'main' : 'strong'}
        icon="record"
        label={t('record.mend')}
        disabled={!range}
        onPress={sayAgain}
      />
    </Stone>
  );
}
