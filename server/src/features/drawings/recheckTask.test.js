import { omit } from 'lodash-es';
import { describe, expect, test, vi } from 'vitest';
import { createJob, createOwner } from '../../../../test/support/fixtures';
import { readPdfText } from '../../../../test/support/pdf';
import { setUpTestServer } from '../../../../test/support/testServer';

const server = await setUpTestServer();
const owner = await createOwner(server);
const job = await createJob(owner);

/** Rules version 1 ignored a sheet's ratio on a tied tower. */
const NOW_FAILING = { tieType: 'anchor', width: 1200, compliance: { reference: 'CS-1', maxBaseRatio: 3 } };

const requestPdf = ({ id }, query) => owner.request('GET', `/drawings/${id}/pdf${query}`);
const reloadDrawing = ({ id }) => owner.getRecord('drawings', id);
const createTower = () => owner.createRecord('drawings', { jobId: job.id, type: 'tower' });

/** Rewrites the row as rules version 1 stored it, with `params` added and the first `omittedLineCount` lines missing. */
async function storeAsVersion1(drawing, { params = {}, omittedLineCount = 0 } = {}) {
  const columns = [
    drawing.checkResults.map((result) => omit(result, 'rulesVersion')),
    drawing.loadList.slice(omittedLineCount),
    { ...drawing.params, ...params },
  ];
  await server.database.$client.query(
    'update drawings set check_results = $2, load_list = $3, params = $4 where id = $1',
    [drawing.id, ...columns.map((column) => JSON.stringify(column))],
  );
}

async function issueUnderVersion1(options) {
  const drawing = await createTower();
  const { body: issuedBytes } = await requestPdf(drawing, '?final=true');
  await storeAsVersion1(drawing, options);
  return { ...(await reloadDrawing(drawing)), issuedBytes };
}

describe('after a server with newer rules starts', async () => {
  const unaffected = await issueUnderVersion1();
  const shortOfParts = await issueUnderVersion1({ omittedLineCount: 1 });
  const toReissue = await issueUnderVersion1({ omittedLineCount: 1 });
  const nowFailing = await issueUnderVersion1({ params: NOW_FAILING });
  // More than one batch.
  for (let index = 0; index < 50; index += 1) await storeAsVersion1(await createTower());
  await server.restart();
  await vi.waitUntil(
    async () => (await owner.send('GET', '/drawings')).items.every(({ checkResults }) => checkResults[0].rulesVersion),
    { timeout: 20_000, interval: 200 },
  );

  test('stored checks follow the new rules', async () => {
    const { checkResults } = await reloadDrawing(nowFailing);
    expect(checkResults).toContainEqual(expect.objectContaining({ rule: 'baseRatio', pass: false }));
  });

  test('a stored load list follows the new rules', async () => {
    expect((await reloadDrawing(shortOfParts)).loadList).toEqual(unaffected.loadList);
  });

  test('devices receive the results', async () => {
    expect((await reloadDrawing(shortOfParts)).syncRevision).toBeGreaterThan(shortOfParts.syncRevision);
  });

  test('an unaffected drawing keeps its other fields', async () => {
    const expected = omit(unaffected, 'issuedBytes', 'checkResults', 'syncRevision');
    expect(omit(await reloadDrawing(unaffected), 'checkResults', 'syncRevision')).toEqual(expected);
  });

  test('an affected final is marked outdated', async () => {
    expect(await reloadDrawing(shortOfParts)).toMatchObject({ revision: 'A', finals: [{ isOutdated: true }] });
  });

  test.each([
    ['?final=true', shortOfParts],
    ['?revision=A', nowFailing],
  ])('%s returns an outdated final as it was issued', async (query, drawing) => {
    expect((await requestPdf(drawing, query)).body.equals(drawing.issuedBytes)).toBe(true);
  });

  test.each(['?final=true', '?final=true&revision=B'])('%s is refused for a drawing that now fails', async (query) => {
    expect((await requestPdf(nowFailing, query)).status).toBe(422);
  });

  test('the load list of an outdated final is not labelled final', async () => {
    expect(await readPdfText((await requestPdf(shortOfParts, '?document=load-list')).body)).toContain('Drawing Draft');
  });

  test('an outdated final can be issued again without an edit', async () => {
    await requestPdf(toReissue, '?final=true&revision=B');
    expect(await reloadDrawing(toReissue)).toMatchObject({
      revision: 'B',
      finals: [{ revision: 'A' }, { revision: 'B' }],
    });
  });
});

test('a save that comes before the recheck also marks the final outdated', async () => {
  const { id } = await issueUnderVersion1({ omittedLineCount: 1 });
  expect((await owner.updateRecord('drawings', id, { sparesPercent: 5 })).finals).toMatchObject([{ isOutdated: true }]);
});

const STAIR_OVER_STEP = [{ length: 10_280, ladderBay: 2, groundSteps: [{ distance: 3500, drop: 3000 }] }];
const NARROW_RECESS = [{ length: 8000 }, { join: 'inside', length: 3580 }, { join: 'inside', length: 8000 }];

test.each([
  [2, 'liftHeight', STAIR_OVER_STEP],
  [3, 'projectionClearance', NARROW_RECESS],
])('a stairtower that passed under rules version %i fails %s at start-up', async (rulesVersion, rule, elevations) => {
  const drawing = await owner.createRecord('drawings', { jobId: job.id, type: 'independent', system: 'layher' });
  await server.database.$client.query('update drawings set check_results = $2, params = $3 where id = $1', [
    drawing.id,
    JSON.stringify(drawing.checkResults.map((result) => ({ ...result, rulesVersion }))),
    JSON.stringify({ ...drawing.params, access: 'stair', elevations }),
  ]);
  await server.restart();
  await expect
    .poll(async () => (await reloadDrawing(drawing)).checkResults, { timeout: 20_000 })
    .toContainEqual(expect.objectContaining({ rule, pass: false }));
});
