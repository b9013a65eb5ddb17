import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { DIST_DIR, npm, ROOT } from './commands.mjs';

const NOT_SOURCE = new Set(['node_modules', 'dist', 'test', 'android', 'ios', '.expo', 'tsconfig.tsbuildinfo']);
const SHARED_SOURCES = ['package-lock.json', 'tsconfig.base.json', 'packages', 'scripts'];

const STAMPS_DIR = path.join(ROOT, 'node_modules', '.cache', 'insights');

const PARTS = {
  programs: { sources: [...SHARED_SOURCES, 'apps/server', 'apps/connector'], output: 'insights.js' },
  web: { sources: [...SHARED_SOURCES, 'apps/mobile'], output: 'web/index.html' },
};

/** @typedef {keyof typeof PARTS} Part */

/**
 * @param {string} source
 * @returns {string[]}
 */
function filesIn(source) {
  if (!fs.statSync(source).isDirectory()) return [source];
  const names = fs.readdirSync(source).filter((name) => !NOT_SOURCE.has(name));
  return names.sort().flatMap((name) => filesIn(path.join(source, name)));
}

/** @param {Part} part */
function fingerprintOf(part) {
  const hash = createHash('sha256');
  for (const file of PARTS[part].sources.flatMap((source) => filesIn(path.join(ROOT, source)))) {
    hash.update(file).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

/** @param {Part} part */
function isFresh(part) {
  const stamp = path.join(STAMPS_DIR, part);
  const isBuilt = fs.existsSync(stamp) && fs.existsSync(path.join(DIST_DIR, PARTS[part].output));
  return isBuilt && fs.readFileSync(stamp, 'utf8') === fingerprintOf(part);
}

/**
 * Runs a part's build, and notes which sources it was made from once it has succeeded.
 * @param {Part} part
 * @param {() => Promise<void>} build
 */
export async function recordBuild(part, build) {
  const stamp = path.join(STAMPS_DIR, part);
  const fingerprint = fingerprintOf(part);
  fs.rmSync(stamp, { force: true });
  await build();
  fs.mkdirSync(STAMPS_DIR, { recursive: true });
  fs.writeFileSync(stamp, fingerprint);
}

/** Builds those parts whose sources have changed. */
export async function buildIfStale() {
  if (!isFresh('programs')) await npm(['run', 'build:programs']);
  if (!isFresh('web')) await npm(['run', 'build:web']);
}
