import { signIn } from '../ApiClient';
import type { SampleStep } from './context';
import { staffLogins } from './logins';

/** People without logins. */
export const labourerNames = ['Kyle Brennan', 'Lee Dawson', 'Marcus Bell', 'Owen Price'];

const addLogins: SampleStep = async ({ server, owner, companyId }) => {
  for (const [index, login] of staffLogins.entries()) {
    await owner.send('POST', '/invites', { ...login, phone: `07700 90080${index}` });
  }
  const members = await Promise.all(staffLogins.map(({ email }) => signIn(server, email)));
  const inspector = members.find(({ user }) => user?.role === 'inspector');
  await owner.updateRecord('companies', companyId, { defaultInspectorId: inspector?.user?.id });
};

const addLabourers: SampleStep = async ({ owner }) => {
  for (const [index, name] of labourerNames.entries()) {
    await owner.createRecord('users', { name, phone: `07700 90081${index}` });
  }
};

export const staffSteps: SampleStep[] = [addLogins, addLabourers];
