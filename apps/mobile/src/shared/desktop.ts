import type { InputFile } from '@obt/scripture/import';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { desktop } from '@/platform/desktop';

/** Keyboard shortcuts of the screen in front. The first to take a key has it, and one without an action takes none. */
export function useKeys(actionsNow: () => Record<string, false | null | undefined | (() => unknown)>): void {
  const isFocused = useIsFocused();
  const take = useEffectEvent((key: string) => {
    const actions = actionsNow();
    const action = Object.hasOwn(actions, key) && actions[key];
    if (action) action();
    return Boolean(action);
  });
  useEffect(() => (isFocused ? desktop.onKey((key) => take(key)) : undefined), [isFocused]);
}

export function useDroppedFiles(onFiles: (files: InputFile[]) => unknown): void {
  const isFocused = useIsFocused();
  const take = useEffectEvent(onFiles);
  useEffect(() => (isFocused ? desktop.onFilesDropped((files) => void take(files)) : undefined), [isFocused]);
}
