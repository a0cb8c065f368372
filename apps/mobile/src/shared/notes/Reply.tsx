import type { PassageView } from '@obt/sync';
import { useState } from 'react';
import { useCommands, useMe, usePreference } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Button, useToast } from '@/ui';
import { useNotes } from './unsent';
import { Composer } from './VoiceNotes';

interface Props {
  view: PassageView;
  checkId: string;
  /** A pinned note of that check. */
  replyTo?: string;
}

/** A button that opens into a composer. It starts open while a reply lies unsent. */
export function Reply({ view, checkId, replyTo = checkId }: Props) {
  const { t } = useTranslation();
  const { run } = useCommands();
  const toast = useToast();
  const gatherNotes = useNotes(view, replyTo);
  const [text = '', setText] = usePreference<string>(useMe().memberId, `reply ${replyTo}`, '');
  const [isOpen, setIsOpen] = useState(false);
  const about = { replyTo };
  const notes = gatherNotes({ text, about });

  async function send() {
    if (notes.length === 0) return toast({ text: t('checks.replyEmpty'), icon: 'record' });
    if (!(await run('replyToCheck', { passageId: view.passage.id, checkId, notes }))) return;
    await setText(undefined);
    setIsOpen(false);
  }

  if (!isOpen && notes.length === 0) {
    return (
      <Button
        kind="bare"
        icon="reply"
        label={t('checks.reply')}
        onPress={() => setIsOpen(true)}
        style={{ alignSelf: 'flex-start' }}
      />
    );
  }
  return (
    <>
      <Composer view={view} about={about} text={text} onText={(typed) => (setIsOpen(true), void setText(typed))} />
      <Button kind="strong" icon="send" label={t('checks.send')} onPress={send} />
    </>
  );
}
