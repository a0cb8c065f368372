import { syncInBackground } from '@/data';
import { background } from '@/platform/background';

background.define(syncInBackground);
