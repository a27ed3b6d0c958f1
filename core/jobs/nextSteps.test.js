import { expect, test } from 'vitest';
import { listNextSteps } from './nextSteps';

const TODAY = '2027-03-08';
const emptyProgress = {
  job: { id: 'job', status: 'enquiry' },
  drawings: [],
  quotes: [],
  hireTerms: [],
  bookings: [],
  safetyDocs: [],
  scaffolds: [],
  invoices: [],
  hasHireDue: false,
};
const signedAt = '2027-03-01T09:00:00.000Z';
const acceptedQuote = { status: 'accepted', signedAt };
const signedRams = { kind: 'rams', signedAt };
const createBooking = (type, date, status = 'planned') => ({ type, date, status });
const createScaffold = (tag, id) => ({ scaffold: { id }, tag: { state: 'safe', handedOverAt: signedAt, ...tag } });
const struckScaffolds = [createScaffold({ state: 'struck' })];

test.each([
  ['an enquiry with no drawing', {}, []],
  ['a drawn enquiry', { drawings: [{}] }, ['priceDrawing']],
  ['a sent quote', { drawings: [{}], quotes: [{ status: 'sent' }] }, ['openQuote']],
  ['a void quote', { drawings: [{}], quotes: [{ ...acceptedQuote, voidedAt: signedAt }] }, ['priceDrawing']],
  ['an accepted quote', { quotes: [acceptedQuote] }, ['addTerms', 'bookErect']],
  ['unsigned terms', { quotes: [acceptedQuote], hireTerms: [{}] }, ['openTerms', 'bookErect']],
  ['signed terms without a quote', { hireTerms: [{ signedAt }] }, ['bookErect']],
  ['cancelled terms', { quotes: [acceptedQuote], hireTerms: [{ signedAt, cancelled: true }] }, []],
  [
    'a cancelled erect',
    { hireTerms: [{ signedAt }], bookings: [createBooking('erect', TODAY, 'cancelled')] },
    ['bookErect'],
  ],
  ['an erect tomorrow', { bookings: [createBooking('erect', '2027-03-09')] }, ['writeRams']],
  [
    'an erect today with a draft RAMS',
    { bookings: [createBooking('erect', TODAY)], safetyDocs: [{ kind: 'rams' }] },
    ['finishRams', 'tagScaffold'],
  ],
  [
    'a scaffold being built',
    { safetyDocs: [signedRams], scaffolds: [createScaffold({ state: 'building', handedOverAt: null })] },
    ['handOver'],
  ],
  [
    'a due scaffold with work to invoice',
    { quotes: [acceptedQuote], scaffolds: [createScaffold({ isDue: true })], hasHireDue: true },
    ['inspect', 'invoiceQuote', 'invoiceHire', 'bookStrike'],
  ],
  [
    'a finished dismantle of the only scaffold',
    { bookings: [createBooking('dismantle', TODAY, 'done')], scaffolds: [createScaffold()] },
    ['markStruck'],
  ],
  ['a struck job with no invoice', { scaffolds: struckScaffolds }, ['addInvoice']],
  ['a struck job that is part-paid', { scaffolds: struckScaffolds, invoices: [{ status: 'part' }] }, ['openInvoice']],
  [
    'a struck job with hire left to invoice',
    { scaffolds: struckScaffolds, invoices: [{ status: 'paid' }], hasHireDue: true },
    ['invoiceHire'],
  ],
  ['a struck job that is paid', { scaffolds: struckScaffolds, invoices: [{ status: 'paid' }] }, ['closeJob']],
  ['a closed job', { job: { status: 'closed' }, quotes: [acceptedQuote] }, []],
])('lists the next steps for %s', (_description, progress, expectedKinds) => {
  expect(listNextSteps({ ...emptyProgress, ...progress }, TODAY).map(({ kind }) => kind)).toEqual(expectedKinds);
});

test('the inspection step names the scaffold that is due', () => {
  const scaffolds = [createScaffold({}, 'front'), createScaffold({ isDue: true }, 'rear')];
  expect(listNextSteps({ ...emptyProgress, scaffolds }, TODAY)[0]).toEqual({ kind: 'inspect', recordId: 'rear' });
});
