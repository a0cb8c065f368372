import { AppState, Platform } from 'react-native';

const listeners = new Set();

AppState.addEventListener = (event, listener) => {
  if (event === 'change') listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export function setAppState(state) {
  AppState.currentState = state;
  for (const listener of [...listeners]) listener(state);
}

/** PermissionsService.kt passes every request to Android, whose own screen pauses the app's. */
export const askingSystem = (answer) => () => {
  if (Platform.OS === 'android') for (const state of ['background', 'active']) setAppState(state);
  return answer();
};
