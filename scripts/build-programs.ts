import { DIST_DIR } from './lib/commands.mjs';
import { recordBuild } from './lib/freshness.mjs';
import { buildConnector, buildServer } from './lib/programs';

await recordBuild('programs', async () => {
  await buildServer(DIST_DIR);
  await buildConnector(DIST_DIR);
});
