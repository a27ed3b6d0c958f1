import { copyParties } from '@soleboard/core/records/parties';
import { definitions } from '@soleboard/core/records/registry';
import { starterTerms } from '@soleboard/core/signing/starterTerms';
import renderPdf from '@soleboard/server/pdf/worker';
import { range, times } from 'lodash-es';
import { expect, it } from 'vitest';
import { readPdfPages, readPdfText } from '../../test/support/pdf';
import { measurePdfPages } from '../../test/support/pdfGeometry';

const LONG_WORD = 'W'.repeat(80);
const RIGHT_MARGIN_MM = 15;
const jobId = '00000000-0000-4000-8000-000000000001';
const line = { desc: 'Front scaffold', qty: 1, unitPence: 50_000 };

function createParties(companyValues) {
  const company = definitions.companies.input.parse({ name: 'Example Scaffolding', ...companyValues });
  return copyParties(company, { name: 'Grace Okafor', address: '', postcode: null, isPrivate: false });
}

function renderInvoice({ company, payee, ...values }) {
  const invoice = { jobId, lines: [line], issueDate: '2027-03-01', dueDate: '2027-03-31', ...values };
  const content = { ...definitions.invoices.input.parse(invoice), parties: createParties(company), payee: payee ?? {} };
  const data = { number: 1, content, quoteNumber: null, payments: [] };
  return renderPdf({ request: { kind: 'invoice', data }, images: {} });
}

function renderQuote(values) {
  const offer = definitions.quotes.input.parse({ jobId, ...values });
  const content = { number: 1, revision: 1, issuedOn: '2027-03-01', parties: createParties(), offer };
  return renderPdf({ request: { kind: 'quote', data: { content } }, images: {} });
}

it.each([
  ['company name', { company: { name: LONG_WORD } }],
  ['order number', { orderNumber: 'PO202700481NORTHPLOT3VARIATION' }],
  ['account name', { payee: { bankAccountName: LONG_WORD, bankSortCode: '12-34-56', bankAccountNumber: '12345678' } }],
])('keeps an unbroken %s inside the margin', async (_label, values) => {
  const [{ width, texts }] = await measurePdfPages(await renderInvoice(values));
  expect(texts.filter(({ box }) => box.right > width - RIGHT_MARGIN_MM)).toEqual([]);
});

it('keeps ordinary words whole beside a long word', async () => {
  const sentence = 'Independent scaffold to the north-east elevation including temporary weatherproofing throughout';
  const lines = [{ ...line, desc: `${sentence} ${LONG_WORD}` }];
  expect(await readPdfText(await renderInvoice({ lines }))).toContain('including temporary weatherproofing throughout');
});

it('prints the whole of a long legal footer', async () => {
  const longText = 'Wellington Chambers '.repeat(14);
  const company = { legalName: longText, registeredOffice: longText, vatRegistered: true, vatNumber: 'GB123456782' };
  expect(await readPdfText(await renderInvoice({ company }))).toContain('Chambers · VAT no. GB 123 4567 82');
});

it('never ends a page with the Terms heading', async () => {
  for (const lineCount of range(11, 15)) {
    const bytes = await renderQuote({ lines: times(lineCount, () => line), termsText: starterTerms.business });
    const termsPage = (await readPdfPages(bytes)).find((page) => /^Terms$/m.test(page));
    expect(termsPage).toContain('1. The price');
  }
});
