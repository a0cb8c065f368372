import type { About, Take } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import { useRef, type ReactNode } from 'react';
import { useCommands, useRecorder, useServices } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Column, IconButton, RoundButton, Row, Stone, Text, TextField, useToast } from '@/ui';
import { FaultTag } from '../audio/FaultTag';
import { Player } from '../audio/Player';
import { RecorderNotice } from '../audio/RecorderNotice';
import { MAX_NOTE_LENGTH, useUnsentNotes } from './unsent';

export function UnsentNote({ passageId, take, children }: { passageId: string; take: Take; children?: ReactNode }) {
  const { t } = useTranslation();
  const { run } = useCommands();
  const toast = useToast();
  const label = t('checks.voiceNote');

  async function remove() {
    const args = { passageId, takeId: take.id };
    if (!(await run('deleteNote', args))) return;
    toast({
      text: t('checks.noteDeleted'),
      icon: 'trash',
      action: { label: t('common.undo'), run: () => run('restoreTake', args) },
    });
  }

  return (
    <Stone gap="s">
      {children}
      <FaultTag fault={take.fault} />
      <Row gap="xs" style={{ alignItems: 'flex-start' }}>
        <Column grow>
          <Player label={label} passageId={passageId} take={take} />
        </Column>
        <IconButton icon="trash" label={t('record.delete', { label })} onPress={remove} />
      </Row>
    </Stone>
  );
}

interface Props {
  view: PassageView;
  /** The question that they answer, or what they reply to. */
  about?: About;
}

export function UnsentNotes({ view, about }: Props) {
  const notes = useUnsentNotes(
    view,
    ({ pin, questionId, listener, replyTo }) =>
      !pin && questionId === about?.questionId && listener === about?.listener && replyTo === about?.replyTo,
  );
  return (
    <>
      <RecorderNotice />
      {notes.map((take) => (
        <UnsentNote key={take.id} passageId={view.passage.id} take={take} />
      ))}
    </>
  );
}

/** Records while it is held, or from one tap to the next. */
export function NoteButton({ view, about, isMain }: Props & { isMain?: boolean }) {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const record = useRecorder();
  const isHeld = useRef(false);
  const start = () => void record({ passageId: view.passage.id, kind: 'note', about });
  return (
    <RoundButton
      large
      kind={isMain ? 'main' : 'strong'}
      icon="record"
      label={t(about?.questionId ? 'checks.sayAnswer' : 'checks.recordNote')}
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
  );
}

export function VoiceNotes(props: Props) {
  const { t } = useTranslation();
  return (
    <>
      <UnsentNotes {...props} />
      <Row centered>
        <NoteButton {...props} />
        <Text variant="label">{t('checks.holdOrTap')}</Text>
      </Row>
    </>
  );
}

export function Composer({ text, onText, ...notes }: Props & { text: string; onText(text: string): void }) {
  const { t } = useTranslation();
  return (
    <>
      <VoiceNotes {...notes} />
      <TextField label={t('checks.orType')} multiline maxLength={MAX_NOTE_LENGTH} value={text} onChangeText={onText} />
    </>
  );
}
