// npm runs this before packing, for an install from a git URL, and after any install in the checkout.
// Only the first two need a build.
import fs from 'node:fs';
import path from 'node:path';
import { npm, ROOT } from './lib/commands.mjs';
import { installIfNeeded } from './lib/install.mjs';

const packing = ['pack', 'publish'].includes(process.env.npm_command ?? '');
const calledInCheckout = (fs.realpathSync(process.env.INIT_CWD ?? ROOT) + path.sep).startsWith(ROOT + path.sep);

if (packing || !calledInCheckout) {
  await installIfNeeded();
  await npm(['run', 'build']);
}
