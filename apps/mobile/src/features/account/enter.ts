import { router } from 'expo-router';
import { useServices } from '@/data';

/** Goes to a screen as whoever is now using the phone, leaving no earlier screen to go back to. */
export function useEnter(): (href: string) => Promise<void> {
  const { queries } = useServices();
  return async (href) => {
    await queries.refetchQueries({ queryKey: ['people'] });
    if (router.canDismiss()) router.dismissAll();
    router.replace(href);
  };
}
