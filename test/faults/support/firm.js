import { resolveAccount } from '@soleboard/server/auth/accounts';
import { createSession } from '@soleboard/server/auth/sessions';
import { ApiClient, createCompany } from '../../../dev/ApiClient';
import { createEmail } from '../../support/fixtures';
import { bankDetails } from '../../support/money';

/** Opens a session on an in-process server without a sign-in e-mail, which is rate-limited. */
export async function openSession(server, email) {
  const { services } = server.api;
  const user = await resolveAccount(services, email);
  return new ApiClient(server.url, await createSession(services, email, user), user);
}

/** Returns API clients, by role, for the owner of a new company and for one member with each of `roles`. */
export async function createFirm(server, roles = []) {
  const owner = await openSession(server, createEmail('owner'));
  await createCompany(owner, {
    name: 'Example Scaffolding',
    ownerName: 'Sam Hartley',
    address: '5 Canal Road, Leeds',
    postcode: 'LS12 2AE',
    vatRegistered: true,
    vatNumber: 'GB123456782',
    ...bankDetails,
  });
  const firm = { owner };
  for (const role of roles) {
    const email = createEmail(role);
    await owner.send('POST', '/invites', { email, name: `Test ${role}`, role });
    firm[role] = await openSession(server, email);
  }
  return firm;
}
