import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { startStandIn, type SignedIn, type StandIn } from '../../apps/server/test/support/stand-in';
import { seedCompany, type SeededCompany } from './company';
import { deviceState, setClock, typePin, WEB_ROOT } from './phone';

interface PhoneOptions extends BrowserContextOptions {
  /** The active company; without one, the app opens on the company list. */
  company?: { id: string };
  path?: string;
}

interface Fixtures {
  /** The real server, on 10 May 2026 at noon in India. */
  server: StandIn;
  owner: SignedIn;
  /** The owner's "Sample Traders", selling Retail and Wholesale. */
  company: SeededCompany;
  /** Opens the app on a phone of its own: unlocked for a user, or freshly installed for none. */
  openApp: (user?: SignedIn, options?: PhoneOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, provide) => {
    const server = await startStandIn({ webRoot: WEB_ROOT });
    await provide(server);
    await server.close();
  },
  owner: async ({ server }, provide) => provide(await server.signIn('owner@example.com', 'Demo Owner')),
  company: async ({ server, owner }, provide) => provide(await seedCompany(server, owner)),
  openApp: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async (user, { company, path = '/', ...options } = {}) => {
      const context = await browser.newContext({
        storageState: user && deviceState(server.url, user, company?.id),
        ...options,
      });
      contexts.push(context);
      await setClock(context, server.services.now());
      context.on('weberror', (error) => faults.push(error.error().stack ?? 'An uncaught error'));
      context.on('console', (line) => line.text().includes('Content Security Policy') && faults.push(line.text()));
      context.on(
        'request',
        (request) => new URL(request.url()).origin !== server.url && faults.push(`Asked ${request.url()}`),
      );
      const page = await context.newPage();
      await page.goto(server.url + path);
      if (user) await typePin(page);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'uncaught errors, and requests to other hosts').toEqual([]);
  },
});

/** Scans what is on show, light and dark, for serious accessibility faults. With SCREENSHOTS=folder, also saves both. */
export async function inspectScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => document.fonts.ready);
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      .setLegacyMode()
      .analyze();
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-${colorScheme}.png` });
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    const found = serious.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
    expect.soft(found, `${name}, ${colorScheme}`).toEqual([]);
  }
}

export { expect };
