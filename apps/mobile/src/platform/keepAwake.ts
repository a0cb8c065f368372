import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'microphone';

/** A screen that locks would end the recording. Returns the function that lets it sleep. Refusal is no reason to stop. */
export function keepAwake(): () => void {
  const held = activateKeepAwakeAsync(TAG);
  held.catch(() => {});
  return () => void held.then(() => deactivateKeepAwake(TAG)).catch(() => {});
}
