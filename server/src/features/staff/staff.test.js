import { DAY_MS } from '@soleboard/core/rules/calendar';
import { describe, expect, it } from 'vitest';
import { signIn } from '../../../../dev/ApiClient';
import { bookMember, createEmail, createJob, createMember, createOwner } from '../../../../test/support/fixtures';
import { createScaffold, signHandover } from '../../../../test/support/site';
import { signHireTerms } from '../../../../test/support/terms';
import { setUpTestServer } from '../../../../test/support/testServer';
import { HOURLY_MAIL_LIMIT } from '../../mail/requestedMail';
import { runRecordTransaction } from '../../records/RecordTransaction';

const server = await setUpTestServer();
const owner = await createOwner(server);
const otherOwner = await createOwner(server, { name: 'Other Scaffolding' });

function requestInvite(inviter, email, role = 'lead') {
  return inviter.request('POST', '/invites', { email, name: 'Danny Marsh', role });
}

async function createInvite(inviter = owner, email = createEmail()) {
  return (await requestInvite(inviter, email)).body;
}

function advanceClock(dayCount) {
  server.time = new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

function setActive(member, active) {
  return owner.updateRecord('users', member.user.id, { active });
}

describe('invites', () => {
  it('joins the company on sign-in with the invited role, whatever the letter case', async () => {
    const email = createEmail();
    await requestInvite(owner, ` ${email.toUpperCase()} `, 'inspector');
    expect((await signIn(server, email)).user).toMatchObject({ companyId: owner.user.companyId, role: 'inspector' });
  });

  it('gives the person the bookings made before they joined', async () => {
    const invite = await createInvite();
    const job = await createJob(owner);
    await bookMember(owner, job, { user: { id: invite.userId } });
    const lead = await signIn(server, invite.email);
    expect(await lead.listRecords('jobs')).toMatchObject([{ id: job.id }]);
  });

  it('does not join through a withdrawn invite', async () => {
    const invite = await createInvite();
    await owner.send('DELETE', `/invites/${invite.id}`);
    expect((await signIn(server, invite.email)).user).toBeNull();
  });

  it('does not join through an expired invite', async () => {
    const invite = await createInvite();
    advanceClock(31);
    expect((await signIn(server, invite.email)).user).toBeNull();
  });

  it('extends an invite that is sent again', async () => {
    const invite = await createInvite();
    advanceClock(31);
    await owner.runAction('invites', invite.id, 'resend');
    expect((await signIn(server, invite.email)).user.id).toBe(invite.userId);
  });

  it('refuses a second invite to one address without adding a person', async () => {
    const { email } = await createInvite();
    const userCount = (await owner.listRecords('users')).length;
    expect((await requestInvite(owner, email)).status).toBe(422);
    expect(await owner.listRecords('users')).toHaveLength(userCount);
  });

  it('lets an address invited by two companies choose', async () => {
    const { email } = await createInvite();
    await createInvite(otherOwner, email);
    const person = await signIn(server, email);
    expect(person.user).toBeNull();
    await person.send('POST', '/auth/join', { companyId: otherOwner.user.companyId });
    expect(await person.listRecords('companies')).toMatchObject([{ name: 'Other Scaffolding' }]);
  });

  it('joins one company when two invites are accepted concurrently', async () => {
    const { email } = await createInvite();
    await createInvite(otherOwner, email);
    const person = await signIn(server, email);
    const responses = await Promise.all(
      [owner, otherOwner].map(({ user }) => person.request('POST', '/auth/join', { companyId: user.companyId })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  it('refuses to join a company that invited someone else', async () => {
    await createInvite();
    const person = await signIn(server, createEmail());
    expect((await person.request('POST', '/auth/join', { companyId: owner.user.companyId })).status).toBe(404);
  });

  it('tells only the recipient that their address belongs to another company', async () => {
    const { email, companyId } = (await createMember(server, otherOwner, 'lead')).user;
    expect((await requestInvite(owner, email)).status).toBe(200);
    expect((await server.inbox.waitForMail(email, /^Join Example/)).text).toContain('another company');
    expect((await signIn(server, email)).user.companyId).toBe(companyId);
  });

  it('joins after leaving a company that was created by mistake', async () => {
    const person = await createOwner(server);
    await createInvite(owner, person.user.email);
    await person.send('POST', '/auth/leave');
    expect((await signIn(server, person.user.email)).user.companyId).toBe(owner.user.companyId);
  });
});

describe('the last owner', () => {
  it.each([
    ['be demoted', 'PUT', `/users/${owner.user.id}`, { role: 'manager' }],
    ['be deactivated', 'PUT', `/users/${owner.user.id}`, { active: false }],
    ['be deleted', 'DELETE', `/users/${owner.user.id}`, undefined],
    ['leave', 'POST', '/auth/leave', undefined],
  ])('cannot %s while the other owner is only invited', async (_name, method, path, body) => {
    await requestInvite(owner, createEmail(), 'owner');
    expect((await owner.request(method, path, body)).status).toBe(422);
  });

  it('remains when two owners demote each other concurrently', async () => {
    const first = await createOwner(server);
    const second = await createMember(server, first, 'owner');
    await Promise.all([
      first.request('PUT', `/users/${second.user.id}`, { role: 'manager' }),
      second.request('PUT', `/users/${first.user.id}`, { role: 'manager' }),
    ]);
    expect((await first.listRecords('users')).map(({ role }) => role).sort()).toEqual(['manager', 'owner']);
  });
});

describe('role changes and deactivation', () => {
  it('applies a new role to an open session', async () => {
    const manager = await createMember(server, owner, 'manager');
    await owner.updateRecord('users', manager.user.id, { role: 'lead' });
    expect((await manager.request('GET', '/invoices')).status).toBe(403);
  });

  it('ends an open session', async () => {
    const lead = await createMember(server, owner, 'lead');
    await setActive(lead, false);
    expect(await lead.request('GET', '/jobs')).toMatchObject({ status: 401, body: { code: 'deactivated' } });
  });

  it('sends no records to a sync request that was waiting at the time', async () => {
    const manager = await createMember(server, owner, 'manager');
    // A delivery-log update would otherwise answer the waiting request first.
    await expect
      .poll(() => owner.listRecords('messages'), { timeout: 20_000 })
      .not.toContainEqual(expect.objectContaining({ status: 'queued' }));
    const { cursor } = await manager.send('GET', '/sync?since=0');
    const waiting = manager.request('GET', `/sync?since=${cursor}&wait=5`);
    await setActive(manager, false);
    expect((await waiting).status).toBe(401);
  });

  it('takes the person off upcoming bookings and leaves past ones', async () => {
    const lead = await createMember(server, owner, 'lead');
    const job = await createJob(owner);
    const past = await bookMember(owner, job, lead, { date: '2020-06-01' });
    const upcoming = await bookMember(owner, job, lead, { date: '2199-06-01' });
    await setActive(lead, false);
    expect((await owner.getRecord('bookings', past.id)).gangUserIds).toEqual([lead.user.id]);
    expect((await owner.getRecord('bookings', upcoming.id)).gangUserIds).toEqual([]);
  });

  it('brings a reactivated person back through a new sign-in only', async () => {
    const lead = await createMember(server, owner, 'lead');
    await setActive(lead, false);
    await setActive(lead, true);
    expect((await signIn(server, lead.user.email)).user.id).toBe(lead.user.id);
    expect((await lead.request('GET', '/jobs')).status).toBe(401);
  });

  it('leaves a reactivated person in the company that they joined meanwhile', async () => {
    const lead = await createMember(server, owner, 'lead');
    await setActive(lead, false);
    await createInvite(otherOwner, lead.user.email);
    await signIn(server, lead.user.email);
    await setActive(lead, true);
    expect((await signIn(server, lead.user.email)).user.companyId).toBe(otherOwner.user.companyId);
  });
});

describe('late signed work', () => {
  async function createBookedLead() {
    const lead = await createMember(server, owner, 'lead');
    const job = await createJob(owner);
    const booking = await bookMember(owner, job, lead, { date: '2199-06-01' });
    return { lead, booking, scaffold: await createScaffold(owner, job), signedAt: new Date().toISOString() };
  }

  it('is kept from a lead who has been taken off the job', async () => {
    const { lead, booking, scaffold, signedAt } = await createBookedLead();
    await owner.updateRecord('bookings', booking.id, { gangUserIds: [] });
    expect(await signHandover(lead, scaffold, { signedAt })).toEqual({ received: true });
    expect((await owner.getRecord('scaffolds', scaffold.id)).status).toBe('handedOver');
  });

  it('is kept from a deactivated lead who signed beforehand', async () => {
    const { lead, scaffold, signedAt } = await createBookedLead();
    await setActive(lead, false);
    expect(await signHandover(lead, scaffold, { signedAt })).toEqual({ received: true });
    expect((await owner.getRecord('scaffolds', scaffold.id)).status).toBe('handedOver');
  });

  it('is refused if it was signed after deactivation', async () => {
    const { lead, scaffold } = await createBookedLead();
    await setActive(lead, false);
    await expect(signHandover(lead, scaffold, { signedAt: new Date().toISOString() })).rejects.toThrow('deactivated');
  });
});

describe('the default inspector', () => {
  async function createDefaultInspector() {
    const { userId } = (await requestInvite(owner, createEmail(), 'inspector')).body;
    await owner.updateRecord('companies', owner.user.companyId, { defaultInspectorId: userId });
    return userId;
  }

  it('is given the live jobs that have no inspector', async () => {
    const job = await createJob(owner, { status: 'live' });
    const inspectorId = await createDefaultInspector();
    expect((await owner.getRecord('jobs', job.id)).inspectorId).toBe(inspectorId);
  });

  it('takes over from a deactivated inspector', async () => {
    const formerId = await createDefaultInspector();
    const job = await createJob(owner, { inspectorId: formerId });
    const successorId = await createDefaultInspector();
    await owner.updateRecord('users', formerId, { active: false });
    expect((await owner.getRecord('jobs', job.id)).inspectorId).toBe(successorId);
  });

  it('cannot be someone from another company', async () => {
    const body = { defaultInspectorId: otherOwner.user.id };
    expect((await owner.request('PUT', `/companies/${owner.user.companyId}`, body)).status).toBe(400);
  });
});

describe('a company at its hourly e-mail limit', async () => {
  const sender = await createOwner(server);
  const job = await createJob(sender);
  await runRecordTransaction(
    server.api.services,
    { companyId: sender.user.companyId, user: sender.user },
    async (transaction) => {
      for (let index = 0; index < HOURLY_MAIL_LIMIT; index += 1) {
        await transaction.insert('messages', { status: 'sent' });
      }
    },
  );
  const refusal = { status: 422, body: { code: 'mailLimit' } };

  it('cannot invite', async () => {
    expect(await requestInvite(sender, createEmail())).toMatchObject(refusal);
  });

  it('cannot e-mail a document', async () => {
    const { id } = await createScaffold(sender, job);
    expect(await sender.request('POST', `/scaffolds/${id}/email`, { to: createEmail() })).toMatchObject(refusal);
  });

  it('can still sign', async () => {
    expect(await signHireTerms(sender, job)).toMatchObject({ signedAt: expect.any(String) });
  });

  it('does not limit another company', async () => {
    expect(await createInvite(otherOwner)).toMatchObject({ sentAt: expect.any(String) });
  });

  it('can invite again an hour later', async () => {
    advanceClock(1 / 24);
    expect(await createInvite(sender)).toMatchObject({ sentAt: expect.any(String) });
  });
});
