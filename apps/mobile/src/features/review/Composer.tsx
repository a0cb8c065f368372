import type { Note } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommands, useMe, useRecorder, useServices } from '@/data';
import { FaultTag } from '@/shared/audio/FaultTag';
import { Player } from '@/shared/audio/Player';
import { RecorderNotice } from '@/shared/audio/RecorderNotice';
import { Column, IconButton, RoundButton, Row, Stone, Text, TextField, useToast } from '@/ui';

export const MAX_NOTE_LENGTH = 10_000;

/** A voice note is a take from the moment it is spoken, so those not yet sent outlive Back and a flat battery. */
const unsentNotes = ({ takes }: PassageView, memberId: string) =>
  takes.filter((take) => take.kind === 'note' && take.authorId === memberId && !take.shared && take.deletedAt === null);

/** Gives the function that gathers the member's voice notes and typed words for a command. */
export function useNotes(view: PassageView): (text: string) => Note[] {
  const { memberId } = useMe();
  const { newId } = useCommands();
  return (text) => [
    ...unsentNotes(view, memberId).map((take) => ({ id: newId(), takeId: take.id })),
    ...(text.trim() ? [{ id: newId(), text }] : []),
  ];
}

export function VoiceNotes({ view }: { view: PassageView }) {
  const { t } = useTranslation();
  const { memberId } = useMe();
  const { recorder } = useServices();
  const { run } = useCommands();
  const record = useRecorder();
  const toast = useToast();
  const isHeld = useRef(false);
  const passageId = view.passage.id;
  const label = t('checks.voiceNote');
  const start = () => void record({ passageId, kind: 'note' });

  async function remove(takeId: string) {
    if (!(await run('deleteNote', { passageId, takeId }))) return;
    const action = { label: t('common.undo'), run: () => run('restoreTake', { passageId, takeId }) };
    toast({ text: t('checks.noteDeleted'), icon: 'trash', action });
  }

  return (
    <>
      <RecorderNotice />
      {unsentNotes(view, memberId).map((take) => (
        <Stone key={take.id} gap="s">
          <FaultTag fault={take.fault} />
          <Row gap="xs" style={{ alignItems: 'flex-start' }}>
            <Column grow>
              <Player label={label} passageId={passageId} take={take} />
            </Column>
            <IconButton icon="trash" label={t('record.delete', { label })} onPress={() => remove(take.id)} />
          </Row>
        </Stone>
      ))}
      <Row centered>
        <RoundButton
          large
          kind="strong"
          icon="record"
          label={t('checks.recordNote')}
          onPress={start}
          onLongPress={() => {
            isHeld.current = true;
            start();
          }}
          onPressOut={() => {
            // Letting go before the microphone is live, as under a permission prompt, counts as a tap.
            if (isHeld.current && recorder.state.get().is === 'live') void recorder.stop();
            isHeld.current = false;
          }}
        />
        <Text variant="label">{t('checks.holdOrTap')}</Text>
      </Row>
    </>
  );
}

export function Composer({ view, text, onText }: { view: PassageView; text: string; onText(text: string): void }) {
  const { t } = useTranslation();
  return (
    <>
      <VoiceNotes view={view} />
      <TextField label={t('checks.orType')} multiline maxLength={MAX_NOTE_LENGTH} value={text} onChangeText={onText} />
    </>
  );
}
