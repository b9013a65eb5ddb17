import path from 'node:path';
import { APP_DIR, DIST_DIR } from './lib/commands.mjs';
import { recordBuild } from './lib/freshness.mjs';
import { exportForWeb } from './lib/web-export';

await recordBuild('web', () => exportForWeb(APP_DIR, path.join(DIST_DIR, 'web')));
