import fs from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from './lib/chromium.mjs';
import { APP_DIR } from './lib/commands.mjs';

interface Icon {
  size: number;
  /** The mark's width, as a percentage of the icon's. */
  markWidth: number;
  ground?: 'square' | 'rounded';
}

const ASSETS_DIR = path.join(APP_DIR, 'assets');
const BRAND = '#0a7ea4';

const ICONS: Record<string, Icon> = {
  'icon.png': { size: 1024, markWidth: 56, ground: 'square' },
  // Android may crop these two to a circle of 61% of their width, so the mark's corners stay inside it.
  'adaptive-icon.png': { size: 1024, markWidth: 36 },
  'splash-icon.png': { size: 1024, markWidth: 41 },
  'favicon.png': { size: 96, markWidth: 66, ground: 'rounded' },
  'notification-icon.png': { size: 96, markWidth: 80 },
};

const mark = fs.readFileSync(path.join(ASSETS_DIR, 'mark.svg'), 'utf8');

function pageFor({ markWidth, ground }: Icon): string {
  return `<style>
    body { margin: 0 }
    main { display: grid; place-items: center; height: 100vh }
    main { background: ${ground ? BRAND : 'none'}; border-radius: ${ground === 'rounded' ? 22 : 0}% }
    svg { width: ${markWidth}% }
  </style><main>${mark}</main>`;
}

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const [file, icon] of Object.entries(ICONS)) {
  await page.setViewportSize({ width: icon.size, height: icon.size });
  await page.setContent(pageFor(icon));
  await page.screenshot({ path: path.join(ASSETS_DIR, file), omitBackground: true });
}
await browser.close();
