import type { RunningServer } from '../../support/program';
import { addCompany } from '../../support/scenario';

/** An owner, a company, and a Data View member who is told of each close. */
export async function setUpCompany(server: RunningServer) {
  const owner = await server.signIn('owner@example.com');
  const company = await addCompany(owner);
  await owner.ok('POST', '/invites', { email: 'accountant@example.com', role: 'view', companyIds: [company.id] });
  return { owner, accountant: await server.signIn('accountant@example.com'), ...company };
}
