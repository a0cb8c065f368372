import { defined } from './expo-task-manager';

const registered = new Set();

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export async function registerTaskAsync(name) {
  if (!defined.has(name)) throw new Error(`Task '${name}' is not defined`);
  registered.add(name);
}

/** What the system does now and then, with or without the screens. */
export const wake = () => Promise.all([...registered].map((name) => defined.get(name)()));
