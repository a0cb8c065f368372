import type { LoadTrack } from './types';

export const loadTrack: LoadTrack = (url, { onProgress, onEnd, onError }) => {
  const audio = new Audio(url);
  const report = () => onProgress(1000 * audio.currentTime, !audio.paused);
  // The browser's own `timeupdate` is too coarse to stop at the end of a part.
  const timer = setInterval(() => audio.paused || report(), 50);
  audio.onpause = report;
  audio.onended = onEnd;
  audio.onerror = onError;
  return {
    // Pausing before playback has begun rejects, and a file that can't be played is reported by `onerror`.
    play: () => audio.play().catch(report),
    pause: () => audio.pause(),
    seek: async (positionMs) => void (audio.currentTime = positionMs / 1000),
    setRate: (rate) => void (audio.playbackRate = rate),
    release() {
      clearInterval(timer);
      audio.onpause = audio.onended = audio.onerror = null;
      audio.pause();
    },
  };
};
