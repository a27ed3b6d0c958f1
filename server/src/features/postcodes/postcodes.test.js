import { Readable } from 'node:stream';
import { expect, it } from 'vitest';
import { createOwner } from '../../../../test/support/fixtures';
import { setUpTestServer } from '../../../../test/support/testServer';
import { importPostcodeDirectory } from './importDirectory';

const server = await setUpTestServer();
const owner = await createOwner(server);
const lookUpPostcode = (postcode) => owner.request('GET', `/postcodes/${encodeURIComponent(postcode)}`);
const importCsv = (csv) => importPostcodeDirectory(server.database, Readable.from([csv]));

it.each([
  [' ls62qf ', 'Leeds', 53.8],
  ['LS29 8HA', 'Ilkley', 53.9],
  ['EC1A 1BB', 'London', 51.5],
  ['PO30 1AA', 'Newport', 50.7],
  ['NP20 1AA', 'Newport', 51.6],
])('locates %j at %s', async (postcode, town, lat) => {
  expect((await lookUpPostcode(postcode)).body).toMatchObject({ town, lat: expect.closeTo(lat, 1), approximate: true });
});

it('answers 404 for a well-formed postcode in no known area', async () => {
  expect((await lookUpPostcode('ZY1 1AA')).status).toBe(404);
});

it('gives exact coordinates once the directory is loaded', async () => {
  await importCsv('pcd,pcds,lat,long\r\n"M1  1AA","M1 1AA",53.487378,-2.227194\r\n');
  expect((await lookUpPostcode('M1 1AA')).body).toEqual({
    town: 'Manchester',
    lat: 53.487378,
    lng: -2.227194,
    approximate: false,
  });
});

it('skips Northern Irish and unlocated postcodes', async () => {
  expect(await importCsv('pcds,lat,long\nBT1 1AA,54.6,-5.9\nJE2 3AA,99.999999,0\n')).toEqual({
    loadedCount: 0,
    skippedCount: 2,
  });
});

it('names the line of a malformed row', async () => {
  await expect(importCsv('pcds,lat,long\nM2 1AA,53.4,-2.2\nM2 1AB,north,-2.2\n')).rejects.toThrow('Line 3');
});

it('names a missing column', async () => {
  await expect(importCsv('pcds,lat\nM2 1AA,53.4\n')).rejects.toThrow('no long column');
});
