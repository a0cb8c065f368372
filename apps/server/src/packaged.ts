import { fileURLToPath } from 'node:url';

/** The installed `obt`, which has the browser app beside it. */

process.env.OBT_WEB_DIR ||= fileURLToPath(new URL('web', import.meta.url));
await import('./main');
