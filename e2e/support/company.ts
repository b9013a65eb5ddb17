import type { SignedIn, StandIn } from '../../apps/server/test/support/stand-in';

export type SeededCompany = Awaited<ReturnType<typeof seedCompany>>;

/** Makes a company through the API. A day's figures are the wire's, or a number for its first category's sales. */
export async function seedCompany(server: StandIn, owner: SignedIn, fields: object = {}) {
  const { id, categories } = await owner.ok('POST', '/companies', {
    name: 'Sample Traders',
    categories: ['Retail', 'Wholesale'],
    ...fields,
  });
  const path = `/companies/${id}`;
  const dayPath = (date: string) => `${path}/records/${date}`;

  const save = (date: string, figures: number | object, by = owner) =>
    by.ok(
      'PUT',
      dayPath(date),
      typeof figures === 'number' ? { salesByCategory: { [categories[0]]: figures } } : figures,
    );

  async function close(date: string, figures: number | object) {
    const { version } = await save(date, figures);
    return owner.ok('POST', `${dayPath(date)}/close`, { version });
  }

  async function addMember(role: 'entry' | 'view', name = role === 'entry' ? 'Shop Clerk' : 'Firm Accountant') {
    const email = `${name.toLowerCase().replaceAll(' ', '.')}@example.com`;
    await owner.ok('POST', '/invites', { email, role, companyIds: [id] });
    return server.signIn(email, name);
  }

  return { id: id as string, path, dayPath, save, close, addMember };
}
