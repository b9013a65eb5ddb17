import fs from 'node:fs';
import path from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import { ROOT } from './commands.mjs';

const SERVER_SOURCE = path.join(ROOT, 'apps/server/src');

const SHARED: BuildOptions = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  // Names stay, so that a stack trace can be read.
  minifyWhitespace: true,
  minifySyntax: true,
  lineLimit: 200,
  logLevel: 'warning',
};

/** A worker needs a file of its own: each `NAME.worker.ts` becomes `dist/NAME.worker.js`. */
function workerEntries(): Record<string, string> {
  const files = fs.readdirSync(SERVER_SOURCE, { recursive: true, encoding: 'utf8' });
  const workers = files.filter((file) => file.endsWith('.worker.ts'));
  return Object.fromEntries(workers.map((file) => [path.basename(file, '.ts'), path.join(SERVER_SOURCE, file)]));
}

export async function buildServer(outdir: string): Promise<void> {
  fs.rmSync(path.join(outdir, 'parts'), { recursive: true, force: true });
  await build({
    ...SHARED,
    outdir,
    entryPoints: { insights: path.join(SERVER_SOURCE, 'main.ts'), ...workerEntries() },
    format: 'esm',
    // What is imported on demand, such as one file format's libraries, is then read on demand too.
    splitting: true,
    chunkNames: 'parts/[name]-[hash]',
    external: ['better-sqlite3'],
    // The CommonJS packages in the bundle require Node's own modules.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });
}

export async function buildConnector(outdir: string): Promise<void> {
  await build({
    ...SHARED,
    outdir,
    entryPoints: { 'insights-tally': path.join(ROOT, 'apps/connector/src/main.ts') },
    format: 'cjs',
    outExtension: { '.js': '.cjs' },
  });
}
