/**
 * What must hold once the devices have settled. Each write is a queue item with its `device`, its target's `collection`
 * and `recordId`, and `successes`: the body of every 200 that the server gave it.
 */
import { isSignedWork } from '@/stores/queueStore';
import { collectMediaKeys } from '@soleboard/core/records/mediaKeys';
import { collections } from '@soleboard/core/records/registry';
import { readMedia } from '@soleboard/server/media/storage';
import { listReferences } from '@soleboard/server/records/references';
import { compact, groupBy, keyBy, maxBy, pick, sortBy, sumBy, uniq, uniqWith, isEqual } from 'lodash-es';
import { expect } from 'vitest';
import { EDITED_FIELDS } from './actions';

const isApplied = (write) => write.successes.length > 0;
const isAppliedSave = (write) => write.method === 'PUT' && isApplied(write);
const getRevision = (write) => write.successes[0].syncRevision;
const describeWrite = (write) => `${write.method} ${write.path}`;
const findRefusal = (write) => write.device.engine.queue.items.find((item) => item.id === write.id)?.error;

export function listScreenRecords(device) {
  return collections.flatMap((collection) =>
    device.listRecords(collection).map((record) => ({ collection, id: record.id, record })),
  );
}

export function assertSameRecords(actualChanges, expectedChanges, message) {
  const getAddress = ({ collection, id }) => `${collection}/${id}`;
  expect(keyBy(actualChanges, getAddress), message).toEqual(keyBy(expectedChanges, getAddress));
}

function assertAppliedOnceOrRefused({ writes }) {
  for (const write of writes) {
    const expectedCount = findRefusal(write) ? 0 : 1;
    expect(uniqWith(write.successes, isEqual), `results of ${describeWrite(write)}`).toHaveLength(expectedCount);
  }
}

function assertAppliedInOrder({ writes }) {
  for (const deviceWrites of Object.values(groupBy(writes.filter(isAppliedSave), 'device.member.user.id'))) {
    const revisions = deviceWrites.map(getRevision);
    expect(revisions, 'revisions of one device’s saves').toEqual(sortBy(revisions));
  }
}

/** True if the record, or one that it depends on, was the target of an applied deletion. */
async function wasDeletedByUser(state, { collection, id }) {
  if (state.writes.some((write) => write.method === 'DELETE' && write.recordId === id && isApplied(write))) return true;
  const { records } = state;
  const record = (await records.find(collection, id)) ?? (await records.get(collection, id, { isDeleted: true }));
  const results = await Promise.all(
    listReferences(collection, record).map((parent) => wasDeletedByUser(state, parent)),
  );
  return results.includes(true);
}

async function assertAcknowledgedRecordsExist(state) {
  const addresses = state.writes.filter(isApplied).flatMap((write) => {
    if (write.path.endsWith('/convert')) return [{ collection: 'invoices', id: write.body.invoiceId }];
    return write.method === 'PUT' ? [{ collection: write.collection, id: write.recordId }] : [];
  });
  for (const address of addresses.filter(({ collection, id }) => !state.tables[collection].has(id))) {
    expect(await wasDeletedByUser(state, address), `missing ${address.collection} ${address.id} was deleted`).toBe(
      true,
    );
  }
}

function assertLastEditWins({ writes, tables }) {
  for (const [collection, field] of Object.entries(EDITED_FIELDS)) {
    for (const record of tables[collection].values()) {
      const edits = writes.filter(
        (write) => write.recordId === record.id && isAppliedSave(write) && field in write.body,
      );
      if (edits.length > 0) expect(record[field], `${collection} ${field}`).toBe(maxBy(edits, getRevision).body[field]);
    }
  }
}

/** Returns each stored copy of what `write` signed. */
function listSignedCopies(write, record) {
  if (write.collection === 'inspections') return record.signedAt ? [record] : [];
  const lateCopies = record.lateSignatures.map(({ evidence, content }) => ({ ...content.offer, ...evidence }));
  return [{ ...record, ...record.acceptance }, ...lateCopies].filter(
    (copy) => copy.signatureKey === write.body.signatureKey,
  );
}

async function assertSignedWorkStoredOnce({ writes, tables, records }) {
  for (const write of writes.filter(isSignedWork)) {
    expect(findRefusal(write), `refusal of ${describeWrite(write)}`).toBeUndefined();
    const record = tables[write.collection].get(write.recordId);
    expect(record, `record of ${describeWrite(write)}`).toBeDefined();
    const content = pick(write.body, 'scaffoldId', 'actionTaken', 'photoKeys', 'signature', 'summary', 'signerName');
    expect(listSignedCopies(write, record), `copies of ${describeWrite(write)}`).toMatchObject([content]);
    for (const key of collectMediaKeys(write.body)) {
      expect((await readMedia(records, key)).bytes.length).toBeGreaterThan(0);
    }
  }
}

function assertMoneyAddsUp({ tables }) {
  const invoices = [...tables.invoices.values()];
  const paymentsByInvoice = groupBy([...tables.payments.values()], 'invoiceId');
  for (const invoice of invoices) {
    expect(invoice.paidPence, 'paidPence').toBe(sumBy(paymentsByInvoice[invoice.id], 'amountPence'));
    expect(invoice.paidPence, 'paidPence').toBeLessThanOrEqual(invoice.totalPence);
  }
  const quotes = [...tables.quotes.values()];
  const linkedInvoiceIds = compact(quotes.map((quote) => quote.invoiceId));
  expect(sortBy(linkedInvoiceIds), 'invoice ids on quotes').toEqual(sortBy([...tables.invoices.keys()]));
  for (const documents of [quotes, invoices]) {
    const numbers = documents.map(({ number }) => number);
    expect(numbers, 'document numbers').toEqual(uniq(numbers));
  }
}

function assertReferencesResolve({ tables }) {
  for (const collection of collections) {
    const references = [...tables[collection].values()].flatMap((record) => listReferences(collection, record));
    const brokenReferences = references.filter((reference) => !tables[reference.collection].has(reference.id));
    expect(brokenReferences, `broken references from ${collection}`).toEqual([]);
  }
}

/** `state.tables` is the owner's copy, which must already match the server. `state.records` reads the database. */
export async function assertInvariants(state) {
  assertAppliedOnceOrRefused(state);
  assertAppliedInOrder(state);
  await assertAcknowledgedRecordsExist(state);
  assertLastEditWins(state);
  await assertSignedWorkStoredOnce(state);
  assertMoneyAddsUp(state);
  assertReferencesResolve(state);
}
