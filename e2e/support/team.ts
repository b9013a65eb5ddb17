import type { Page } from '@playwright/test';
import type { SignedIn, StandIn } from '../../apps/server/test/support/stand-in';
import { seedCompany } from './company';
import { button, field } from './phone';

export const dialog = (page: Page) => page.getByRole('dialog');
export const dialogButton = (page: Page, name: string) => dialog(page).getByRole('button', { name, exact: true });
export const memberCard = (page: Page, name: string) => page.getByTestId(`member ${name}`);
export const inviteCard = (page: Page, address: string) => page.getByTestId(`invite ${address}`);
export const companyTick = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
export const roleCard = (page: Page, role: string) => page.getByRole('radio', { name: new RegExp(`^${role}: can`) });
export const accessChoice = (page: Page, level: string, company: string) =>
  page.getByRole('radio', { name: `${level}, ${company}`, exact: true });

/** Two more companies beside the fixture's "Sample Traders". */
export async function seedTwoMore(server: StandIn, owner: SignedIn) {
  return {
    mills: await seedCompany(server, owner, { name: 'Sample Mills' }),
    cafe: await seedCompany(server, owner, { name: 'Sample Cafe' }),
  };
}

export async function fillInvite(page: Page, contact: string, role: string, companies: string[]) {
  await field(page, 'Email or mobile number').fill(contact);
  for (const name of companies) await companyTick(page, name).click();
  await roleCard(page, role).click();
}

export async function submitInvite(page: Page) {
  await button(page, 'Review invite').click();
  await button(page, 'Send invite').click();
}

/** From Team, and back to it. */
export async function invite(page: Page, contact: string, role: string, companies: string[]) {
  await button(page, 'Invite someone').click();
  await fillInvite(page, contact, role, companies);
  await submitInvite(page);
  await button(page, 'Done').click();
}

/** From Team, and back to it. `levels` maps a company to "No access", "Data View" or "Data Entry". */
export async function changeAccess(page: Page, name: string, levels: Record<string, string>) {
  await button(page, `Change access of ${name}`).click();
  for (const [company, level] of Object.entries(levels)) await accessChoice(page, level, company).click();
  await button(page, 'Save changes').click();
  await button(page, 'Invite someone').waitFor();
}

/** The keys of the replies that this phone keeps for a company. */
export function cachedKeys(page: Page, companyId: string) {
  return page.evaluate((id) => Object.keys(localStorage).filter((key) => key.includes(id)), companyId);
}
