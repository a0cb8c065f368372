import { readPreference, THIS_PHONE, writePreference } from '@obt/sync';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from './services';

/**
 * A value kept on this phone, such as a setting or a half-finished form. `owner` is a member's id or `THIS_PHONE`.
 * It is undefined while it loads, and setting undefined removes it.
 */
export function usePreference<Value>(owner: string, key: string, fallback: Value) {
  const { phone, queries } = useServices();
  const queryKey = ['preference', owner, key];
  const queryFn = async () => ({ value: await readPreference<Value>(phone.db, owner, key) });
  const stored = useQuery({ queryKey, queryFn, gcTime: 0 }).data;
  // The cache tells its readers a moment later, which would make a text field lose its caret.
  const [justSet, setJustSet] = useState<{ over: typeof stored; value: Value | undefined }>();

  function set(value: Value | undefined): Promise<void> {
    setJustSet({ over: stored, value });
    queries.setQueryData(queryKey, { value });
    return writePreference(phone.db, owner, key, value);
  }

  const latest = justSet && justSet.over === stored ? justSet : stored;
  return [latest && (latest.value ?? fallback), set] as const;
}

/** Whether the app asks for this person's PIN each time that it comes to the front. */
export const useLockOnReturn = (userId = '') => usePreference<boolean>(THIS_PHONE, `lock ${userId}`, false);
