/**
 * One row for each kind of record: how to create it through the API, where it opens and what to press there.
 * A step is a button's name, or a function of the page. `getRowName` names a list row that opens the record's sheet.
 * `pdf.steps` end by opening the share sheet, and start from `pdf.address` if the PDF is of a whole list.
 */
import { SAFETY_KINDS } from '@soleboard/core/records/safety/safetyDoc';
import { safetyForms } from '@soleboard/core/safety/forms/registry';
import { randomUUID } from 'node:crypto';
import { drawSitePhoto } from '../../dev/sample/pictures';
import { bookMember, createEmail, createJob } from '../support/fixtures';
import { createInvoice, requestPayment } from '../support/money';
import { createQuote, signQuoteOnDevice } from '../support/quotes';
import { createAnswers, signSafetyDoc } from '../support/safety';
import { createScaffold, getPastInstant, signHandover, signInspection } from '../support/site';
import { sendHireTerms, signHireTerms } from '../support/terms';
import { getField } from './support';

const EDITED_TEXT = 'EDITED';
const MENU = 'More actions';
const MONDAY = '2030-06-03';
const READDRESSED_EMAIL = createEmail('readdressed');

function editText(label, field, saveLabel, text = EDITED_TEXT) {
  return { editSteps: [(page) => getField(page, label).fill(text), saveLabel], expected: { [field]: text } };
}

function afterSteps(steps, edit) {
  return { ...edit, editSteps: [...steps, ...edit.editSteps] };
}

const createOnJob = (createRecord) => async (owner) => createRecord(owner, await createJob(owner));
const createStandingScaffold = createOnJob((owner, job) =>
  createScaffold(owner, job, { handedOverAt: getPastInstant(3) }),
);
const createOnScaffold = (createRecord) => async (owner) => createRecord(owner, await createStandingScaffold(owner));
const createWorker = (owner) => owner.createRecord('users', { name: 'Kyle Brennan' });
const createDrawing = createOnJob((owner, job) =>
  owner.createRecord('drawings', { jobId: job.id, type: 'independent', system: 'tube', params: {} }),
);

async function createTimesheet(owner) {
  const days = [{ date: MONDAY, hours: 7.5, jobId: null }];
  return owner.createRecord('timesheets', { userId: (await createWorker(owner)).id, weekStart: MONDAY, days });
}

const getTermsAddress = ({ id, jobId }) => `jobs/${jobId}/hire-terms/${id}`;
const getTimesheetAddress = ({ userId }) => `timesheets/${userId}/${MONDAY}`;

const createUniqueName = (prefix) => `${prefix} ${randomUUID().slice(0, 8)}`;
const createEquipment = (owner, values) =>
  owner.createRecord('equipmentItems', { ...values, serialNumber: createUniqueName('SN') });

/** Returns a complete document's fields, after creating the job or the equipment that it is about. */
async function createSafetyValues(owner, kind) {
  const data = createAnswers(kind);
  if (!data.item) return { kind, data, jobId: (await createJob(owner)).id };
  const item = await createEquipment(owner, data.item);
  return { kind, data: { ...data, item }, equipmentItemId: item.id };
}

function buildSafetyCases(kind) {
  const { name, title, steps } = safetyForms[kind];
  const isAlwaysAskedText = (question) => question.type === 'text' && !question.isAsked;
  const stepIndex = steps.findIndex((step) => step.questions.some(isAlwaysAskedText));
  const question = steps[stepIndex]?.questions.find(isAlwaysAskedText);
  const edit = question
    ? {
        editSteps: [
          ...steps.slice(0, stepIndex).map(() => /^Next: /),
          (page) => getField(page, question.label).fill(EDITED_TEXT),
          'Save draft',
        ],
        expected: { data: { [question.key]: EDITED_TEXT } },
      }
    : {
        editSteps: [(page) => page.getByRole('radio', { name: 'Yes', exact: true }).click(), 'Save draft'],
        expected: { data: { arrestedFall: 'Yes' } },
      };
  const common = { collection: 'safetyDocs', getAddress: ({ id }) => `safety/documents/${id}` };
  return [
    {
      ...common,
      ...edit,
      name: `a draft ${name}`,
      createRecord: async (owner) => owner.createRecord('safetyDocs', await createSafetyValues(owner, kind)),
      deleteSteps: [MENU, 'Delete safety document', 'Delete'],
    },
    {
      ...common,
      name: `a signed ${name}`,
      createRecord: async (owner) => signSafetyDoc(owner, kind, await createSafetyValues(owner, kind)),
      voidSteps: [MENU, 'Void safety document'],
      pdf: { steps: ['Share'], text: title },
    },
  ];
}

