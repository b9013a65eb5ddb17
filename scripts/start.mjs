import { stopWithNpm } from './lib/commands.mjs';
import { buildIfStale } from './lib/freshness.mjs';
import { installIfNeeded } from './lib/install.mjs';
import { serve } from './lib/serve.mjs';

stopWithNpm();
await installIfNeeded();
await buildIfStale();
await serve(process.argv.slice(2));
