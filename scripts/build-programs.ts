import { DIST_DIR } from './lib/commands.mjs';
import { buildConnector, buildServer } from './lib/programs';

await Promise.all([buildServer(DIST_DIR), buildConnector(DIST_DIR)]);
