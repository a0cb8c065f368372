import { Watched } from '@obt/sync';
import type { Incoming } from './types';

export const incoming: Incoming = { waiting: new Watched<string | undefined>(undefined), take: () => undefined };
