import type { ArgsOf, CommandCall, CommandName } from '@obt/rules';
import { useTranslation } from '@/i18n/words';
import { useToast } from '@/ui';
import { useMe } from './presence';
import { useServices } from './services';

/** Runs commands as the current member. Each resolves, once the screens show it, to whether it was kept. */
export function useCommands() {
  const { t } = useTranslation();
  const { phone, queries } = useServices();
  const me = useMe();
  const toast = useToast();

  async function runAll(calls: CommandCall[], onProgress?: (share: number) => unknown): Promise<boolean> {
    const result = await phone.runAll(me, calls, onProgress);
    await queries.refetchQueries({ queryKey: ['rows'], type: 'active', stale: true }, { cancelRefetch: false });
    if (result.status !== 'accepted') toast({ text: t(`reason.${result.reason}`), icon: 'warning' });
    return result.status === 'accepted' || result.reason === 'lateDecision';
  }

  return {
    runAll,
    run: <Name extends CommandName>(command: Name, args: ArgsOf<Name>) => runAll([{ command, args } as CommandCall]),
    newId: () => phone.newId(),
  };
}
