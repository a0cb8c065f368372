import { LOW_STORAGE_BYTES, NO_STORAGE_BYTES } from '@obt/rules';
import type { StopCause } from '@obt/sync';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices, useWatched } from '@/data';
import { useTranslation } from '@/i18n/words';
import { microphone } from '@/platform/microphone';
import { onFrontChange } from '@/platform/network';
import { storage } from '@/platform/storage';
import { system } from '@/platform/system';
import { Banner, Button, Text, type IconName } from '@/ui';

type Cause = StopCause | 'lowStorage';

const ICONS: Record<Cause, IconName> = {
  denied: 'microphoneOff',
  busy: 'microphoneOff',
  missing: 'microphoneOff',
  insecure: 'lock',
  interrupted: 'pause',
  timeLimit: 'time',
  takeLimit: 'checks',
  noStorage: 'storage',
  lowStorage: 'storage',
  saveFailed: 'storage',
};

async function foresee(): Promise<Cause | null> {
  if (await microphone.isDenied()) return 'denied';
  const freeBytes = await storage.freeBytes();
  if (freeBytes >= LOW_STORAGE_BYTES) return null;
  return freeBytes < NO_STORAGE_BYTES ? 'noStorage' : 'lowStorage';
}

/** Why the last recording stopped, or why the next one would not start. */
export function RecorderNotice() {
  const { recorder } = useServices();
  const state = useWatched(recorder.state);
  const { data: foreseen, refetch } = useQuery({
    queryKey: ['recorder', state.is === 'idle'],
    queryFn: foresee,
    staleTime: 0,
  });
  useEffect(() => microphone.prepare?.(), []);
  // The person may be coming back from the settings.
  useEffect(() => onFrontChange((inFront) => inFront && void refetch()), [refetch]);
  const cause = state.is === 'stopped' ? state.cause : foreseen;
  return cause && <MicrophoneBanner cause={cause} />;
}

export function MicrophoneBanner({ cause }: { cause: Cause }) {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const [showsHelp, setShowsHelp] = useState(false);
  const isAccess = cause === 'denied' || cause === 'busy';
  return (
    <Banner icon={ICONS[cause]} tone="caution" title={t(`microphone.${cause}`)} text={t(`microphone.${cause}Text`)}>
      {isAccess && system.openSettings && (
        <Button kind="strong" icon="settings" label={t('account.openSettings')} onPress={system.openSettings} />
      )}
      {isAccess && !system.openSettings && !showsHelp && (
        <Button
          kind="strong"
          role="link"
          icon="settings"
          label={t('microphone.browserHelp')}
          onPress={() => setShowsHelp(true)}
        />
      )}
      {isAccess && showsHelp && <Text>{t('microphone.browserHelpText')}</Text>}
      {cause === 'saveFailed' && (
        <Button kind="strong" icon="sync" label={t('common.tryAgain')} onPress={() => recorder.recover()} />
      )}
    </Banner>
  );
}
