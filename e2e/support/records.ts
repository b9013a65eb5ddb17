import type { Page } from '@playwright/test';
import type { SignedIn } from '../../apps/server/test/support/stand-in';
import type { SeededCompany } from './company';
import { button, field } from './phone';

export const DAILY = '/app/daily';

/** A day's row in the list, by how its label starts: "Sun, 3 May, Draft". */
export const dayRow = (page: Page, start: string) => page.getByRole('button', { name: new RegExp(`^${start}`) });
export const total = (page: Page, label: string) => page.getByTestId(`total ${label}`);
export const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

/** Taps Add and picks a day of the month on show, such as "3 May". */
export async function addDay(page: Page, day: string) {
  await button(page, 'Add record').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`, ${day} 2026`) })
    .click();
}

export async function fillDay(page: Page, amounts: Record<string, string | number>) {
  for (const [label, amount] of Object.entries(amounts)) await field(page, label).fill(String(amount));
}

/** From the list, and back to it. */
export async function enterDay(page: Page, day: string, retail: number, action = 'Save draft') {
  await addDay(page, day);
  await fillDay(page, { Retail: retail });
  await button(page, action).click();
  await button(page, 'Add record').waitFor();
}

export async function submitted(company: SeededCompany, by: SignedIn, date: string, figures: number | object) {
  await company.save(date, figures, by);
  await by.ok('POST', `${company.dayPath(date)}/submit`);
}

export async function historyOf(company: SeededCompany, by: SignedIn, date: string): Promise<string[]> {
  const { items } = await by.ok('GET', `${company.dayPath(date)}/history`);
  return items.map(({ action }: { action: string }) => action);
}
