import { createHash } from 'node:crypto';
import path from 'node:path';
import type { BrowserContext, Page } from '@playwright/test';
import type { SignedIn, StandIn } from '../../apps/server/test/support/stand-in';

export const WEB_ROOT = path.resolve(import.meta.dirname, '../../dist/web');
export const PIN = '1234';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
};

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Screens lower in the stack stay in the page, so this leaves them out. */
export const text = (page: Page, content: string | RegExp) => page.getByText(content).filter({ visible: true });

export const kpi = (page: Page, label: string) => page.getByTestId(`kpi ${label}`);
export const row = (page: Page, label: string) => page.getByTestId(`row ${label}`).filter({ visible: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name: new RegExp(`^${name}(,|$)`) });

export async function typePin(page: Page, pin = PIN) {
  for (const digit of pin) await button(page, digit).click();
}

/** Presses a share button in a browser that has no share sheet, and gives what was copied. */
export async function sharedBy(page: Page, label: string): Promise<string> {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => Object.defineProperty(navigator, 'share', { value: undefined }));
  await button(page, label).click();
  await text(page, 'Copied').waitFor();
  return page.evaluate(() => navigator.clipboard.readText());
}

/** A cold start: the page loads anew, and the PIN unlocks it. */
export async function restart(page: Page) {
  await page.reload();
  await typePin(page);
}

export async function signInWithCode(page: Page, server: StandIn, contact: string) {
  await field(page, 'Email or mobile number').fill(contact);
  await button(page, 'Send code').click();
  await field(page, 'Six-digit code').waitFor();
  await field(page, 'Six-digit code').fill(server.codeFor(contact));
}

export async function choosePin(page: Page, pin = PIN) {
  await text(page, 'Set your PIN').waitFor();
  await typePin(page, pin + pin);
  await button(page, 'Continue').click();
}

/** What a phone holds after this user has signed in and set the PIN. */
export function deviceState(origin: string, { token, user }: SignedIn, activeCompanyId: string | null = null) {
  const pinHash = createHash('sha256').update(`salt:${PIN}`).digest('hex');
  const stores = {
    session: { session: { token, user } },
    lock: { lock: { userId: user.id, pinHash, salt: 'salt', biometricEnabled: false, failedAttempts: 0 } },
    device: { activeCompanyId },
  };
  const localStorage = Object.entries(stores).map(([name, state]) => ({
    name,
    value: JSON.stringify({ state, version: 1 }),
  }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** Starts the phone's clock at the server's. Only Date moves, so timers and frames stay real. */
export async function setClock(context: BrowserContext, now: number) {
  await context.addInitScript(`{
    const offset = ${now - Date.now()};
    const realNow = Date.now;
    Date.now = () => realNow() + offset;
    Date = new Proxy(Date, { construct: (real, given) => new real(...(given.length ? given : [Date.now()])) });
  }`);
}
