import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { bookMember, createJob, createMember, createOwner } from '../../../../test/support/fixtures';
import { readPdfText } from '../../../../test/support/pdf';
import { setUpTestServer } from '../../../../test/support/testServer';

const server = await setUpTestServer();
const owner = await createOwner(server);
const lead = await createMember(server, owner, 'lead');
const job = await createJob(owner);
await bookMember(owner, job, lead);

const TOO_TALL = { lifts: 12 };

function createTower(values = {}) {
  return owner.createRecord('drawings', { jobId: job.id, type: 'tower', ...values });
}

function requestPdf(member, drawing, query = '') {
  return member.request('GET', `/drawings/${drawing.id}/pdf${query}`);
}

async function createIssuedTower() {
  const drawing = await createTower();
  return { ...drawing, issuedBytes: (await requestPdf(owner, drawing, '?final=true')).body };
}

function tickLine(member, drawing, lineIndex) {
  const { code, qty } = drawing.loadList[lineIndex];
  return member.runAction('drawings', drawing.id, 'tick', { ticks: [{ key: code, qty }] });
}

describe('saving', () => {
  test('checks, load list and revision sent by a device are ignored', async () => {
    const forged = { checkResults: [{ rule: 'height', pass: true, message: 'Fine' }], loadList: [], revision: 'Z' };
    const drawing = await createTower({ params: TOO_TALL, ...forged });
    const { checkResults, loadList } = await createTower({ params: TOO_TALL });
    expect(checkResults).toContainEqual(expect.objectContaining({ pass: false, outcome: 'fail' }));
    expect(drawing).toMatchObject({ checkResults, loadList, revision: 'A' });
  });

  test('drawings are numbered within their job, and a deleted number is not reused', async () => {
    const { id: jobId } = await createJob(owner);
    const first = await createTower({ jobId });
    await owner.send('DELETE', `/drawings/${first.id}`);
    expect([first.number, (await createTower({ jobId })).number]).toEqual([1, 2]);
  });

  test.each([0, -1800, 10_000_000, '1.8 m'])('a length of %j is refused, naming the field', async (length) => {
    const response = await owner.request('PUT', `/drawings/${randomUUID()}`, {
      jobId: job.id,
      type: 'tower',
      params: { length },
    });
    expect(response).toMatchObject({
      status: 400,
      body: { fields: { 'params.length': 'Enter a size from 0.6 m to 60.0 m.' } },
    });
  });

  test.each([
    ['tower', { height: 12 }, 'params.height'],
    ['tower', { liftHeights: [2000, 2000, 2000, 2000] }, 'params.lifts'],
    ['independent', { bayLengths: [3000] }, 'params.bayLengths'],
    ['liftShaft', { cladding: 'sheeting' }, 'params.cladding'],
  ])('a %s with %j is refused, because it would be drawn without it', async (type, params, path) => {
    const { status, body } = await owner.request('PUT', `/drawings/${randomUUID()}`, { jobId: job.id, type, params });
    expect([status, Object.keys(body.fields)]).toEqual([400, [path]]);
  });

  test.each(['birdcage', 'liftShaft', 'tower', 'platformOnPlant'])(
    'a Layher %s refuses brackets and a roof catch',
    async (type) => {
      const params = { insideBrackets: 'narrow', outsideBrackets: 'wide', elevations: [{ roofCatch: true }] };
      const { body } = await owner.request('PUT', `/drawings/${randomUUID()}`, {
        jobId: job.id,
        type,
        system: 'layher',
        params,
      });
      expect(Object.keys(body.fields)).toEqual([
        'params.elevations',
        'params.insideBrackets',
        'params.outsideBrackets',
      ]);
    },
  );

  test('the type of a stored drawing can be changed alone', async () => {
    const { id } = await createTower({ params: { length: 2100 } });
    expect(await owner.updateRecord('drawings', id, { type: 'liftShaft' })).toMatchObject({ type: 'liftShaft' });
  });

  test('a drawing over the part limit is refused', async () => {
    const params = { length: 60_000, width: 60_000, bayLength: 600, lifts: 50 };
    const response = await owner.request('PUT', `/drawings/${randomUUID()}`, {
      jobId: job.id,
      type: 'birdcage',
      params,
    });
    expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining('100,000') } });
  });
});

describe('the A3 PDF', () => {
  test('a final is refused while a check fails', async () => {
    const drawing = await createTower({ params: TOO_TALL });
    expect(await requestPdf(owner, drawing, '?final=true')).toMatchObject({
      status: 422,
      body: { code: 'checksFail' },
    });
    expect(await owner.getRecord('drawings', drawing.id)).toMatchObject({ pdfKey: null, finals: [] });
  });

  test('a draft is watermarked', async () => {
    const { body } = await requestPdf(owner, await createTower({ params: { lifts: 4 } }));
    expect(await readPdfText(body)).toContain('DRAFT');
  });

  test('a final has its drawing number and no watermark', async () => {
    const { issuedBytes, number } = await createIssuedTower();
    const text = await readPdfText(issuedBytes);
    expect(text).toContain(`J-0001-${String(number).padStart(2, '0')}`);
    expect(text).not.toContain('DRAFT');
  });

  test('simultaneous requests for a final issue it once', async () => {
    const drawing = await createTower();
    const [first, second] = await Promise.all([1, 2].map(() => requestPdf(owner, drawing, '?final=true')));
    expect(first.body.equals(second.body)).toBe(true);
    expect((await owner.getRecord('drawings', drawing.id)).finals).toHaveLength(1);
  });

  test('an unissued final cannot be e-mailed', async () => {
    const { id } = await createTower();
    const response = await owner.request('POST', `/drawings/${id}/email`, {
      to: 'site@example.com',
      query: { final: 'true' },
    });
    expect(response).toMatchObject({ status: 422, body: { code: 'notIssued' } });
  });
});

