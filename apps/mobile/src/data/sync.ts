import { listNotices, ServerError, type PhoneDb } from '@obt/sync';
import { useQuery } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useMe } from './presence';
import { usePhone, useServices } from './services';

const NOTICES_SHOWN = 50;

export function useSyncStatus(userId: string) {
  const phone = usePhone();
  return useQuery({ queryKey: ['sync', 'status', userId], queryFn: () => phone.syncStatus(userId) }).data;
}

export function useNotices() {
  const { db } = usePhone();
  const { memberId } = useMe();
  const queryFn = () => listNotices(db, memberId, NOTICES_SHOWN);
  return useQuery({ queryKey: ['sync', 'notices', memberId], queryFn }).data;
}

/** Something about the audio on this phone, read again whenever that changes. The key must be the reader's alone. */
export function useStored<Result>(key: unknown[], read: (db: PhoneDb) => Promise<Result>) {
  const { db } = usePhone();
  return useQuery({ queryKey: ['sync', 'stored', ...key], queryFn: () => read(db), gcTime: 0 }).data;
}

export function useAudioPlace(takeId: string) {
  const { audioPlaces } = useServices();
  const { orgId } = useMe();
  return useQuery({ queryKey: ['sync', 'audio', orgId, takeId], queryFn: () => audioPlaces.load({ orgId, takeId }) })
    .data;
}

/** Words for a request that failed. Any other error is thrown on. */
export function serverErrorText(t: TFunction, error: unknown): string {
  if (error instanceof ServerError) return t(`serverError.${error.code}`);
  throw error;
}
