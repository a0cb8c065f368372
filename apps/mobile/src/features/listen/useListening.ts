import type { Passage, Take } from '@obt/rules';
import { audioFileId, ServerError } from '@obt/sync';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useMe, useServices } from '@/data';
import { keepAwake } from '@/platform/keepAwake';

export interface Heard {
  passage: Passage;
  take?: Take;
}

/** Plays takes one after another, fetching the next meanwhile, and passing over those that can't be had. */
export function useListening(items: Heard[]) {
  const { phone, player } = useServices();
  const me = useMe();
  // Not the position, which changes twenty times a second.
  const fileId = useSyncExternalStore(player.playback.subscribe, () => player.playback.get()?.fileId);
  const isOn = useSyncExternalStore(player.playback.subscribe, () => player.playback.get()?.playing ?? false);
  const [unavailable, setUnavailable] = useState<string[]>([]);
  const turn = useRef(0);
  const at = items.findIndex(({ take }) => take && audioFileId(me.orgId, take.id) === fileId);
  const isPlaying = at >= 0 && isOn;

  // Nothing plays in the background, so a screen that locked would end it.
  useEffect(() => (isPlaying ? keepAwake() : undefined), [isPlaying]);
  useEffect(() => () => void (turn.current += 1), []);

  const fetch = ({ passage, take }: Heard) =>
    take &&
    phone
      .fetchAudio(me, passage.id, take)
      .catch((error: unknown) => (error instanceof ServerError ? undefined : Promise.reject(error)));

  /** Without `fromMs`, it goes on from a pause. */
  async function play(first: number, fromMs?: number): Promise<void> {
    const own = ++turn.current;
    for (const [offset, item] of items.slice(first).entries()) {
      const fetched = await fetch(item);
      if (own !== turn.current) return;
      setUnavailable((ids) => [
        ...ids.filter((id) => id !== item.passage.id),
        ...(item.take && !fetched ? [item.passage.id] : []),
      ]);
      if (!fetched) continue;
      const next = first + offset + 1;
      const upcoming = items.slice(next).find(({ take }) => take);
      if (upcoming) void fetch(upcoming);
      return player.play(fetched, fromMs, Infinity, () => void play(next, 0));
    }
  }

  return { at, isPlaying, unavailable, play, pause: () => player.pause() };
}
