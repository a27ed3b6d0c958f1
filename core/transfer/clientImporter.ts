import { compact, mapValues, zip } from 'lodash-es';
import type { InputOf } from '../records/registry';
import { buildPhoneUrl } from '../rules/links';
import { buildSearchText } from '../rules/search';
import { joinParts } from '../rules/text';
import { ADDRESS_HEADINGS, readAddress } from './addressColumns';
import { ImportError, normalizeKeyword } from './csvTable';
import { findCellText, type Importer, type RowCells } from './importer';

/** Normalised headings, in order of preference. */
const columns = {
  client: [
    'client',
    'clientname',
    'customer',
    'customername',
    'customerfullname',
    'customerdisplayname',
    'accountname',
  ],
  company: [
    'company',
    'companyname',
    'businessname',
    'organisation',
    'organisationname',
    'organization',
    'organizationname',
    'organization1name',
  ],
  contact: ['name', 'contactname', 'displayname', 'fullname', 'contact'],
  firstName: ['firstname', 'givenname', 'forename'],
  lastName: ['lastname', 'familyname', 'surname'],
  email: ['email', 'emailaddress', 'email1value', 'mainemail', 'contactemail', 'email2address', 'email2value'],
  phone: [
    'mobile',
    'mobilenumber',
    'mobileno',
    'mobilephone',
    'mob',
    'phone',
    'phonenumber',
    'phonenumbers',
    'phoneno',
    'phone1value',
    'telephone',
    'telephonenumber',
    'telephoneno',
    'tel',
    'telno',
    'contactnumber',
    'contactno',
    'mainphone',
    'primaryphone',
    'businessphone',
    'homephone',
    'phone2value',
    'phone3value',
    'companymainphone',
    'otherphone',
  ],
  type: ['type', 'clienttype', 'customertype'],
  isPrivate: ['private', 'isprivate'],
  outlookMarker: ['sensitivity'],
};

const BUSINESS_NAME_PATTERN = /\b(ltd|limited|plc|llp)\.?$/i;
const MOBILE_PATTERN = /^(\+?44 ?(\(0\) ?)?|0)?7/;
const PRIVATE_TYPES = ['private', 'domestic', 'residential', 'individual', 'homeowner'];
const BUSINESS_TYPES = ['business', 'commercial', 'trade', 'company', 'contractor', 'builder'];

/** Prefers a mobile number, because WhatsApp needs one. */
function findPhoneText(cells: RowCells): string {
  const texts = compact(columns.phone.map((heading) => cells[heading]));
  return texts.find((text) => MOBILE_PATTERN.test(text)) ?? texts[0] ?? '';
}

/** Takes the first of several numbers, and restores the prefix that a spreadsheet drops from a numeric cell. */
function readPhone(text: string): string {
  if (/^\d([.,]\d+)?e\+?\d+$/i.test(text)) {
    throw new ImportError(
      `The spreadsheet shortened this phone number to ${text}. Format the column as text and type it again.`,
    );
  }
  const [firstNumber] = text.replace(/^[a-z ]+: ?/i, '').split(/[\n/;]|, | or | [a-z]+:/i);
  return firstNumber
    .trim()
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/^(?=[1-9]\d{9}$)/, '0')
    .replace(/^(?=44\d{10}$)/, '+');
}

/** Takes the first of several addresses, and drops a display name or `mailto:`. */
function readEmail(text: string): string {
  const match = /<([^<>]+@[^<>]+)>/.exec(text) ?? /^([^@]+@[^@\s,;/]+)[\s,;/]+[^@]+@/.exec(text);
  return (match?.[1] ?? text).replace(/^mailto:/i, '');
}

/** A client is private unless the row shows otherwise, because a consumer must get the cancellation notice. */
function readIsPrivate(cells: RowCells, name: string): boolean {
  // Outlook's "Private" column means hidden from colleagues, and is "False" for an ordinary contact.
  const isFromOutlook = columns.outlookMarker.some((heading) => heading in cells);
  const flag = isFromOutlook ? '' : normalizeKeyword(findCellText(cells, columns.isPrivate));
  const type = normalizeKeyword(findCellText(cells, columns.type));
  if (['yes', 'y', 'true', '1'].includes(flag) || PRIVATE_TYPES.includes(type)) return true;
  if (['no', 'n', 'false', '0'].includes(flag) || BUSINESS_TYPES.includes(type)) return false;
  return name !== findCellText(cells, columns.company) && !BUSINESS_NAME_PATTERN.test(name);
}

function readName(cells: RowCells): string {
  const lastName = findCellText(cells, columns.lastName);
  // Beside a surname and no first name, a "Name" column holds the first name.
  const hasFirstNameColumn = columns.firstName.some((heading) => heading in cells);
  const contactName = findCellText(cells, columns.contact);
  const personName = contactName
    ? joinParts([contactName, !hasFirstNameColumn && !contactName.includes(lastName) && lastName], ' ')
    : joinParts([findCellText(cells, columns.firstName), lastName], ' ');
  return findCellText(cells, [...columns.client, ...columns.company]) || personName;
}

/** A business has many contacts, so only its address tells it from a namesake. */
function listContactDetails({ isPrivate, email, phone, postcode, address }: InputOf<'clients'>): (string | null)[] {
  const addressDetails = [postcode, buildSearchText([address])];
  return isPrivate ? [...addressDetails, email, phone && buildPhoneUrl(phone)] : addressDetails;
}

export const clientImporter: Importer<'clients'> = {
  maxRowCount: 5000,
  headings: [...Object.values(columns).flat(), ...ADDRESS_HEADINGS],
  requiredColumns: [
    {
      headings: [...columns.client, ...columns.company, ...columns.contact, ...columns.firstName, ...columns.lastName],
      message: 'No column of names was found. Put “Name” at the top of that column.',
    },
  ],

  readRow(rowCells) {
    // Google joins several values in one cell with ":::".
    const cells = mapValues(rowCells, (text) => text?.split(':::')[0].trim());
    const name = readName(cells);
    return {
      name: name.replace(/\s+/g, ' '),
      email: readEmail(findCellText(cells, columns.email)),
      phone: readPhone(findPhoneText(cells)),
      isPrivate: readIsPrivate(cells, name),
      ...readAddress(cells),
    };
  },

  /** Namesakes are different clients if they have details to compare and none of those match. */
  isSameRecord(first, second) {
    const comparablePairs = zip(listContactDetails(first), listContactDetails(second)).filter((pair) =>
      pair.every(Boolean),
    );
    return (
      comparablePairs.length === 0 ||
      comparablePairs.some(([firstDetail, secondDetail]) => firstDetail === secondDetail)
    );
  },

  /** An import never alters an existing client. */
  getChanges: () => ({}),

  describeInput: ({ isPrivate, phone, email, address, postcode }) =>
    joinParts([isPrivate ? 'Private' : 'Business', phone, email, joinParts([address, postcode], ', ')]),
};
