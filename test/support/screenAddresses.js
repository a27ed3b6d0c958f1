import { SAFETY_KINDS } from '@soleboard/core/records/safety/safetyDoc';
import { uniqBy } from 'lodash-es';

const SECTIONS = [
  'home',
  'jobs',
  'schedule',
  'quotes',
  'inspections',
  'safety',
  'timesheets',
  'money',
  'wallet',
  'settings',
  'more',
];
const JOB_TABS = [
  'drawings',
  'quotes',
  'terms',
  'bookings',
  'scaffolds',
  'inspections',
  'safety',
  'invoices',
  'photos',
];
const SETTINGS = [
  'company',
  'prices',
  'quotes',
  'hire-terms',
  'hire-terms-template',
  'layher-parts',
  'rescue-plan',
  'reminders',
  'staff',
  'person',
  'data',
  'import/clients',
  'import/prices',
];
const FIXED_ADDRESSES = [
  'job-form',
  'clients',
  'client',
  'booking-form',
  'scan',
  'sync',
  'safety/training',
  'safety/registers/loler',
  'safety/registers/harness',
  'safety/list/rams',
];

/**
 * Returns an address under `/app/` for every screen, and for each state of a screen that the sample company has.
 * `listRecords(collection)` returns or resolves with the owner's records.
 */
export async function listScreenAddresses(listRecords) {
  const listVariants = async (collection, field, buildAddress) =>
    uniqBy(await listRecords(collection), field).map(buildAddress);
  const findId = async (collection, predicate = Boolean) => (await listRecords(collection)).find(predicate).id;
  const jobId = await findId('jobs', (job) => job.siteAddress === 'Mill Lane, plot 3');
  const sentQuoteId = await findId('quotes', (quote) => quote.status === 'sent');
  const scaffoldId = await findId('scaffolds', (scaffold) => scaffold.status === 'handedOver');

  return [
    ...SECTIONS,
    ...FIXED_ADDRESSES,
    ...SETTINGS.map((name) => `settings/${name}`),
    ...JOB_TABS.map((tab) => `jobs/${jobId}?tab=${tab}`),
    ...SAFETY_KINDS.map((kind) => `safety/new/${kind}`),
    `jobs/${jobId}/new-drawing`,
    `jobs/${jobId}/new-quote`,
    `invoice-form/${jobId}`,
    `scaffold-form/${jobId}`,
    `quotes/${sentQuoteId}/edit`,
    `quotes/${sentQuoteId}/sign`,
    `hand-over/${scaffoldId}`,
    `inspect/${scaffoldId}`,
    `handovers/${await findId('handovers')}`,
    `drawings/${await findId('drawings')}/load-list`,
    `safety/equipment/${await findId('equipmentItems')}`,
    `wallet/document/${await findId('walletItems')}`,
    `pdf/invoices/${await findId('invoices')}`,
    ...(await listVariants(
      'drawings',
      ({ type, system }) => type + system,
      ({ id }) => `drawings/${id}`,
    )),
    ...(await listVariants('quotes', 'status', ({ id }) => `quotes/${id}`)),
    ...(await listVariants('hireTerms', 'method', ({ id, jobId }) => `jobs/${jobId}/hire-terms/${id}`)),
    ...(await listVariants('bookings', 'status', ({ id }) => `bookings/${id}`)),
    ...(await listVariants('scaffolds', 'status', ({ id }) => `scaffolds/${id}`)),
    ...(await listVariants('inspections', 'result', ({ id }) => `inspections/${id}`)),
    ...(await listVariants('invoices', 'status', ({ id }) => `invoices/${id}`)),
    ...(await listVariants('safetyDocs', 'kind', ({ id }) => `safety/documents/${id}`)),
    ...(await listVariants('timesheets', 'status', ({ userId, weekStart }) => `timesheets/${userId}/${weekStart}`)),
  ];
}
