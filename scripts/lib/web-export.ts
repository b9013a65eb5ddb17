import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { expo } from './commands.mjs';

const COMPRESSIBLE = /\.(?:css|html|ico|js|json|otf|svg|ttf)$/;
// The two highest levels take many times as long, for a few percent.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

async function compress(file: string): Promise<void> {
  const bytes = await fs.readFile(file);
  await fs.writeFile(`${file}.br`, await brotli(bytes, BROTLI));
  await fs.writeFile(`${file}.gz`, await gzip(bytes, { level: zlib.constants.Z_BEST_COMPRESSION }));
}

/** The script behind the lock then downloads while the keypad is being drawn, and not after it. */
async function preloadLaterScripts(outDir: string, files: string[]): Promise<void> {
  const page = path.join(outDir, 'index.html');
  const html = await fs.readFile(page, 'utf8');
  const links = files
    .map((file) => `/${file.replaceAll(path.sep, '/')}`)
    .filter((url) => url.endsWith('.js') && !html.includes(url))
    .map((url) => `<link rel="preload" href="${url}" as="script" fetchpriority="low">`);
  await fs.writeFile(page, html.replace('</body>', `${links.join('')}</body>`));
}

/** Builds an Expo app for the web, with compressed copies for the server to send as they are. */
export async function exportForWeb(appDir: string, outDir: string): Promise<void> {
  // The web app talks to the server that serves it, whatever address is set for phones.
  const env = { EXPO_PUBLIC_SERVER_URL: '' };
  await expo(['export', '--platform', 'web', '--output-dir', outDir], { cwd: appDir, env });
  const files = await fs.readdir(outDir, { recursive: true });
  await preloadLaterScripts(outDir, files);
  await Promise.all(files.filter((file) => COMPRESSIBLE.test(file)).map((file) => compress(path.join(outDir, file))));
}
