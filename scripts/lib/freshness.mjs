import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { DIST_DIR, npm, ROOT } from './commands.mjs';

const NOT_SOURCE = new Set(['node_modules', 'dist', 'test', 'android', 'ios', '.expo', 'tsconfig.tsbuildinfo']);
const SHARED_SOURCES = ['package-lock.json', 'tsconfig.base.json', 'packages', 'scripts'];

const BUILDS = [
  {
    script: 'build:programs',
    sources: [...SHARED_SOURCES, 'apps/server', 'apps/connector'],
    output: 'insights.js',
  },
  {
    script: 'build:web',
    sources: [...SHARED_SOURCES, 'apps/mobile'],
    output: 'web/index.html',
  },
];

/**
 * @param {string} source
 * @returns {string[]}
 */
function filesIn(source) {
  if (!fs.statSync(source).isDirectory()) return [source];
  const names = fs.readdirSync(source).filter((name) => !NOT_SOURCE.has(name));
  return names.sort().flatMap((name) => filesIn(path.join(source, name)));
}

/**
 * Changes when a source does, and when its output is made by any other command.
 * @param {string[]} sources
 * @param {string} output
 */
function fingerprint(sources, output) {
  const madeAt = fs.statSync(output, { throwIfNoEntry: false })?.mtimeMs;
  const hash = createHash('sha256').update(String(madeAt));
  for (const file of sources.flatMap((source) => filesIn(path.join(ROOT, source)))) {
    hash.update(file).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds those parts whose sources have changed. */
export async function buildIfStale() {
  for (const { script, sources, output } of BUILDS) {
    const stamp = path.join(ROOT, 'node_modules', '.cache', 'insights', `${path.basename(output)}.stamp`);
    const current = () => fingerprint(sources, path.join(DIST_DIR, output));
    if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === current()) continue;
    await npm(['run', script]);
    fs.mkdirSync(path.dirname(stamp), { recursive: true });
    fs.writeFileSync(stamp, current());
  }
}
