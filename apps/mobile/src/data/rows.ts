import { TEAM_SCOPE } from '@obt/rules';
import { readPassage, readStudyAudio, readTeam, type PhoneDb, type Seat } from '@obt/sync';
import { keepPreviousData, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useTranslation } from '@/i18n/words';
import { useMe } from './presence';
import { ALL_PASSAGES } from './queries';
import { usePhone } from './services';

/** Each hook here gives undefined while it loads, and reads again when its rows change. */

type View<Args extends unknown[], Result> = (db: PhoneDb, seat: Seat, ...args: Args) => Promise<Result>;
type ListOptions<Result> = Pick<UseQueryOptions<Result>, 'placeholderData' | 'subscribed'>;

function useRows<Result>(scope: string, key: unknown[], read: View<[], Result>, options?: ListOptions<Result>) {
  const { db } = usePhone();
  const me = useMe();
  return useQuery({
    queryKey: ['rows', me.orgId, scope, me.memberId, ...key],
    queryFn: () => read(db, me),
    ...options,
  }).data;
}

/** A view over many passages, such as `useList('books', listBooks, filter)`. The name must be the view's alone. */
export function useList<Args extends unknown[], Result>(name: string, view: View<Args, Result>, ...args: Args) {
  // Any change can touch a list, so one that lies under another screen waits until it is seen again.
  const options = { subscribed: useIsFocused(), placeholderData: keepPreviousData };
  return useRows<Result>(ALL_PASSAGES, [name, ...args], (db, seat) => view(db, seat, ...args), options);
}

export const useTeam = () => useRows(TEAM_SCOPE, [], readTeam);

/** Null when this phone doesn't have it. */
export const usePassage = (passageId: string) => useRows(passageId, [], (db, seat) => readPassage(db, seat, passageId));

/** The takes of one topic of study. */
export const useStudyAudio = (scopeId: string) =>
  useRows(scopeId, ['study'], async (db, seat) => (await readStudyAudio(db, seat, [scopeId]))[scopeId] ?? []);

export function useNameOf(): (memberId: string | null) => string {
  const { t } = useTranslation();
  const team = useTeam();
  return (memberId) =>
    team ? (team.members.find(({ id }) => id === memberId)?.displayName ?? t('common.someone')) : '';
}
