import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { AppState } from 'react-native';

/** A browser doesn't say. */
export const isOnMobileData = async () => (await getNetworkStateAsync()).type === NetworkStateType.CELLULAR;

/** Only a hint that it is worth trying: the network can be up while the server is not. */
export function onConnectionChange(listener: () => void): () => void {
  let last: string | undefined;
  const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    // Android repeats the state whenever the signal's strength changes, which would undo the waits between tries.
    const state = [type, isConnected, isInternetReachable].join();
    if (state !== last) listener();
    last = state;
  });
  return () => subscription.remove();
}

export const isInFront = () => AppState.currentState !== 'background';

/** iOS is `inactive` under a permission prompt or the control centre, which is still the front. */
export function onFrontChange(listener: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener(
    'change',
    (state) => state !== 'inactive' && listener(state === 'active'),
  );
  return () => subscription.remove();
}
