import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { LoadTrack } from './types';

/** Recording stays allowed, since forbidding it stops iOS's recorder, and hands-free goes on through a playback. */
export const AUDIO_MODE = { allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' } as const;

export const loadTrack: LoadTrack = (uri, { onProgress, onEnd, onError }) => {
  // iOS would otherwise end the audio session after a playback, and the recorder with it.
  const player = createAudioPlayer({ uri }, { updateInterval: 100, keepAudioSessionActive: true });
  player.shouldCorrectPitch = true;
  let settle: (isLoaded: boolean) => void = () => {};
  const loaded = new Promise<boolean>((resolve) => (settle = resolve));
  if (player.isLoaded) settle(true);
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.isLoaded || status.error) settle(!status.error);
    if (status.error) onError();
    else if (status.didJustFinish) onEnd();
    else if (status.isLoaded && !status.isBuffering) onProgress(1000 * status.currentTime, status.playing);
  });
  return {
    prepare: () => setAudioModeAsync(AUDIO_MODE),
    play: async () => player.play(),
    pause: () => player.pause(),
    seek: async (positionMs) => void ((await loaded) && (await player.seekTo(positionMs / 1000, 0, 0))),
    setRate: (rate) => player.setPlaybackRate(rate, 'high'),
    release() {
      settle(false);
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
};
