import { formatPence } from '@soleboard/core/rules/money';
import { drawSitePhoto } from '../../dev/sample/pictures';
import { signQuoteOnDevice } from '../support/quotes';
import { signHireTerms } from '../support/terms';

/** Amounts in pence that appear nowhere else, by where they are stored. */
export const markedPrices = {
  minimumCharge: 7_310_011,
  defaultExtraHire: 7_320_022,
  rate: 7_330_033,
  quoteLine: 7_340_044,
  weeklyHire: 7_350_055,
  invoiceLine: 7_360_066,
  payment: 7_170_077,
  quoteTerms: 7_380_088,
  template: 7_390_099,
};

/** Stores every marked price in `owner`'s company and on `job`. */
export async function addMarkedPrices(owner, { id: jobId }) {
  await owner.updateRecord('companies', owner.user.companyId, {
    minimumChargePence: markedPrices.minimumCharge,
    extraHirePence: markedPrices.defaultExtraHire,
    termsText: `A wasted visit costs ${formatPence(markedPrices.quoteTerms)}.`,
  });
  await owner.createRecord('prices', { name: 'Loading bay', unitPence: markedPrices.rate });
  const quote = await owner.createRecord('quotes', {
    jobId,
    lines: [{ desc: 'Extra lift', qty: 1, unitPence: markedPrices.quoteLine }],
    vatRate: 20,
    weeklyHireRate: markedPrices.weeklyHire,
    photoKeys: [await owner.uploadMedia(await drawSitePhoto())],
  });
  await signQuoteOnDevice(owner, quote);
  await owner.updateRecord('jobs', jobId, { weeklyHireRate: markedPrices.weeklyHire });
  const { text } = await owner.createRecord('termsTemplates', {
    name: 'Priced',
    text: `A lost ladder costs ${formatPence(markedPrices.template)}.`,
  });
  const terms = await signHireTerms(owner, { id: jobId }, { termsText: text });
  const invoice = await owner.createRecord('invoices', {
    jobId,
    lines: [{ desc: 'Adaptation', qty: 1, unitPence: markedPrices.invoiceLine }],
    vatRate: 20,
    dueDate: '2199-01-01',
  });
  await owner.createRecord('payments', {
    invoiceId: invoice.id,
    amountPence: markedPrices.payment,
    date: invoice.issueDate,
  });
  // Fetching a signed PDF stores it, which gives it a media key.
  await owner.send('GET', `/quotes/${quote.id}/pdf`);
  await owner.send('GET', `/hire-terms/${terms.id}/pdf`);
}

/** Returns the names of the marked prices that `text` holds, in pence or in pounds. */
export function findMarkedPrices(text) {
  return Object.keys(markedPrices).filter(
    (name) =>
      new RegExp(`\\b${markedPrices[name]}\\b`).test(text) || text.includes(formatPence(markedPrices[name]).slice(1)),
  );
}
