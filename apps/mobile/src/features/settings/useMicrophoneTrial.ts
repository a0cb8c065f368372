import { MicrophoneError, SILENT_METER, tryMicrophone, type MicrophoneReport, type MicrophoneTrouble } from '@obt/sync';
import { useEffect, useRef, useState } from 'react';
import { microphone } from '@/platform/microphone';

type Trial =
  | { is: 'off' }
  | { is: 'live'; isCheck: boolean; recentDb: number[] }
  | { is: 'reported'; report: MicrophoneReport }
  | { is: 'failed'; cause: MicrophoneTrouble };

/** A forgotten meter must not fill the phone or flatten its battery. */
const LONGEST_MS = 120_000;

/** Runs the microphone without saving: for a while as a meter, or for `checkMs` to end in a report. */
export function useMicrophoneTrial() {
  const [wanted, setWanted] = useState<{ checkMs?: number }>();
  const [trial, setTrial] = useState<Trial>({ is: 'off' });
  // A phone has one microphone, so a trial waits for the one before it to let go.
  const released = useRef<Promise<unknown>>(Promise.resolve());

  useEffect(() => {
    if (!wanted) return;
    const isCheck = wanted.checkMs !== undefined;
    let { recentDb } = SILENT_METER;
    let isOver = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const opened = released.current
      .then(() =>
        tryMicrophone(microphone, Date.now, {
          onLevel(db) {
            recentDb = [...recentDb.slice(1), db];
            timer ??= setTimeout(() => end(isCheck), wanted.checkMs ?? LONGEST_MS);
            if (!isOver) setTrial({ is: 'live', isCheck, recentDb });
          },
          onInterrupted: () => end(isCheck),
        }),
      )
      .catch((error: unknown) =>
        setTrial({ is: 'failed', cause: error instanceof MicrophoneError ? error.trouble : 'busy' }),
      );

    async function end(reports: boolean) {
      clearTimeout(timer);
      if (isOver) return;
      isOver = true;
      const stopped = opened.then((live) => live?.stop());
      released.current = stopped.catch(() => {});
      const report = await stopped;
      if (report) setTrial(reports ? { is: 'reported', report } : { is: 'off' });
    }
    return () => void end(false);
  }, [wanted]);

  return { trial, start: (checkMs?: number) => setWanted({ checkMs }), stop: () => setWanted(undefined) };
}
