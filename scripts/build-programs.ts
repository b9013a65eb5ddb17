import { DIST_DIR } from './lib/commands.mjs';
import { buildConnector, buildServer } from './lib/programs';

await buildServer(DIST_DIR);
await buildConnector(DIST_DIR);
