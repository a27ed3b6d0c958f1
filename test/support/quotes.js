import { drawSignature } from '../../dev/sample/pictures';
import { createJob } from './fixtures';

/** £1,000.00 before VAT. */
export const defaultLines = [{ desc: 'Front scaffold', qty: 2, unitPence: 50_000 }];

/** Creates a draft, on a new job unless `jobId` is given. */
export async function createQuote(owner, { client, ...values } = {}) {
  const jobId = values.jobId ?? (await createJob(owner, { client })).id;
  return owner.createRecord('quotes', { jobId, lines: defaultLines, ...values });
}

/** Returns the quote as sent. Its client page is at `acceptUrl`. */
export async function createSentQuote(owner, values) {
  const { id } = await createQuote(owner, values);
  await owner.runAction('quotes', id, 'send');
  return owner.getRecord('quotes', id);
}

/** Signs `quote` as a device does: the request carries the whole version that was shown. */
export async function signQuoteOnDevice(owner, quote, values = {}) {
  return owner.runAction('quotes', quote.id, 'sign', {
    ...quote,
    method: 'device',
    signerName: 'Grace Okafor',
    signatureKey: await owner.uploadMedia(await drawSignature()),
    signedAt: new Date().toISOString(),
    ...values,
  });
}
