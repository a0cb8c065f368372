import type { Changes } from './changes';
import type { Device } from './device';
import type { Api } from './remote/api';
import type { Link } from './remote/link';

/** What the pieces of one phone share. */
export interface Parts {
  device: Device;
  deviceId: string;
  api: Api;
  changes: Changes;
  link: Link;
}