describe('revisions', () => {
  test('edits after a final all belong to the next revision', async () => {
    const { id } = await createIssuedTower();
    await owner.updateRecord('drawings', id, { params: { lifts: 1 } });
    expect(await owner.updateRecord('drawings', id, { name: 'Stairwell' })).toMatchObject({
      revision: 'B',
      pdfKey: null,
    });
  });

  test('an earlier final keeps its bytes after the drawing starts to fail', async () => {
    const drawing = await createIssuedTower();
    await owner.updateRecord('drawings', drawing.id, { params: TOO_TALL });
    expect((await requestPdf(lead, drawing, '?revision=A')).body.equals(drawing.issuedBytes)).toBe(true);
  });

  test.each(['', '&revision=A', '&revision=B'])(
    '?final=true%s is refused once an issued drawing is edited to fail',
    async (query) => {
      const drawing = await createIssuedTower();
      await owner.updateRecord('drawings', drawing.id, { params: TOO_TALL });
      expect((await requestPdf(owner, drawing, `?final=true${query}`)).status).toBe(422);
    },
  );

  test('a current final cannot be issued again as the next revision', async () => {
    expect((await requestPdf(owner, await createIssuedTower(), '?final=true&revision=B')).status).toBe(404);
  });

  test('undoing every edit returns to the issued revision', async () => {
    const { id, params } = await createIssuedTower();
    await owner.updateRecord('drawings', id, { params: TOO_TALL });
    expect(await owner.updateRecord('drawings', id, { params })).toMatchObject({
      revision: 'A',
      pdfKey: expect.any(String),
    });
  });

  test('spares and extra lines do not start a revision', async () => {
    const { id } = await createIssuedTower();
    const changes = { sparesPercent: 10, extraLines: [{ name: 'Gin wheel' }] };
    expect(await owner.updateRecord('drawings', id, changes)).toMatchObject({
      revision: 'A',
      pdfKey: expect.any(String),
    });
  });
});

describe('the load list', () => {
  test('its PDF includes extra lines', async () => {
    const drawing = await createTower({ extraLines: [{ name: 'Gin wheel and rope' }] });
    expect(await readPdfText((await requestPdf(lead, drawing, '?document=load-list')).body)).toContain(
      'Gin wheel and rope',
    );
  });

  test('simultaneous ticks by two people are both kept', async () => {
    const drawing = await createTower();
    await Promise.all([tickLine(lead, drawing, 0), tickLine(owner, drawing, 1)]);
    expect((await owner.getRecord('drawings', drawing.id)).loadTicks).toHaveLength(2);
  });

  test('a tick for a line that is not on the list is dropped', async () => {
    const { id } = await createTower();
    expect((await lead.runAction('drawings', id, 'tick', { ticks: [{ key: 'unlisted', qty: 1 }] })).loadTicks).toEqual(
      [],
    );
  });
});

describe('a lead', () => {
  test('cannot edit a drawing', async () => {
    const { id } = await createTower();
    expect((await lead.request('PUT', `/drawings/${id}`, { params: TOO_TALL })).status).toBe(403);
  });

  test('cannot issue a final', async () => {
    expect((await requestPdf(lead, await createTower(), '?final=true')).status).toBe(403);
  });

  test('cannot tick the load list of a job they are not booked on', async () => {
    const { id } = await createTower({ jobId: (await createJob(owner)).id });
    expect((await lead.request('POST', `/drawings/${id}/tick`, { ticks: [] })).status).toBe(404);
  });
});

describe('a company’s own Layher part numbers', async () => {
  const yard = await createOwner(server);
  const { id: jobId, companyId } = await createJob(yard);
  const createLayherTower = () => yard.createRecord('drawings', { jobId, type: 'tower', system: 'layher' });
  const getCollarLine = ({ loadList }) => loadList.find(({ name }) => name === 'Base collar');
  const earlierDrawing = await createLayherTower();
  await yard.runAction('drawings', earlierDrawing.id, 'tick', { ticks: [{ key: '2602.000', qty: 4 }] });
  await yard.updateRecord('companies', companyId, {
    partOverrides: [{ catalogueCode: '2602.000', code: 'COL-1', weightKg: 2.5 }],
  });

  test('number the load list of a new drawing', async () => {
    expect(getCollarLine(await createLayherTower()).code).toBe('COL-1');
  });

  test('renumber the load list of an earlier drawing', async () => {
    const current = await yard.send('GET', `/drawings/${earlierDrawing.id}`);
    expect([earlierDrawing, current].map((drawing) => getCollarLine(drawing).code)).toEqual(['2602.000', 'COL-1']);
  });

  test('keep the ticks already made', async () => {
    const { loadTicks } = await yard.updateRecord('drawings', earlierDrawing.id, { name: 'Renamed' });
    expect(loadTicks).toEqual([{ key: '2602.000', qty: 4 }]);
  });

  test.each(['', '?document=load-list'])('are printed with their weights on /pdf%s', async (query) => {
    const text = await readPdfText((await requestPdf(yard, earlierDrawing, query)).body);
    expect(text).toContain('COL-1 Base collar 4 2.50 10.0');
  });

  test('do not reach another company', async () => {
    expect(getCollarLine(await createTower({ system: 'layher' })).code).toBe('2602.000');
  });

  test('refuse a weight of 0', async () => {
    const body = { partOverrides: [{ catalogueCode: '2602.000', weightKg: 0 }] };
    expect((await yard.request('PUT', `/companies/${companyId}`, body)).status).toBe(400);
  });
});
