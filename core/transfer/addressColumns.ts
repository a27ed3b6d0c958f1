import { compact, uniq } from 'lodash-es';
import { parsePostcode } from '../rules/identifiers';
import { findCellText, type RowCells } from './importer';

/** In order of preference. `po` and `sa` are Xero's, `billing` QuickBooks', `address1` Google's and `business` Outlook's. */
const PREFIXES = [
  '',
  'po',
  'billing',
  'billingaddress',
  'postal',
  'address1',
  'business',
  'home',
  'other',
  'sa',
  'shipping',
];
const LINE_SUFFIXES = [
  'housenumber',
  'houseno',
  'extendedaddress',
  'address',
  'streetaddress',
  'street',
  ...['address', 'addressline', 'street'].flatMap((name) => [1, 2, 3, 4].map((lineNumber) => name + lineNumber)),
  'town',
  'city',
  'towncity',
  'county',
  'region',
  'state',
];
const POSTCODE_SUFFIXES = ['postcode', 'postalcode', 'zip', 'zipcode'];
/** Google's whole address, which repeats the separate columns when those are filled. */
const FORMATTED_SUFFIX = 'formatted';
const COUNTRY_PATTERN = /[, ]+(UK|GB|GBR|United Kingdom)$/i;
const TRAILING_POSTCODE_PATTERN = /(?:^|[, ]+)([a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2})$/i;

export const ADDRESS_HEADINGS = PREFIXES.flatMap((prefix) =>
  [...LINE_SUFFIXES, ...POSTCODE_SUFFIXES, FORMATTED_SUFFIX].map((suffix) => prefix + suffix),
);

interface Address {
  address: string;
  postcode: string;
}

function readAddressText(cells: RowCells, prefix: string): string | undefined {
  // Google's Outlook format holds the whole address beside its parts.
  const [address, street, city] = ['address', 'street', 'city'].map((suffix) => cells[prefix + suffix] ?? '');
  if (street && address.includes(street) && address.includes(city)) return address;
  return compact(LINE_SUFFIXES.map((suffix) => cells[prefix + suffix])).join('\n') || cells[prefix + FORMATTED_SUFFIX];
}

function readPrefixedAddress(cells: RowCells, prefix: string): Address {
  const text = readAddressText(cells, prefix);
  const address = uniq(compact(text?.split(/[, ]*\n ?/)))
    .join(', ')
    .replace(COUNTRY_PATTERN, '');
  const postcode = findCellText(
    cells,
    POSTCODE_SUFFIXES.map((suffix) => prefix + suffix),
  );
  const match = TRAILING_POSTCODE_PATTERN.exec(address);
  const trailingPostcode = match && parsePostcode(match[1]);
  if (!trailingPostcode || (postcode && parsePostcode(postcode) !== trailingPostcode)) return { address, postcode };
  return { address: address.slice(0, match.index), postcode: trailingPostcode };
}

/** Reads the first address that the row holds, so that lines of a home and a business address are never mixed. */
export function readAddress(cells: RowCells): Address {
  for (const prefix of PREFIXES) {
    const { address, postcode } = readPrefixedAddress(cells, prefix);
    if (address) return { address, postcode: postcode || findCellText(cells, POSTCODE_SUFFIXES) };
  }
  const postcodeHeadings = PREFIXES.flatMap((prefix) => POSTCODE_SUFFIXES.map((suffix) => prefix + suffix));
  return { address: '', postcode: findCellText(cells, postcodeHeadings) };
}
