import { useRef, useState } from 'react';
import { keepAwake } from '@/platform/keepAwake';
import { ProgressBar, Stone, Text } from '@/ui';

const REDRAW_MS = 100;

/** For long work: `track` runs it, and `bar` shows how far it is. Awaiting `report` lets the screen draw. */
export function useProgress() {
  const [shown, setShown] = useState<{ label: string; share: number }>();
  const drawnAt = useRef(0);

  function track<Result>(
    label: string,
    work: (report: (share: number) => Promise<void>) => Promise<Result>,
  ): Promise<Result> {
    setShown({ label, share: 0 });
    async function report(share: number) {
      if (performance.now() - drawnAt.current < REDRAW_MS) return;
      setShown({ label, share });
      await new Promise((resolve) => setTimeout(resolve));
      drawnAt.current = performance.now();
    }
    // Android stops timers, and so the work, when its screen goes off.
    const letSleep = keepAwake();
    return work(report)
      .finally(letSleep)
      .finally(() => setShown(undefined));
  }

  const bar = shown && (
    <Stone gap="s">
      <Text variant="detail">{shown.label}</Text>
      <ProgressBar label={shown.label} percent={100 * shown.share} tone="river" />
    </Stone>
  );
  return { track, bar };
}
