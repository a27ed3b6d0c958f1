import { readImport } from '@soleboard/core/transfer/readImport';
import { strFromU8, unzipSync } from 'fflate';
import { range } from 'lodash-es';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { ApiClient } from '../../../../dev/ApiClient';
import { drawSitePhoto } from '../../../../dev/sample/pictures';
import { createJob, createMember, createOwner } from '../../../../test/support/fixtures';
import { setUpTestServer } from '../../../../test/support/testServer';
import { createZipStream } from './zipStream';

const server = await setUpTestServer({ logLevel: 'silent' });
const visitor = new ApiClient(server.url);

async function downloadArchive(owner) {
  const { url } = await owner.send('POST', '/exports');
  return unzipSync(new Uint8Array(await (await fetch(url)).arrayBuffer()));
}

async function addWalletPhoto(owner) {
  const fileKey = await owner.uploadMedia(await drawSitePhoto());
  await owner.createRecord('walletItems', { kind: 'insurance', title: 'Cover', fileKey });
  return fileKey;
}

describe('an import', () => {
  it('adds each client once when it is sent twice at the same time', async () => {
    const owner = await createOwner(server);
    const body = { rows: [{ name: 'Ann Lee' }, { name: 'Bo Park' }] };
    await Promise.all([owner.send('POST', '/imports/clients', body), owner.send('POST', '/imports/clients', body)]);
    expect(await owner.listRecords('clients')).toHaveLength(2);
  });

  it('changes only the price of an existing rate', async () => {
    const owner = await createOwner(server);
    await owner.createRecord('prices', { name: 'Ties', unitPence: 500, layherUnitPence: 700, uses: ['ties'] });
    await owner.send('POST', '/imports/prices', { rows: [{ name: 'TIES', unitPence: 600 }] });
    expect(await owner.listRecords('prices')).toMatchObject([
      { name: 'Ties', unitPence: 600, layherUnitPence: 700, uses: ['ties'] },
    ]);
  });
});

describe('the archive', async () => {
  const owner = await createOwner(server);
  const client = { name: '=SUM(A1)', phone: '+44 7700 900123', isPrivate: false };
  const price = { name: 'Netting', unit: 'squareMetre', unitPence: 150, layherUnitPence: 175 };
  await createJob(await createOwner(server));
  await createJob(owner, { client });
  await owner.createRecord('prices', price);
  await owner.send('POST', '/imports/clients', { rows: range(200).map((index) => ({ name: `Client ${index}` })) });
  const fileKey = await addWalletPhoto(owner);
  const { url: walletUrl } = await owner.send('POST', '/wallet/share');
  const archive = await downloadArchive(owner);

  it('holds every page of this company’s records and no others', () => {
    expect(JSON.parse(strFromU8(archive['records/clients.json']))).toHaveLength(201);
  });

  it('holds each file byte for byte', async () => {
    const { url } = await owner.send('GET', `/media/${fileKey}`);
    const path = Object.keys(archive).find((name) => name.endsWith(`${fileKey}.jpeg`));
    expect((await visitor.send('GET', url)).equals(archive[path])).toBe(true);
  });

  it('keeps a formula as text', () => {
    expect(strFromU8(archive['spreadsheets/clients.csv'])).toContain("\n'=SUM(A1),");
  });

  it.each([
    ['clients', client],
    ['prices', price],
  ])('has %s that can be imported again', (collection, expected) => {
    const { rows } = readImport(collection, archive[`spreadsheets/${collection}.csv`]);
    expect(rows.map(({ input }) => input)).toContainEqual(expect.objectContaining(expected));
  });

  it('omits link tokens', () => {
    expect(Buffer.concat(Object.values(archive)).includes(walletUrl.split('/').pop())).toBe(false);
  });

  it('lists a file that the store has lost', async () => {
    const otherOwner = await createOwner(server);
    const lostKey = await addWalletPhoto(otherOwner);
    await rm(join(server.environment.MEDIA_DIR, otherOwner.user.companyId), { recursive: true });
    expect(strFromU8((await downloadArchive(otherOwner))['MISSING FILES.txt'])).toContain(lostKey);
  });
});

describe('the download link', () => {
  it('expires after ten minutes', async () => {
    const { url } = await (await createOwner(server)).send('POST', '/exports');
    server.time = new Date(Date.now() + 601_000).toISOString();
    expect((await visitor.request('GET', url)).status).toBe(410);
  });

  it('stops working when its owner is demoted', async () => {
    const owner = await createOwner(server);
    const secondOwner = await createMember(server, owner, 'owner');
    const { url } = await secondOwner.send('POST', '/exports');
    await owner.updateRecord('users', secondOwner.user.id, { role: 'manager' });
    expect((await visitor.request('GET', url)).status).toBe(403);
  });
});

describe('createZipStream', () => {
  it('stops taking entries when its reader stops', async () => {
    const progress = { entryCount: 0, isClosed: false };
    async function* generateEntries() {
      try {
        while (progress.entryCount < 100) {
          yield { path: `${progress.entryCount++}`, chunks: [Buffer.alloc(1_000_000)], compress: false };
        }
      } finally {
        progress.isClosed = true;
      }
    }
    const stream = createZipStream(generateEntries());
    await expect.poll(() => stream.readableLength).toBeGreaterThan(0);
    stream.destroy();
    await expect.poll(() => progress.isClosed).toBe(true);
    expect(progress.entryCount).toBeLessThan(5);
  });

  it('fails if an entry cannot be produced', async () => {
    async function* generateEntries() {
      yield { path: 'first', chunks: ['text'], compress: true };
      throw new Error('Connection lost');
    }
    await expect(buffer(createZipStream(generateEntries()))).rejects.toThrow('Connection lost');
  });
});
