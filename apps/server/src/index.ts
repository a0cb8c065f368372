export { createApp } from './app';
export { serve } from './cli/serve';
export { readSettings, UsageError } from './cli/settings';
export { openDatabase } from './db/open';
export { createFirstStartLink, createOrganizationLink, createSignInLink } from './invites/links';
export { diskMediaStore } from './media/disk';
export { memoryMediaStore } from './media/store';
