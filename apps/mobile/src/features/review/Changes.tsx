import { changesBetween, type Submission } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import { useWaveform } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Player } from '@/shared/audio/Player';
import { PinnedNote, pinsOf } from '@/shared/notes/Responses';
import { Column, Fold, Stone, Tag, usePalette, Waveform } from '@/ui';

/** A cut has nothing to play, so a little of each side of it is heard. */
const AROUND_CUT_MS = 1_500;
const BARS = 60;

/** What differs from the submission before this one, to hear before and after, with the notes that asked for it. */
export function Changes({
  view,
  submission,
  startsOpen,
}: {
  view: PassageView;
  submission: Submission;
  startsOpen?: boolean;
}) {
  const { t } = useTranslation();
  const earlier = view.submissions
    .filter(({ kind, position, late }) => kind === 'draft' && position < submission.position && !late)
    .at(-1);
  const takes = { before: view.scope.get('take', earlier?.takeId), after: view.scope.get('take', submission.takeId) };
  if (!earlier || submission.kind !== 'draft' || !takes.before || !takes.after) return null;
  const changes = changesBetween(earlier.sources, submission.sources);
  const asked = view.checks
    .filter(({ submissionId }) => submissionId === earlier.id)
    .flatMap(({ id }) => pinsOf(view, id));
  const { durationMs } = takes.after.audio;
  const isAllNew = changes.some(({ after }) => after.toMs - after.fromMs >= durationMs);
  const label = isAllNew
    ? t('checks.allNew')
    : changes.length > 0
      ? t('checks.changed', { count: changes.length })
      : t('checks.unchanged');
  return (
    <Fold icon="cut" label={label} startsOpen={startsOpen && !isAllNew && changes.length > 0}>
      {changes.map((change, index) => (
        <Stone key={index} gap="s" tone="record" role="group" aria-label={t('checks.change', { number: index + 1 })}>
          <Where takeId={submission.takeId} lit={[change.after.fromMs / durationMs, change.after.toMs / durationMs]} />
          {(['before', 'after'] as const).map((side) => {
            const { fromMs, toMs } = change[side];
            const take = takes[side];
            const padMs = toMs - fromMs < AROUND_CUT_MS / 3 ? AROUND_CUT_MS : 0;
            const range = {
              fromMs: Math.max(0, fromMs - padMs),
              toMs: Math.min(take?.audio.durationMs ?? 0, toMs + padMs),
            };
            return (
              <Column key={side} gap="xs">
                <Tag
                  icon={side === 'before' ? 'time' : 'keep'}
                  tone={side === 'before' ? 'plain' : 'good'}
                  label={t(`checks.${side}`)}
                />
                {take && <Player label={t(`checks.${side}`)} passageId={view.passage.id} take={take} range={range} />}
              </Column>
            );
          })}
        </Stone>
      ))}
      {startsOpen && asked.length > 0 && (
        <Fold icon="pin" label={t('checks.askedFor', { count: asked.length })}>
          <Stone>
            {asked.map((note) => (
              <PinnedNote key={note.id} view={view} note={note} />
            ))}
          </Stone>
        </Fold>
      )}
    </Fold>
  );
}

/** The whole take, with the changed stretch lit. */
function Where({ takeId, lit }: { takeId: string; lit: [number, number] }) {
  const { tones, line } = usePalette();
  return (
    <Waveform bars={useWaveform(takeId, BARS)} lit={lit} color={tones.record.strong} restColor={line} height={28} />
  );
}
