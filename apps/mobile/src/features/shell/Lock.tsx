import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLockOnReturn, usePresence, useServices } from '@/data';
import { useTranslation } from '@/i18n/words';
import { onFrontChange } from '@/platform/network';
import { PinField } from '@/shared/PinSheet';
import { Button, EmptyState, IsCovered, Screen } from '@/ui';

/** Hides the app, for someone who has asked for that, from its start and each time that it leaves the front. */
export function Lock({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { phone, player } = useServices();
  const presence = usePresence();
  const person = presence?.person;
  const [locks] = useLockOnReturn(person?.userId);
  const [wasAway, setWasAway] = useState(true);
  useEffect(() => onFrontChange((inFront) => inFront || setWasAway(true)), []);

  const isKnown = presence !== undefined && locks !== undefined;
  const isLocked = isKnown && wasAway && locks && Boolean(person?.hasPin);
  if (isKnown && wasAway && !isLocked) setWasAway(false);
  useEffect(() => (isLocked ? player.stop() : undefined), [isLocked, player]);

  async function open(pin: string) {
    const opens = await phone.accounts.unlock(
      { userId: person?.userId ?? '', orgId: presence?.membership?.orgId },
      pin,
    );
    if (opens) setWasAway(false);
    return opens;
  }

  // The screens stay mounted, since choosing a file takes the app from the front too.
  return (
    <>
      <View style={{ flex: 1, display: wasAway ? 'none' : 'flex' }}>
        <IsCovered value={wasAway}>{children}</IsCovered>
      </View>
      {isLocked && (
        <Screen title={t('account.locked')} start={null} help="people">
          <EmptyState icon="lock" />
          <PinField onPin={open} />
          <Button icon="switch" label={t('account.switchPerson')} onPress={() => phone.accounts.switchTo(null)} />
        </Screen>
      )}
    </>
  );
}
