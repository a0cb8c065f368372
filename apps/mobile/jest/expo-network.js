const listeners = new Set();

export const network = {
  isUp: true,
  type: 'WIFI',
  resetsAfterHeaders: false,
  /** Android also tells of the same state again, whenever the signal or the bandwidth changes. */
  set(isUp) {
    network.isUp = isUp;
    for (const listener of listeners)
      listener({ isConnected: isUp, isInternetReachable: isUp, type: isUp ? network.type : 'NONE' });
  },
};

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const NetworkStateType = { CELLULAR: 'CELLULAR' };
export const getNetworkStateAsync = async () => ({ type: network.type });
