import { upperFirst } from 'lodash-es';
import type { Line } from '../records/lines';
import type { InvoiceContent, Payee } from '../records/money/invoice';
import type { Parties } from '../records/parties';
import { formatDate, getLondonDate, type CalendarDate } from '../rules/calendar';
import { formatPence } from '../rules/money';
import { formatInvoiceReference } from '../rules/text';
import { calculateTotals } from '../rules/totals';
import { formatDateRange } from './hireWeeks';

export type Fact = [label: string, value: string];

interface TaxFields {
  lines: Line[];
  vatRate: number;
  reverseCharge: boolean;
  cisRate: number | null;
}

export interface MissingParticular {
  label: string;
  /** The record that holds the field. */
  source: 'company' | 'client';
}

/** `issueDate` is null only on a new invoice that has not synced. */
export function getIssueDate(invoice: { issueDate: CalendarDate | null; createdAt: string }): CalendarDate {
  return invoice.issueDate ?? getLondonDate(invoice.createdAt);
}

/** Removes VAT if the company is unregistered, and the reverse charge and CIS if the client is private. */
export function applyTaxStatus(
  { lines, vatRate, reverseCharge, cisRate }: TaxFields,
  { company, client }: Parties,
): TaxFields {
  const isBusiness = client?.isPrivate === false;
  return {
    lines: lines.map((line) => (!company.vatRegistered && line.vatRate ? { ...line, vatRate: null } : line)),
    vatRate: company.vatRegistered ? vatRate : 0,
    reverseCharge: company.vatRegistered && isBusiness && reverseCharge,
    cisRate: isBusiness ? cisRate : null,
  };
}

/** Returns, as `from £A to £B`, how the tax status of `parties` changes what there is to pay, or null if it does not. */
export function describeTaxChange(document: TaxFields, parties: Parties): string | null {
  const [before, after] = [document, applyTaxStatus(document, parties)].map((each) => calculateTotals(each).cashPence);
  return before === after ? null : `from ${formatPence(before)} to ${formatPence(after)}`;
}

/** Returns `current` with the VAT registration of `printed`, so that new details never change the VAT charged. */
export function refreshParties(printed: Parties | null | undefined, current: Parties): Parties {
  return { ...current, company: { ...current.company, vatRegistered: (printed ?? current).company.vatRegistered } };
}

/** Lists what regulation 14 of the VAT Regulations 1995 requires and `parties` lacks. Empty if not VAT-registered. */
export function listMissingParticulars({ company, client }: Parties): MissingParticular[] {
  const missing: MissingParticular[] = [];
  if (!company.vatRegistered) return missing;
  if (!company.vatNumber) missing.push({ label: 'your VAT number', source: 'company' });
  if (!company.address) missing.push({ label: 'your address', source: 'company' });
  if (!client?.address) missing.push({ label: 'the client’s address', source: 'client' });
  return missing;
}

/** The dates and references at the head of an invoice. */
export function listInvoiceFacts(invoice: Omit<InvoiceContent, 'parties' | 'payee'>, { company }: Parties): Fact[] {
  const { issueDate, supplyDate, dueDate, hireWeeksFrom, hireWeeksTo, orderNumber } = invoice;
  const facts: Fact[] = [['Invoice date', formatDate(issueDate)]];
  if (company.vatRegistered) facts.push(['Tax point', formatDate(supplyDate ?? issueDate)]);
  facts.push(['Due date', formatDate(dueDate)]);
  if (hireWeeksFrom && hireWeeksTo) facts.push(['Hire', formatDateRange(hireWeeksFrom, hireWeeksTo)]);
  if (orderNumber) facts.push(['Order number', orderNumber]);
  return facts;
}

/** Empty unless `payee` has both a sort code and an account number. */
export function listBankDetails(payee: Payee, { company }: Parties, invoiceNumber: number | null): Fact[] {
  if (!payee.bankSortCode || !payee.bankAccountNumber) return [];
  return [
    ['Account name', payee.bankAccountName || company.legalName || company.name],
    ['Sort code', payee.bankSortCode],
    ['Account number', payee.bankAccountNumber],
    ['Reference', formatInvoiceReference(invoiceNumber)],
  ];
}

/** `method` is free text and may be empty. */
export function formatPaymentMethod(method: string): string {
  return upperFirst(method) || 'Payment';
}
