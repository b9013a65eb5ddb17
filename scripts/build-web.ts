import path from 'node:path';
import { APP_DIR, DIST_DIR } from './lib/commands.mjs';
import { exportForWeb } from './lib/web-export';

await exportForWeb(APP_DIR, path.join(DIST_DIR, 'web'));
