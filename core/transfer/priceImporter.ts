import { formatRate } from '../quotes/priceUses';
import { PRICE_UNITS, type PriceUnit } from '../records/quotes/price';
import { formatPence, parsePounds } from '../rules/money';
import { joinParts } from '../rules/text';
import { ImportError, normalizeKeyword } from './csvTable';
import { findCellText, type Importer } from './importer';

/** Normalised headings, in order of preference. */
const columns = {
  name: [
    'name',
    'itemname',
    'productservicename',
    'productservice',
    'ratename',
    'description',
    'salesdescription',
    'item',
    'product',
    'service',
    'itemcode',
  ],
  price: [
    'salesunitprice',
    'salespricerate',
    'salesprice',
    'unitprice',
    'unitrate',
    'unitpounds',
    'netprice',
    'price',
    'rate',
  ],
  layherPrice: ['layherprice', 'layherrate', 'layherunitpounds', 'layher'],
  unit: ['unit', 'units', 'per', 'uom', 'unitofmeasure'],
  includesTax: ['salespriceincludestax', 'salespriceincludesvat', 'pricerateincludestax', 'includesvat'],
};

/** Normalised, without a leading "per". */
const unitKeywords: Record<PriceUnit, string[]> = {
  squareMetre: ['m2', 'sqm', 'msq', 'squaremetre', 'squaremeter'],
  cubicMetre: ['m3', 'cum', 'cubicmetre', 'cubicmeter'],
  metreLift: ['metreperlift', 'mperlift', 'metrelift', 'mlift', 'm', 'lm', 'linm', 'metre', 'meter', 'linearmetre'],
  item: ['each', 'ea', 'item', 'no', 'nr', 'unit', 'job', 'sum', 'fixed'],
  hour: ['hour', 'hr', 'h', 'hourly'],
  week: ['week', 'wk', 'pw', 'weekly'],
};

function readUnit(text: string): PriceUnit {
  if (text === '') return 'item';
  const keyword = normalizeKeyword(text).replace(/^per|s$/g, '');
  const unit = PRICE_UNITS.find((candidate) => unitKeywords[candidate].includes(keyword));
  if (!unit) throw new ImportError(`“${text}” is not a unit we know. Use each, m², m³, metre per lift, hour or week.`);
  return unit;
}

/** Rewrites the unambiguous spellings of an amount that `parsePounds` does not accept. */
function normalizeAmount(text: string, delimiter: string): string {
  const amount = text.replace(/^(GBP|£)|(GBP|£)$/i, '').trim();
  if (/^\d\.\d+e[+-]\d+$/i.test(amount)) {
    throw new ImportError(
      `The spreadsheet may have rounded this price to ${text}. Format the column as currency and save it again.`,
    );
  }
  // Spreadsheets separate cells with semicolons where the decimal mark is a comma.
  if (delimiter === ';' && /^(\d{1,3}([. ]\d{3})+|\d+),\d{1,2}$/.test(amount)) {
    return amount.replace(/[. ]/g, '').replace(',', '.');
  }
  // Xero writes four decimal places.
  return amount.replace(/(\.\d\d)0{2,}$/, '$1');
}

function readPence(text: string, delimiter: string): number {
  const pence = parsePounds(normalizeAmount(text, delimiter));
  if (pence === null) throw new ImportError(`“${text}” is not a price in pounds and pence. Write it like 1200.50.`);
  return pence;
}

export const priceImporter: Importer<'prices'> = {
  maxRowCount: 500,
  headings: Object.values(columns).flat(),
  requiredColumns: [
    { headings: columns.name, message: 'No column of names was found. Put “Name” at the top of that column.' },
    {
      headings: columns.price,
      message: 'No column of prices before VAT was found. Put “Price” at the top of that column.',
    },
  ],

  readRow(cells, delimiter) {
    // One column supplies every price, so a blank never falls back to a column with another meaning.
    const priceText = columns.price.map((heading) => cells[heading]).find((text) => text !== undefined);
    const layherPriceText = findCellText(cells, columns.layherPrice);
    if (!priceText) throw new ImportError('This row has no price.');
    if (/^(y|yes|true)$/i.test(findCellText(cells, columns.includesTax))) {
      throw new ImportError('This price includes VAT. Enter it before VAT.');
    }
    return {
      name: findCellText(cells, columns.name).replace(/\s+/g, ' '),
      unit: readUnit(findCellText(cells, columns.unit)),
      unitPence: readPence(priceText, delimiter),
      layherUnitPence: layherPriceText ? readPence(layherPriceText, delimiter) : null,
    };
  },

  isSameRecord: (first, second) => first.unit === second.unit,

  getChanges: ({ unitPence, layherUnitPence }, existing) => ({
    ...(unitPence !== existing.unitPence && { unitPence }),
    ...(layherUnitPence !== null && layherUnitPence !== existing.layherUnitPence && { layherUnitPence }),
  }),

  describeInput: (price) =>
    joinParts([formatRate(price), price.layherUnitPence !== null && `Layher ${formatPence(price.layherUnitPence)}`]),
};
