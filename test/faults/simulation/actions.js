/** What users do in the simulation. Each action queues one write on a record that is on the device's screen. */
import { pickOffer } from '@soleboard/core/quotes/offer';
import { getRecordPath } from '@soleboard/core/records/registry';
import { randomUUID } from 'node:crypto';
import { defaultLines } from '../../support/quotes';
import { signInspectionWithPhoto, smallPicture } from '../support/siteWork';

/** Two payments fit the £1,200 invoice and a third does not. */
const PAYMENT_PENCE = 50_000;
/** The field of each collection that an edit overwrites with a unique text. */
export const EDITED_FIELDS = { clients: 'name', jobs: 'description', scaffolds: 'description', bookings: 'note' };

const isUnsigned = (record) => !record.signedAt;

function createEditAction([target, field]) {
  return {
    name: `edit ${target}`,
    target,
    weight: 1,
    isSiteWork: target === 'scaffolds',
    run: ({ device, record, text }) => device.saveRecord(target, record.id, { [field]: text }),
  };
}

function createDeleteAction(target) {
  return {
    name: `delete ${target}`,
    target,
    weight: 1,
    isDeletion: true,
    run: ({ device, record }) => device.deleteRecord(target, record.id),
  };
}

function createInsertAction(collection, options, buildValues) {
  return {
    name: `create ${collection}`,
    ...options,
    run: (step) => step.device.saveRecord(collection, randomUUID(), buildValues(step)),
  };
}

async function signQuote({ device, record, text }) {
  const signatureKey = await device.importBytes(smallPicture, 'image/png');
  const values = { ...pickOffer(record), method: 'device', signerName: text, signatureKey, revision: record.revision };
  return device.signRecord('quotes', values, { id: record.id, preview: { status: 'accepted' } });
}

function convertQuote({ device, record }) {
  const body = { invoiceId: randomUUID() };
  return device.engine.enqueue({
    label: 'Quote converted',
    method: 'POST',
    path: `${getRecordPath('quotes', record.id)}/convert`,
    body,
    effects: [{ collection: 'quotes', id: record.id, patch: body }],
  });
}

/** `target` is the collection of the record that `run` receives, and `isEligible` narrows the choice. */
export const actions = [
  createInsertAction('clients', { target: 'companies', weight: 1 }, ({ text }) => ({ name: text })),
  createInsertAction('jobs', { target: 'clients', weight: 1 }, ({ record, text }) => ({
    clientId: record.id,
    siteAddress: text,
    postcode: 'LS6 2QF',
  })),
  createInsertAction('bookings', { target: 'jobs', weight: 2 }, ({ record, siteUserId }) => ({
    jobId: record.id,
    date: '2099-06-03',
    arrivalTime: '07:30',
    type: 'erect',
    gangUserIds: [siteUserId],
  })),
  createInsertAction('scaffolds', { target: 'jobs', weight: 1, isSiteWork: true }, ({ record, text }) => ({
    jobId: record.id,
    description: text,
  })),
  createInsertAction('quotes', { target: 'jobs', weight: 2 }, ({ record }) => ({
    jobId: record.id,
    lines: defaultLines,
  })),
  createInsertAction('payments', { target: 'invoices', weight: 8 }, ({ record }) => ({
    invoiceId: record.id,
    amountPence: PAYMENT_PENCE,
    date: '2020-03-09',
  })),
  ...Object.entries(EDITED_FIELDS).map(createEditAction),
  { ...createEditAction(['quotes', 'summary']), isEligible: isUnsigned },
  ...['clients', 'jobs', 'bookings', 'scaffolds', 'quotes', 'invoices', 'payments'].map(createDeleteAction),
  {
    name: 'unbook',
    target: 'bookings',
    weight: 1,
    isEligible: (booking) => booking.gangUserIds.length > 0,
    run: ({ device, record }) => device.saveRecord('bookings', record.id, { gangUserIds: [] }),
  },
  {
    name: 'sign inspection',
    target: 'scaffolds',
    weight: 1,
    isSiteWork: true,
    run: ({ device, record, text }) => signInspectionWithPhoto(device, record.id, { actionTaken: text }),
  },
  { name: 'sign quote', target: 'quotes', weight: 6, isEligible: isUnsigned, run: signQuote },
  {
    name: 'convert quote',
    target: 'quotes',
    weight: 12,
    isEligible: (quote) => quote.status === 'accepted' && !quote.invoiceId,
    run: convertQuote,
  },
];
