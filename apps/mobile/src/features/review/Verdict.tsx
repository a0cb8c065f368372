import type { PassageView } from '@obt/sync';
import { useTranslation } from '@/i18n/words';
import { useUnsentNotes } from '@/shared/notes/unsent';
import { Button } from '@/ui';
import type { Jotter } from './Pins';

interface Props {
  view: PassageView;
  jotter: Jotter;
  disabled: boolean;
  onReturn(): unknown;
  onApprove(): unknown;
}

/** Once a fault is pinned, coral goes to Return, so that following the colour doesn't approve it. */
export function Verdict({ view, jotter, disabled, onReturn, onApprove }: Props) {
  const { t } = useTranslation();
  const spokenPins = useUnsentNotes(view, ({ pin }) => !!pin);
  const hasPins = spokenPins.length > 0 || jotter.typed.some(({ about }) => about?.pin);
  return (
    <>
      <Button
        kind={hasPins ? 'main' : 'caution'}
        icon="returned"
        label={t('checks.return')}
        disabled={disabled}
        onPress={onReturn}
      />
      <Button
        kind={hasPins ? 'good' : 'main'}
        icon="approve"
        label={t('checks.approve')}
        disabled={disabled}
        onPress={onApprove}
      />
    </>
  );
}
