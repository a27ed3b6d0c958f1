import { getLondonDate } from '@soleboard/core/rules/calendar';
import { createCompany, signIn, type ApiClient, type RunningServer } from '../ApiClient';
import { addJobs } from './jobs';
import { ownerLogin } from './logins';
import { drawingsSteps } from './drawings';
import { moneySteps } from './money';
import { quotesSteps } from './quotes';
import { safetySteps } from './safety';
import { scheduleSteps } from './schedule';
import { siteSteps } from './site';
import { staffSteps } from './staff';
import { termsSteps } from './terms';
import { timesheetsSteps } from './timesheets';
import { walletSteps } from './wallet';

const steps = [
  staffSteps,
  drawingsSteps,
  quotesSteps,
  termsSteps,
  scheduleSteps,
  siteSteps,
  moneySteps,
  safetySteps,
  timesheetsSteps,
  walletSteps,
].flat();

const company = {
  name: 'Aireside Scaffolding',
  legalName: 'Aireside Scaffolding Ltd',
  ownerName: ownerLogin.name,
  address: '5 Canal Road, Leeds',
  postcode: 'LS12 2AE',
  phone: '0113 496 0000',
  email: 'office@aireside.test',
  companyNumber: '00000000',
  registeredOffice: '5 Canal Road, Leeds LS12 2AE',
  vatRegistered: true,
  vatNumber: 'GB123456782',
  taxReference: '1234567890',
  bankAccountName: 'Aireside Scaffolding Ltd',
  bankSortCode: '00-00-00',
  bankAccountNumber: '12345678',
  firstQuoteNumber: 1038,
  firstInvoiceNumber: 1038,
};

/** Creates the sample company through the API, unless its owner already has one. Returns the owner's client. */
export async function loadSampleCompany(server: RunningServer): Promise<ApiClient> {
  const owner = await signIn(server, ownerLogin.email);
  if (owner.user) return owner;
  const { companyId } = await createCompany(owner, company);
  const context = { server, owner, companyId, today: getLondonDate(new Date()), jobs: await addJobs(owner) };
  for (const runStep of steps) await runStep(context);
  return owner;
}