export const recordCases = [
  {
    name: 'a client',
    collection: 'clients',
    createRecord: (owner) => owner.createRecord('clients', { name: 'Grace Okafor' }),
    getAddress: ({ id }) => `client/${id}`,
    ...editText('Name', 'name', 'Save client'),
    deleteSteps: [MENU, 'Delete client', 'Delete'],
  },
  {
    name: 'a job',
    collection: 'jobs',
    createRecord: createJob,
    getAddress: ({ id }) => `jobs/${id}`,
    ...afterSteps([MENU, 'Edit job'], editText('Description', 'description', 'Save job')),
    deleteSteps: [MENU, 'Delete job', 'Delete'],
  },
  {
    name: 'a photo',
    collection: 'photos',
    createRecord: createOnJob(async (owner, job) =>
      owner.createRecord('photos', { jobId: job.id, fileKey: await owner.uploadMedia(await drawSitePhoto()) }),
    ),
    getAddress: ({ jobId }) => `jobs/${jobId}?tab=photos`,
    ...afterSteps([/^Actions for/, 'Edit caption'], editText('Caption', 'caption', 'Save')),
    deleteSteps: [/^Actions for/, 'Delete photo', 'Delete'],
  },
  {
    name: 'a booking',
    collection: 'bookings',
    createRecord: createOnJob((owner, job) => bookMember(owner, job, owner)),
    getAddress: ({ id }) => `bookings/${id}`,
    ...afterSteps([/^Edit/], editText('Note for the gang', 'note', 'Save booking')),
    deleteSteps: [MENU, 'Delete booking', 'Delete'],
  },
  {
    name: 'a drawing',
    collection: 'drawings',
    createRecord: createDrawing,
    getAddress: ({ id }) => `drawings/${id}`,
    ...afterSteps([MENU, 'Rename'], editText('Name', 'name', 'Save')),
    deleteSteps: [MENU, 'Delete drawing', 'Delete'],
    pdf: { steps: ['A3 PDF', /^Issue final PDF/, 'Share'], text: 'TG20:21' },
  },
  {
    name: 'a load list',
    createRecord: createDrawing,
    getAddress: ({ id }) => `drawings/${id}/load-list`,
    pdf: { steps: ['PDF', 'Share'], text: 'Load list' },
  },
  {
    name: 'a draft quote',
    collection: 'quotes',
    createRecord: createQuote,
    getAddress: ({ id }) => `quotes/${id}`,
    ...afterSteps([MENU, 'Edit quote'], editText('Note to the client', 'summary', 'Save quote')),
    deleteSteps: [MENU, 'Delete quote', 'Delete'],
    pdf: { steps: [/^Share Quote/], text: '£1,200.00' },
  },
  {
    name: 'an accepted quote',
    collection: 'quotes',
    createRecord: async (owner) => signQuoteOnDevice(owner, await createQuote(owner)),
    getAddress: ({ id }) => `quotes/${id}`,
    voidSteps: [MENU, 'Void quote'],
    pdf: { steps: [/^Share Quote/], text: 'Signed on the contractor’s device' },
  },
  {
    name: 'unsigned hire terms',
    collection: 'hireTerms',
    createRecord: createOnJob(sendHireTerms),
    getAddress: getTermsAddress,
    editSteps: [(page) => page.getByRole('radio', { name: 'On paper' }).click(), 'Copy to print'],
    expected: { method: 'paper' },
    deleteSteps: [MENU, /^Delete/, 'Delete'],
    pdf: {
      steps: [(page) => page.getByRole('radio', { name: 'On paper' }).click(), 'Copy to print', 'Share'],
      text: 'hire terms',
    },
  },
  {
    name: 'signed hire terms',
    collection: 'hireTerms',
    createRecord: createOnJob(signHireTerms),
    getAddress: getTermsAddress,
    voidSteps: [MENU, /^Void/],
    pdf: { steps: ['Share PDF'], text: 'Recorded by the office' },
  },
  {
    name: 'a terms template',
    role: 'owner',
    collection: 'termsTemplates',
    createRecord: (owner) => owner.createRecord('termsTemplates', { name: 'Builders', text: 'Pay in 30 days.' }),
    getAddress: ({ id }) => `settings/hire-terms-template/${id}`,
    ...editText('Wording', 'text', 'Save template'),
    deleteSteps: [MENU, 'Delete template', 'Delete'],
  },
  {
    name: 'a scaffold',
    collection: 'scaffolds',
    createRecord: createStandingScaffold,
    getAddress: ({ id }) => `scaffolds/${id}`,
    ...afterSteps([MENU, 'Edit scaffold'], editText('Which scaffold is it?', 'description', 'Save scaffold')),
    deleteSteps: [MENU, 'Delete scaffold', 'Delete'],
    pdf: { steps: [/^Tag \w{4}-/, 'Share'], text: 'Rear elevation' },
  },
  {
    name: 'a handover',
    collection: 'handovers',
    createRecord: createOnScaffold(signHandover),
    getAddress: ({ id }) => `handovers/${id}`,
    voidSteps: [MENU, /^Void/],
    pdf: { steps: ['Send to client'], text: 'Handover certificate' },
  },
  {
    name: 'an inspection',
    collection: 'inspections',
    createRecord: createOnScaffold(signInspection),
    getAddress: ({ id }) => `inspections/${id}`,
    voidSteps: [MENU, 'Void inspection'],
    pdf: { steps: ['Send to client'], text: 'Inspection report' },
  },
  {
    name: 'an inspection register',
    createRecord: createOnScaffold(signInspection),
    getAddress: ({ jobId }) => `jobs/${jobId}?tab=inspections`,
    pdf: { steps: [/^Inspection register/, 'Share'], text: 'Inspection register' },
  },
  {
    name: 'an alteration',
    collection: 'alterations',
    createRecord: createOnScaffold((owner, { id }) =>
      owner.createRecord('alterations', { scaffoldId: id, date: getPastInstant(1) }),
    ),
    getAddress: ({ scaffoldId }) => `scaffolds/${scaffoldId}`,
    ...afterSteps([/^Altered/], editText('Details', 'note', 'Save')),
    voidSteps: [/^Altered/, 'Void'],
  },
  ...SAFETY_KINDS.flatMap(buildSafetyCases),
  ...[
    ['a harness', 'harness', 'Harness register'],
    ['a gin wheel', 'ginWheel', 'LOLER register'],
  ].map(([name, type, text]) => ({
    name,
    collection: 'equipmentItems',
    createRecord: (owner) => createEquipment(owner, { type }),
    getAddress: ({ id }) => `safety/equipment/${id}`,
    ...afterSteps([MENU, 'Edit item'], editText('Make and model', 'model', 'Save item')),
    deleteSteps: [MENU, 'Delete equipment record', 'Delete'],
    pdf: {
      address: `safety/registers/${type === 'harness' ? 'harness' : 'loler'}`,
      steps: [MENU, /^Register PDF/, 'Share'],
      text,
    },
  })),
  {
    name: 'a training record',
    collection: 'trainingRecords',
    createRecord: async (owner) =>
      owner.createRecord('trainingRecords', {
        userId: (await createWorker(owner)).id,
        course: createUniqueName('Course'),
      }),
    getAddress: () => 'safety/training',
    getRowName: ({ course }) => course,
    ...editText('Card number', 'cardNumber', 'Save training'),
    deleteSteps: ['Delete', 'Delete'],
    pdf: { address: 'safety/training', steps: ['View PDF', 'Share'], text: 'Training matrix' },
  },
  {
    name: 'an open timesheet',
    collection: 'timesheets',
    createRecord: createTimesheet,
    getAddress: getTimesheetAddress,
    ...editText('Note', 'note', 'Save hours'),
    deleteSteps: [MENU, 'Delete timesheet', 'Delete'],
    pdf: { steps: [MENU, 'Save and view PDF', 'Share'], text: 'Kyle Brennan' },
  },
  {
    name: 'a signed timesheet',
    collection: 'timesheets',
    createRecord: async (owner) => owner.runAction('timesheets', (await createTimesheet(owner)).id, 'sign'),
    getAddress: getTimesheetAddress,
    voidSteps: [MENU, 'Void timesheet'],
    pdf: { steps: ['Share'], text: 'Signed off by Sam Hartley' },
  },
  {
    name: 'an invoice',
    collection: 'invoices',
    createRecord: createOnJob(createInvoice),
    getAddress: ({ id }) => `invoices/${id}`,
    ...afterSteps([MENU, 'Edit invoice'], editText('Notes', 'notes', 'Save invoice')),
    deleteSteps: [MENU, 'Delete invoice', 'Delete'],
    pdf: { steps: ['Send invoice'], reopenSteps: [MENU, 'Send invoice'], text: '£1,200.00' },
  },
  {
    name: 'a cancelled invoice',
    createRecord: createOnJob(async (owner, job) => {
      const { id } = await createInvoice(owner, job);
      await owner.send('DELETE', `/invoices/${id}`);
      return owner.getRecord('cancelledInvoices', id);
    }),
    getAddress: ({ id }) => `invoices/${id}`,
    pdf: { steps: ['View PDF', 'Share'], text: 'Cancelled' },
  },
  {
    name: 'a payment',
    collection: 'payments',
    createRecord: createOnJob(
      async (owner, job) => (await requestPayment(owner, await createInvoice(owner, job), 50_000)).body,
    ),
    getAddress: ({ invoiceId }) => `invoices/${invoiceId}`,
    getRowName: ({ method }) => method,
    ...editText('Amount received', 'amountPence', 'Save payment', '450.50'),
    expected: { amountPence: 45_050 },
    deleteSteps: ['Delete payment', 'Delete'],
  },
  {
    name: 'a price',
    role: 'owner',
    collection: 'prices',
    createRecord: (owner) => owner.createRecord('prices', { name: createUniqueName('Licence'), unitPence: 15_000 }),
    getAddress: () => 'settings/prices',
    getRowName: ({ name }) => name,
    ...editText('Rate', 'unitPence', 'Save rate', '175'),
    expected: { unitPence: 17_500 },
    deleteSteps: ['Delete rate', 'Delete'],
  },
  {
    name: 'a wallet document',
    collection: 'walletItems',
    createRecord: async (owner) =>
      owner.createRecord('walletItems', {
        kind: 'insurance',
        title: 'Public liability',
        fileKey: await owner.uploadMedia(await drawSitePhoto()),
      }),
    getAddress: ({ id }) => `wallet/document/${id}`,
    ...editText('Title', 'title', 'Save document'),
    deleteSteps: [MENU, 'Delete document', 'Delete'],
    pdf: { steps: ['View PDF', 'Share'], text: 'Public liability' },
  },
  {
    name: 'a person',
    role: 'owner',
    collection: 'users',
    createRecord: createWorker,
    getAddress: ({ id }) => `settings/person/${id}`,
    ...editText('Name', 'name', 'Save'),
    deleteSteps: [MENU, 'Delete person', 'Delete'],
  },
  {
    name: 'an invite',
    role: 'owner',
    collection: 'invites',
    createRecord: (owner) => owner.send('POST', '/invites', { email: createEmail(), name: 'Lee Dawson', role: 'lead' }),
    getAddress: ({ userId }) => `settings/person/${userId}`,
    ...editText('E-mail', 'email', 'Send invite', READDRESSED_EMAIL),
    deleteSteps: ['Withdraw invite', 'Withdraw'],
  },
];
