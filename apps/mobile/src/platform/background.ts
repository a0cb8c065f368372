import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { Background } from './types';

const TASK = 'sync';
/** The shortest that Android allows. Both systems run it later when they see fit, and only with a network. */
const INTERVAL_MINUTES = 15;

export const background: Background = {
  define: (work) =>
    defineTask(TASK, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),
  schedule: () => registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }),
};
