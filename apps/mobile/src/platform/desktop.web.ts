import { Workbox } from 'workbox-window';
import { asInputFile } from './browserFile';
import type { Desktop } from './types';

const UPDATE_PATIENCE_MS = 3_000;

function listen<Name extends keyof WindowEventMap>(name: Name, listener: (event: WindowEventMap[Name]) => void) {
  addEventListener(name, listener, true);
  return () => removeEventListener(name, listener, true);
}

export const desktop: Desktop = {
  onKey: (listener) =>
    listen('keydown', (event) => {
      const { key, ctrlKey, metaKey, altKey, defaultPrevented } = event;
      const target = event.target as HTMLElement;
      // The space bar still presses a control that has the focus.
      const isTaken = target.closest(key === ' ' ? 'input, textarea, button, [role][tabindex="0"]' : 'input, textarea');
      const isUnderSheet = document.querySelector('[aria-modal="true"]');
      if (defaultPrevented || ctrlKey || metaKey || altKey || isTaken || isUnderSheet) return;
      if (listener(key.toLowerCase())) event.preventDefault();
    }),
  onFilesDropped: (listener) =>
    listen(
      'drop',
      ({ dataTransfer }) => dataTransfer?.files.length && listener([...dataTransfer.files].map(asInputFile)),
    ),
  install(onUpdate) {
    // Otherwise a file that is dropped takes the app's place, even in the middle of a recording.
    for (const name of ['dragover', 'drop'] as const)
      listen(name, (event) => event.dataTransfer?.types.includes('Files') && event.preventDefault());
    if (__DEV__ || !navigator.serviceWorker) return;
    const workbox = new Workbox('/sw.js');
    workbox.addEventListener('waiting', () =>
      onUpdate(() => {
        workbox.addEventListener('controlling', () => location.reload());
        workbox.messageSkipWaiting();
        // The browser holds the new worker back while the old one is busy with this page's requests.
        setTimeout(() => location.reload(), UPDATE_PATIENCE_MS);
      }),
    );
    workbox.register().catch(console.warn);
  },
  isSecure: isSecureContext,
};
