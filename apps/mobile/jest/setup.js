import { timeoutManager } from '@tanstack/react-query';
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

// The query cache's five-minute timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, delayMs) => setTimeout(run, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

global.fetch = fetch;
