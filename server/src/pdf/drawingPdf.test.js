import { buildScaffold } from '@soleboard/core/scaffold/build';
import { STARTING_POINTS } from '@soleboard/core/scaffold/startingPoints';
import { expandBox, hasOverlap } from '@soleboard/core/scaffold/views/boxes';
import { describe, expect, test } from 'vitest';
import { readPdfPages, readPdfText } from '../../../test/support/pdf';
import { measurePdfPages } from '../../../test/support/pdfGeometry';
import renderPdf from './worker';

const LONG_NAME = 'The Worshipful Company of West Yorkshire Industrial Access and Scaffolding Contractors Limited';

function createParties(name) {
  return {
    company: {
      name,
      address: name,
      postcode: 'LS12 2AE',
      phone: '0113 496 0000',
      email: `${name.replaceAll(' ', '')}@example.com`,
    },
    client: { name, address: name, postcode: 'LS6 2QF' },
    job: { number: 12, siteAddress: name, town: 'Leeds', postcode: 'LS6 2QF' },
  };
}

const defaultData = {
  parties: createParties('Example'),
  name: 'Front',
  reference: 'J-0012-01',
  revision: 'A',
  isFinal: true,
  date: '2027-03-04',
  drawnBy: 'Sam Hartley',
  type: 'independent',
  system: 'tube',
  params: { elevations: [{ name: 'Front', bayLengths: [1900, 1800, 1700, 1950] }] },
  sparesPercent: 0,
  extraLines: [],
};
const { model } = buildScaffold(defaultData);

function renderDocument(kind, overrides = {}) {
  return renderPdf({ request: { kind, data: { ...defaultData, ...overrides }, filename: 'test.pdf' }, images: {} });
}

/** The watermark is the only text over 50 mm high. */
async function listWatermarks(bytes) {
  const pages = await measurePdfPages(bytes);
  return pages.map(({ texts }) => texts.find(({ box }) => box.bottom - box.top > 50)?.text);
}

describe('A3 drawing', async () => {
  const bytes = await renderDocument('drawing');
  const pages = await measurePdfPages(bytes);
  const text = await readPdfText(bytes);

  test('every page is 420 × 297 mm', () => {
    for (const { width, height } of pages) expect([width.toFixed(1), height.toFixed(1)]).toEqual(['420.0', '297.0']);
  });

  test('the line under the overall dimension measures that dimension at the stated scale', () => {
    const [{ texts, segments }] = pages;
    const denominator = Number(/Scale 1:(\d+) at A3/.exec(text)[1]);
    const { box } = texts.find((item) => item.text === '7350');
    const [start, end] = segments.find(
      ([from, to]) => from.x < box.left && to.x > box.right && from.y > box.bottom && from.y < box.bottom + 2,
    );
    expect(end.x - start.x).toBeCloseTo(7350 / denominator, 1);
  });

  test('lists every check', () => {
    for (const { title } of model.checks) expect(text).toContain(title);
  });

  test('lists every load line with its quantity', () => {
    for (const { name, qty } of model.loadList.lines) expect(text).toContain(`${name} ${qty} `);
  });

  test('a final has no watermark', async () => {
    expect(await listWatermarks(bytes)).toEqual([undefined, undefined]);
  });

  test('a draft is watermarked on every page', async () => {
    expect(await listWatermarks(await renderDocument('drawing', { isFinal: false }))).toEqual(['DRAFT', 'DRAFT']);
  });

  test('a drawing that fails a check is a draft even when `isFinal` is true', async () => {
    const failingBytes = await renderDocument('drawing', { type: 'tower', params: { lifts: 4 } });
    expect(await listWatermarks(failingBytes)).toEqual(['DRAFT', 'DRAFT']);
  });

  test.each([...new Set(STARTING_POINTS.map(({ type }) => type))])('gives no verdict on a %s', async (type) => {
    const typeText = await readPdfText(await renderDocument('drawing', { type, params: {} }));
    expect(typeText).not.toMatch(/compliant|approved|\bsafe\b(?! height| load)/i);
  });

  test.each(['tube', 'layher'])('long names neither overlap other text nor cross the border in %s', async (system) => {
    const longBytes = await renderDocument('drawing', {
      system,
      parties: createParties(LONG_NAME),
      name: LONG_NAME,
      drawnBy: LONG_NAME,
      params: {
        elevations: [{ name: LONG_NAME.slice(0, 40), length: 2000, groundFall: 150, roofCatch: system === 'layher' }],
        cladding: 'netting',
        brickGuards: true,
        insideBoards: 2,
        lifts: 24,
        boardedLifts: Array.from({ length: 12 }, (_, index) => 2 * index + 2),
        compliance: {
          kind: 'design',
          reference: 'W'.repeat(60),
          windExposure: 'W'.repeat(60),
          cladding: 'netting',
          maxHeight: 50_000,
          legLoad: 45,
        },
      },
      extraLines: [{ code: 'W'.repeat(30), name: 'x'.repeat(120), qty: 1, unitWeightKg: 0 }],
    });
    for (const { texts } of await measurePdfPages(longBytes)) {
      const isOverlapping = (item) =>
        texts.some((other) => other !== item && hasOverlap(expandBox(item.box, -0.01), other.box));
      const isOutside = ({ box }) => box.left < 10 || box.top < 10 || box.right > 410 || box.bottom > 287;
      expect(texts.filter((item) => isOverlapping(item) || isOutside(item))).toEqual([]);
    }
  });
});

describe('A4 load list', () => {
  test('lists every line with its code and quantity', async () => {
    const text = await readPdfText(await renderDocument('loadList'));
    for (const { code, name, qty } of model.loadList.lines) expect(text).toContain(`${code} ${name} ${qty} `);
  });

  test('lists hand-added lines with their weight', async () => {
    const extraLines = [{ code: 'GW', name: 'Gin wheel', qty: 2, unitWeightKg: 4.5 }];
    expect(await readPdfText(await renderDocument('loadList', { extraLines }))).toContain('GW Gin wheel 2 4.50 9.0');
  });

  test('never ends a page with the heading of a group', async () => {
    const params = {
      lifts: 4,
      access: 'stair',
      insideBrackets: 'narrow',
      outsideBrackets: 'wide',
      elevations: [
        { length: 16_000, groundFall: 700, ladderBay: 2 },
        { length: 8200, roofCatch: true },
      ],
    };
    const [, secondPage] = await readPdfPages(await renderDocument('loadList', { system: 'layher', params }));
    expect(secondPage).toMatch(/kg each kg\nTube [\d.]+\nT10/);
  });

  test('warns on its first page when the drawing fails a check', async () => {
    const [firstPage] = await readPdfPages(await renderDocument('loadList', { type: 'tower', params: { lifts: 4 } }));
    expect(firstPage).toContain('1 check fails');
  });
});

test.each(['drawing', 'loadList'])('the %s names what the load list does not include', async (kind) => {
  const text = await readPdfText(await renderDocument(kind, { params: { cladding: 'netting' } }));
  expect(text).toContain('Needed, but not included Netting ties. Load enough for 74 m²');
});
