import type { Device } from '@obt/sync';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** The timeout is for a stall: a slow answer that keeps coming is not cut off. */
export const send: Device['send'] = ({ url, method, headers, body, timeoutMs }) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stillMoving = () => {
      clearTimeout(timer);
      timer = setTimeout(() => request.abort(), timeoutMs);
    };
    request.open(method, url);
    request.responseType = 'arraybuffer';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.onprogress = request.upload.onprogress = stillMoving;
    request.onloadend = () => {
      clearTimeout(timer);
      if (request.status === 0) reject(new Error('No answer'));
      else
        resolve({
          status: request.status,
          body: new Uint8Array((request.response as ArrayBuffer | null) ?? new ArrayBuffer(0)),
        });
    };
    stillMoving();
    request.send(body as XMLHttpRequestBodyInit | undefined);
  });

/** Only a hint that it is worth trying: the network can be up while the server is not. */
export function onConnectionChange(listener: () => void): () => void {
  const subscription = addNetworkStateListener(listener);
  return () => subscription.remove();
}

/** iOS is `inactive` under a permission prompt or the control centre, which is still the front. */
export function onFrontChange(listener: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener(
    'change',
    (state) => state !== 'inactive' && listener(state === 'active'),
  );
  return () => subscription.remove();
}
