import { findChromium } from './lib/chromium.mjs';
import { npm, tool } from './lib/commands.mjs';
import { buildIfStale } from './lib/freshness.mjs';
import { installIfNeeded } from './lib/install.mjs';

await installIfNeeded();
if (!findChromium()) await tool('playwright', ['install', '--only-shell', 'chromium']);

for (const script of ['format:check', 'lint', 'typecheck', 'test:node', 'test:components']) await npm(['run', script]);
await buildIfStale();
await npm(['run', 'test:browser']);
