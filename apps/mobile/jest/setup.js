import './app-state';
import { fetch } from './fetch';

// Otherwise it dials a development server, and hangs.
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));

// Nothing is laid out here, so the list is told that its rows fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

global.fetch = fetch;

// The app's long timers, such as the query cache's, must not keep Jest waiting at the end.
const { setTimeout: startTimer } = globalThis;
globalThis.setTimeout = (work, delayMs, ...rest) => {
  const timer = startTimer(work, delayMs, ...rest);
  return delayMs >= 60_000 ? timer.unref() : timer;
};
