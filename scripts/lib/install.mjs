import fs from 'node:fs';
import path from 'node:path';
import { npm, ROOT } from './commands.mjs';

// A shell, or an npm that is installing this package, may be set to leave out the build tools or to install globally.
const HERE_WITH_TOOLS = ['--include=dev', '--global=false', '--no-audit', '--no-fund'];

/**
 * @param {string} lockfile
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
function packagesIn(lockfile) {
  return JSON.parse(fs.readFileSync(lockfile, 'utf8')).packages;
}

/** Installs only what is missing or out of date, since a clean install may have to compile SQLite. */
export async function installIfNeeded() {
  const receipt = path.join(ROOT, 'node_modules', '.package-lock.json');
  if (!fs.existsSync(receipt)) {
    console.log('Installing dependencies. This happens once, and can take a few minutes.');
    return npm(['ci', ...HERE_WITH_TOOLS]);
  }
  const installed = packagesIn(receipt);
  const outdated = Object.entries(packagesIn(path.join(ROOT, 'package-lock.json'))).some(
    ([place, { version, optional }]) =>
      place.includes('node_modules/') &&
      !optional &&
      (installed[place]?.version !== version || !fs.existsSync(path.join(ROOT, place))),
  );
  if (outdated) await npm(['install', '--no-save', ...HERE_WITH_TOOLS]);
}
