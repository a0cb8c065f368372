import { useState } from 'react';
import { useTranslation } from '@/i18n/words';
import { Sheet, TextField } from '@/ui';

const PIN_LENGTH = 4;

interface Props {
  hint?: string;
  /** Resolves to whether the PIN was taken. */
  onPin(pin: string): Promise<boolean>;
}

export function PinSheet({ title, onClose, ...field }: Props & { title: string; onClose(): void }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <PinField {...field} />
    </Sheet>
  );
}

export function PinField({ hint, onPin }: Props) {
  const { t } = useTranslation();
  const [pin, setPin] = useState('');
  const [wrong, setWrong] = useState(false);

  async function type(text: string) {
    const digits = text.replace(/\D/g, '');
    setPin(digits);
    setWrong(false);
    if (digits.length < PIN_LENGTH || (await onPin(digits))) return;
    setPin('');
    setWrong(true);
  }

  return (
    <TextField
      label={t('account.pin')}
      hint={hint ?? t('account.pinForgotten')}
      error={wrong ? t('account.pinWrong') : undefined}
      value={pin}
      onChangeText={type}
      maxLength={PIN_LENGTH}
      inputMode="numeric"
      autoComplete="off"
      secureTextEntry
      autoFocus
    />
  );
}
