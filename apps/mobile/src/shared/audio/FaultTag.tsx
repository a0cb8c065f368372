import type { SoundFault } from '@obt/rules';
import { useTranslation } from '@/i18n/words';
import { Tag, type IconName } from '@/ui';

const ICONS: Record<SoundFault, IconName> = {
  silent: 'silent',
  quiet: 'quiet',
  distorted: 'loud',
  cutOff: 'cut',
  unplayable: 'warning',
};

export function FaultTag({ fault }: { fault: SoundFault | undefined }) {
  const { t } = useTranslation();
  return fault && <Tag icon={ICONS[fault]} tone="danger" label={t(`fault.${fault}`)} />;
}
