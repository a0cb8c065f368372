const hostOf = (url: string) => /^https?:\/\/(\[[^\]]*\]|[^/:]*)(:\d+)?$/i.exec(url)?.[1]?.toLowerCase() ?? '';

export const isLoopback = (url: string) => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostOf(url));

/** A server on the same hotspot or local network, which can have no certificate. */
export const isOnLan = (url: string) =>
  url.startsWith('http://') &&
  /^((10\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168|169\.254)\.\d+\.\d+|[\w-]+\.local)$/.test(hostOf(url));

export const isSafeAddress = (url: string) => url.startsWith('https://') || isLoopback(url) || isOnLan(url);
