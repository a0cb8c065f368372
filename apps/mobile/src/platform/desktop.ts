import type { Desktop } from './types';

const never = () => () => {};

export const desktop: Desktop = { onKey: never, onFilesDropped: never, install() {}, isSecure: true };
