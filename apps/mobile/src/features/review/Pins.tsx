import { REACTION_MS } from '@obt/audio';
import type { About, Range, Take } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import { useState } from 'react';
import { useRecorder, useServices } from '@/data';
import { formatDuration } from '@/i18n/format';
import { useTranslation } from '@/i18n/words';
import { Player } from '@/shared/audio/Player';
import { MAX_NOTE_LENGTH, useUnsentNotes, type Typed } from '@/shared/notes/unsent';
import { UnsentNote } from '@/shared/notes/VoiceNotes';
import { Button, IconButton, Row, Sheet, Stone, Tag, Text, TextField, useToast } from '@/ui';

/** The typed notes of a decision that is not yet made. Its spoken ones are takes. */
export interface Jotter {
  typed: Typed[];
  onChange(typed: Typed[]): void;
}

interface Props {
  view: PassageView;
  take: Take;
  label: string;
  range?: Range;
  jotter: Jotter;
}

/** A player on which a checker pins notes: they tap, and speak or type. */
export function PinningPlayer({ view, take, label, range, jotter }: Props) {
  const { t } = useTranslation();
  const { player } = useServices();
  const record = useRecorder();
  const toast = useToast();
  const [typing, setTyping] = useState<Typed>();
  const passageId = view.passage.id;
  const notes = [...useUnsentNotes(view, ({ pin }) => !!pin), ...jotter.typed];
  const marksMs = notes.flatMap(({ about }) => (about?.pin?.takeId === take.id ? about.pin.atMs : []));

  /** A part is short, so a note on one that has finished playing goes on its end. */
  const pinning = (positionMs: number | undefined, make: (about: About) => unknown) => () => {
    const atMs = positionMs ?? range?.toMs;
    if (atMs === undefined) return toast({ text: t('checks.playFirst'), icon: 'play' });
    player.pause();
    // A tap at the very start of a part can't be about the part before.
    const earliestMs = range ? range.fromMs + REACTION_MS : 0;
    void make({ pin: { takeId: take.id, atMs: Math.round(Math.max(earliestMs, atMs)) } });
  };

  const speak = (about: About) => record({ passageId, kind: 'note', about });

  function keepTyped() {
    if (typing?.text.trim()) jotter.onChange([...jotter.typed, typing]);
    setTyping(undefined);
  }

  return (
    <>
      <Player
        label={label}
        passageId={passageId}
        take={take}
        range={range}
        marksMs={marksMs}
        onPin={(atMs) => pinning(atMs, speak)()}
        eager
      >
        {(positionMs) => (
          <Row gap="s">
            <Button
              kind="danger"
              icon="pin"
              label={t('checks.pinHere')}
              aria-label={t('checks.pinOn', { label })}
              onPress={pinning(positionMs, speak)}
              style={{ flex: 1 }}
            />
            <IconButton
              kind="plain"
              icon="type"
              label={t('checks.typePinOn', { label })}
              onPress={pinning(positionMs, (about) => setTyping({ text: '', about }))}
            />
          </Row>
        )}
      </Player>
      {typing && (
        <Sheet title={t('checks.pinAt', { time: formatDuration(typing.about?.pin?.atMs ?? 0) })} onClose={keepTyped}>
          <TextField
            label={t('checks.yourNote')}
            multiline
            autoFocus
            maxLength={MAX_NOTE_LENGTH}
            value={typing.text}
            onChangeText={(text) => setTyping({ ...typing, text })}
          />
          <Button kind="main" icon="pin" label={t('common.save')} onPress={keepTyped} />
        </Sheet>
      )}
    </>
  );
}

/** The pins that will go with the decision. */
export function UnsentPins({ view, jotter: { typed, onChange } }: Pick<Props, 'view' | 'jotter'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const spoken = useUnsentNotes(view, ({ pin }) => !!pin);
  const tag = (about?: About) => (
    <Tag icon="pin" tone="danger" label={t('checks.pinAt', { time: formatDuration(about?.pin?.atMs ?? 0) })} />
  );

  function remove(note: Typed) {
    onChange(typed.filter((other) => other !== note));
    toast({
      text: t('checks.pinDeleted'),
      icon: 'trash',
      action: { label: t('common.undo'), run: () => onChange(typed) },
    });
  }

  return (
    <>
      {spoken.map((take) => (
        <UnsentNote key={take.id} passageId={view.passage.id} take={take}>
          {tag(take.about)}
        </UnsentNote>
      ))}
      {typed.map(
        (note, index) =>
          note.about?.pin && (
            <Stone key={index} gap="s">
              {tag(note.about)}
              <Row gap="xs">
                <Text style={{ flex: 1 }}>{note.text}</Text>
                <IconButton
                  icon="trash"
                  label={t('record.delete', { label: t('checks.yourNote') })}
                  onPress={() => remove(note)}
                />
              </Row>
            </Stone>
          ),
      )}
    </>
  );
}
