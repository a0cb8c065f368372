import { barsOf, READING_MS } from '@obt/audio';
import { audioFileId, readTakeLevels, THIS_PHONE, type RecordingRequest, type Watched } from '@obt/sync';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { voice } from '@/platform/voice';
import { usePreference } from './preferences';
import { useMe } from './presence';
import { useServices } from './services';
import { useAudioPlace } from './sync';

export const useWatched = <Value>({ subscribe, get }: Watched<Value>) => useSyncExternalStore(subscribe, get);

/** Null unless the player has this take, so that playing one take redraws no other. */
export function usePlayback(takeId: string) {
  const { playback } = useServices().player;
  const fileId = audioFileId(useMe().orgId, takeId);
  return useSyncExternalStore(playback.subscribe, () => (playback.get()?.fileId === fileId ? playback.get() : null));
}

/** How much of a take has arrived, from 0 to 1, while it is coming. */
export function useArrivedShare(takeId: string): number | undefined {
  const { shares } = useServices().phone.transfers.downloads;
  const fileId = audioFileId(useMe().orgId, takeId);
  return useSyncExternalStore(shares.subscribe, () => shares.get()[fileId]);
}

/** A take's meter readings. Undefined until its audio is on this phone. */
export function useLevels(takeId: string): Uint8Array | undefined {
  const { phone } = useServices();
  const fileId = audioFileId(useMe().orgId, takeId);
  const place = useAudioPlace(takeId);
  const enabled = place !== undefined && place !== 'elsewhere';
  return useQuery({ queryKey: ['levels', fileId], queryFn: () => readTakeLevels(phone, fileId), enabled }).data;
}

/** Flat until the audio is on this phone. */
export function useWaveform(takeId: string, bars: number, { fromMs = 0, toMs = Infinity } = {}): number[] {
  const levels = useLevels(takeId);
  return useMemo(
    () =>
      levels ? barsOf(levels.subarray(fromMs / READING_MS, toMs / READING_MS), bars) : Array<number>(bars).fill(0),
    [levels, bars, fromMs, toMs],
  );
}

/** Null follows the room and the voice. */
export const useThresholdDb = () => usePreference<number | null>(THIS_PHONE, 'thresholdDb', null);

/** Gives the function that records as the current member, and resolves with the ids of the takes. */
export function useRecorder() {
  const { recorder, player } = useServices();
  const { userId, orgId, memberId } = useMe();
  const [thresholdDb] = useThresholdDb();
  return (request: Omit<RecordingRequest, 'seat' | 'thresholdDb'>) => {
    // Paused, so that someone who stops to say a note can listen on from there.
    player.pause();
    voice.stop();
    return recorder.record({ ...request, seat: { userId, orgId, memberId }, thresholdDb: thresholdDb ?? undefined });
  };
}
