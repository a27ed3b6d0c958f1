import { randomUUID } from 'node:crypto';
import { createCompany, signIn } from '../../dev/ApiClient';

export function createEmail(prefix = 'person') {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns an API client for the owner of a new VAT-registered company. */
export async function createOwner(server, company = {}) {
  const owner = await signIn(server, createEmail('owner'));
  await createCompany(owner, {
    name: 'Example Scaffolding',
    ownerName: 'Sam Hartley',
    address: '5 Canal Road, Leeds',
    postcode: 'LS12 2AE',
    phone: '0113 496 0000',
    vatRegistered: true,
    vatNumber: 'GB123456782',
    ...company,
  });
  return owner;
}

/** Returns an API client for a new member of `owner`'s company. */
export async function createMember(server, owner, role, name = `Test ${role}`) {
  const email = createEmail(role);
  await owner.send('POST', '/invites', { email, name, role });
  return signIn(server, email);
}

/** Creates a job and its client, who is private unless `client` says otherwise. */
export async function createJob(owner, { client, ...job } = {}) {
  const { id: clientId } = await owner.createRecord('clients', {
    name: 'Grace Okafor',
    email: createEmail('client'),
    phone: '07700 900123',
    address: '14 Albion Terrace, Leeds',
    postcode: 'LS6 2QF',
    ...client,
  });
  return owner.createRecord('jobs', {
    clientId,
    siteAddress: '14 Albion Terrace',
    town: 'Leeds',
    postcode: 'LS6 2QF',
    ...job,
  });
}

export function bookMember(owner, job, member, booking = {}) {
  return owner.createRecord('bookings', {
    jobId: job.id,
    date: '2030-06-03',
    arrivalTime: '07:30',
    type: 'erect',
    gangUserIds: [member.user.id],
    ...booking,
  });
}
