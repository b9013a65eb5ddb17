import path from 'node:path';
import { APP_DIR, expo } from './lib/commands.mjs';
import { installIfNeeded } from './lib/install.mjs';

// Hermes ships its Linux compiler for x64 alone.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const platforms = ['--platform', 'ios', '--platform', 'android'];

await installIfNeeded();
await expo(['export', ...platforms, ...bytecode, '--output-dir', path.join(APP_DIR, 'dist'), ...process.argv.slice(2)]);
