import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** A screen that locks would end a recording or other long work. Returns the function that lets it sleep. */
export function keepAwake(): () => void {
  // A tag of its own, or the end of a playback would let the screen lock during the recording that follows.
  const tag = `hold ${++holds}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(() => {});
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
