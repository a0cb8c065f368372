export const spoken = [];
export const getAvailableVoicesAsync = async () => [
  { identifier: 'sw-ke-x-network', language: 'sw-KE' },
  { identifier: 'sw-ke-x-local', language: 'sw-KE' },
];
export const speak = (text, { voice, onDone }) => (spoken.push({ text, voice }), onDone());
export const stop = async () => {};
