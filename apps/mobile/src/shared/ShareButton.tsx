import { FormatsDiffer } from '@obt/audio';
import { safeName, type Missing } from '@obt/rules';
import { joinPieces, listShareable, type Shared } from '@obt/sync';
import { useState } from 'react';
import { useList, useMe, usePhone } from '@/data';
import { useTranslation } from '@/i18n/words';
import { system } from '@/platform/system';
import { Banner, Button, Sheet, SwitchRow, useToast } from '@/ui';
import { MissingList } from './MissingList';
import { useProgress } from './useProgress';

interface Props {
  what: Shared;
  name: string;
}

/** A passage or a chapter as one file, made on this phone. */
export function ShareButton(props: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon="share" label={t('exporting.share', { name: props.name })} onPress={() => setIsOpen(true)} />
      {isOpen && <ShareSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ShareSheet({ what, name, onClose }: Props & { onClose(): void }) {
  const { t } = useTranslation();
  const phone = usePhone();
  const me = useMe();
  const toast = useToast();
  const { track, bar } = useProgress();
  const [drafts, setDrafts] = useState(false);
  const [unfetched, setUnfetched] = useState<Missing[]>([]);
  const approved = useList('shareable', listShareable, what, false);
  const withDrafts = useList('shareable', listShareable, what, true);
  const { pieces, missing } = (drafts ? withDrafts : approved) ?? {};
  if (!pieces || !missing) return null;

  async function share(wanted = pieces ?? []) {
    try {
      const joined = await track(t('exporting.joining'), (report) => joinPieces(phone, me, wanted, report));
      setUnfetched(joined.missing);
      // The person sees what is lacking before it goes out without.
      if (!joined.bytes || joined.missing.length > unfetched.length) return;
      const mark = wanted.some(({ isDraft }) => isDraft) ? ` ${t('exporting.draftMark')}` : '';
      await system.saveFile(`${safeName(name)}${mark}.m4a`, joined.bytes, 'audio/mp4');
      onClose();
    } catch (error) {
      if (!(error instanceof FormatsDiffer)) throw error;
      toast({ text: t('exporting.formatsDiffer'), icon: 'warning' });
    }
  }

  return (
    <Sheet title={t('exporting.share', { name })} onClose={onClose}>
      {pieces.length === 0 && <Banner icon="info" tone="plain" text={t('exporting.nothingToShare')} />}
      {pieces.length > 0 && <MissingList missing={[...missing, ...unfetched]} />}
      {withDrafts?.pieces.some(({ isDraft }) => isDraft) && (
        <SwitchRow
          icon="record"
          title={t('exporting.drafts')}
          detail={t('exporting.draftsText')}
          value={drafts}
          onChange={(value) => (setUnfetched([]), setDrafts(value))}
        />
      )}
      {bar}
      <Button
        kind="main"
        icon="share"
        label={t(unfetched.length > 0 ? 'exporting.shareRest' : 'exporting.shareFile')}
        disabled={pieces.length === 0}
        onPress={() => share()}
      />
    </Sheet>
  );
}
