import * as z from 'zod';
import { parseAccountNumber, parseSortCode, parseVatNumber } from '../../rules/identifiers';
import type { RecordDefinition } from '../definition';
import * as fields from '../fields';
import { ALL_ROLES, OWNER_ROLES } from '../roles';
import { partOverridesSchema } from './partOverride';

const MAX_DOCUMENT_NUMBER = 99_999_999;

const identityShape = {
  name: fields.requireText('Enter your company’s name.'),
  /** The registered company or the sole trader behind a trading name. */
  legalName: fields.shortText.default(''),
  address: fields.shortText.default(''),
  postcode: fields.allowBlank(fields.postcode),
  phone: fields.allowBlank(fields.phone),
  email: fields.allowBlank(fields.email),
  companyNumber: fields.shortText.default(''),
  registeredIn: fields.shortText.default('England and Wales'),
  registeredOffice: fields.shortText.default(''),
  logoKey: fields.allowBlank(fields.mediaKey),
  vatRegistered: z.boolean().default(false),
  vatNumber: fields.allowBlank(
    fields.createParsedText(
      parseVatNumber,
      'That is not a valid VAT number. Check the nine digits on your VAT certificate.',
    ),
  ),
  rescuePlan: fields.longText.default(''),
  defaultInspectorId: fields.allowBlank(fields.id),
  partOverrides: partOverridesSchema,
};

const officeShape = {
  defaultVatRate: fields.percent.default(20),
  termsText: fields.longText.default(''),
  /** Replaces `termsText` on a business client's quote, unless it is blank. */
  businessTermsText: fields.longText.default(''),
  bankAccountName: fields.shortText.default(''),
  bankSortCode: fields.allowBlank(fields.createParsedText(parseSortCode, 'Enter six digits, like 12-34-56.')),
  bankAccountNumber: fields.allowBlank(fields.createParsedText(parseAccountNumber, 'Enter all eight digits.')),
  /** Unique Taxpayer Reference, printed on CIS invoices. */
  taxReference: fields.shortText.default(''),
  minimumChargePence: fields.pence.default(0),
  defaultIncludedWeeks: fields.createInteger(0, 520).default(6),
  extraHireBasis: z.enum(['sum', 'percent']).default('percent'),
  extraHirePence: fields.pence.default(0),
  extraHirePercent: fields.percent.default(5),
  quoteValidityDays: fields.createInteger(1, 365).default(30),
  paymentDays: fields.createInteger(0, 365).default(30),
  firstQuoteNumber: fields.createInteger(1, MAX_DOCUMENT_NUMBER).default(1),
  firstInvoiceNumber: fields.createInteger(1, MAX_DOCUMENT_NUMBER).default(1),
};

/** A company's `id` equals its `companyId`. */
export const companyDefinition = {
  label: 'company',
  input: z.object({ ...identityShape, ...officeShape }),
  managed: z.object({}),
  readers: ALL_ROLES,
  writers: OWNER_ROLES,
  officeFields: Object.keys(officeShape),
} satisfies RecordDefinition;

export const newCompanySchema = companyDefinition.input.extend({ ownerName: fields.shortText.default('') });

/** Returns the VAT rate for a new document: 0 for an unregistered company. */
export function getDefaultVatRate(company: { vatRegistered: boolean; defaultVatRate: number }): number {
  return company.vatRegistered ? company.defaultVatRate : 0;
}
