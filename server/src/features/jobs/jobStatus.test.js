import { expect, it } from 'vitest';
import { ApiClient } from '../../../../dev/ApiClient';
import { createOwner } from '../../../../test/support/fixtures';
import { createSentQuote } from '../../../../test/support/quotes';
import { setUpTestServer } from '../../../../test/support/testServer';

const server = await setUpTestServer();
const owner = await createOwner(server);

it.each([
  ['reopens a job closed as a lost enquiry', null, 'quoted'],
  ['leaves a finished job closed', '2026-03-01', 'closed'],
])('an online acceptance %s', async (_description, hireStart, expected) => {
  const { jobId, acceptUrl } = await createSentQuote(owner);
  await owner.updateRecord('jobs', jobId, { status: 'closed', hireStart });
  await new ApiClient(server.url).send('POST', `${acceptUrl}/accept`);
  expect((await owner.getRecord('jobs', jobId)).status).toBe(expected);
});
