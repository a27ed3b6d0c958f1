import { extractSignInToken } from '@soleboard/core/rules/links';
import { expect, it } from 'vitest';
import { ApiClient, requestSignInLink, signIn } from '../../../dev/ApiClient';
import { createEmail, createOwner } from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/testServer';

const server = await setUpTestServer();
const visitor = new ApiClient(server.url);
const requestToken = async () => extractSignInToken(await requestSignInLink(server, createEmail()));
const verifyToken = (token) => visitor.request('POST', '/auth/verify', { token });

it('gives a new address a session with no user', async () => {
  expect((await verifyToken(await requestToken())).body).toMatchObject({ token: expect.any(String), user: null });
});

it('accepts a link once when it is verified concurrently', async () => {
  const token = await requestToken();
  const responses = await Promise.all([token, token, token].map(verifyToken));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
});

it.each([
  ['2030-01-01T10:14:59Z', 200],
  ['2030-01-01T10:15:00Z', 401],
])('answers a 10:00 link at %s with %i', async (time, expected) => {
  server.time = '2030-01-01T10:00:00Z';
  const token = await requestToken();
  server.time = time;
  expect((await verifyToken(token)).status).toBe(expected);
});

it('stores no link token in the clear', async () => {
  const token = await requestToken();
  const { rows } = await server.database.$client.query(
    'select l::text from sign_in_links l union all select j::text from pgboss.job j',
  );
  expect(rows.length).toBeGreaterThan(1);
  expect(JSON.stringify(rows)).not.toContain(token);
});

it('limits sign-in mail to ten per address', async () => {
  const email = createEmail();
  const responses = await Promise.all(
    Array.from({ length: 11 }, () => visitor.request('POST', '/auth/link', { email })),
  );
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});

it.each([
  [false, 200],
  [true, 401],
])('after signing out with everywhere=%s, another session gets %i', async (everywhere, expected) => {
  const owner = await createOwner(server);
  const otherDevice = await signIn(server, owner.user.email);
  await owner.send('POST', '/auth/sign-out', { everywhere });
  expect((await owner.request('GET', '/jobs')).status).toBe(401);
  expect((await otherDevice.request('GET', '/jobs')).status).toBe(expected);
});

it('creates one company when the request is repeated concurrently', async () => {
  const person = await signIn(server, createEmail());
  const responses = await Promise.all([1, 2, 3].map(() => person.request('POST', '/companies', { name: 'Twice Ltd' })));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
});
