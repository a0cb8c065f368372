import './app-state';
import { fetch } from './fetch';

// Otherwise it dials a development server, and hangs.
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));

global.fetch = fetch;

// The app's long timers, such as the query cache's, must not keep Jest waiting at the end.
const { setTimeout: startTimer } = globalThis;
globalThis.setTimeout = (work, delayMs, ...rest) => {
  const timer = startTimer(work, delayMs, ...rest);
  return delayMs >= 60_000 ? timer.unref() : timer;
};
