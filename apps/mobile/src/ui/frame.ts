import { createContext, type ComponentType } from 'react';
import { useWindowDimensions } from 'react-native';
import type { prompt } from '@/i18n/en';

/** What the shell tells the screens that it holds. */

export type HelpTopic = keyof typeof prompt;

export const HelpButton = createContext<ComponentType<{ topic: HelpTopic }>>(() => null);

/** True for a list that stands beside the screen it opened. It has no controls of its own. */
export const InSidePane = createContext(false);

/** True while the lock hides the app. Sheets lie above everything, so they must hide themselves. */
export const IsCovered = createContext(false);

export const useHasTwoPanes = () => useWindowDimensions().width >= 1_000;
