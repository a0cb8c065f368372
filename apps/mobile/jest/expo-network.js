const listeners = new Set();

export const network = {
  isUp: true,
  type: 'WIFI',
  set(isUp) {
    network.isUp = isUp;
    for (const listener of listeners) listener({ isConnected: isUp });
  },
};

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const NetworkStateType = { CELLULAR: 'CELLULAR' };
export const getNetworkStateAsync = async () => ({ type: network.type });
