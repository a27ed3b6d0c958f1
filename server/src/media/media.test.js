import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { drawSitePhoto } from '../../../dev/sample/pictures';
import { createMember, createOwner } from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/testServer';

const server = await setUpTestServer();
const owner = await createOwner(server);
const lead = await createMember(server, owner, 'lead');
const photo = await drawSitePhoto();
const getUrl = async (key) => (await owner.send('GET', `/media/${key}`)).url;

it('stores a sideways phone photo upright and without its metadata', async () => {
  const key = await owner.uploadMedia(await sharp(photo).withMetadata({ orientation: 6 }).toBuffer());
  const metadata = await sharp(await owner.send('GET', await getUrl(key))).metadata();
  expect([metadata.width, metadata.height, metadata.exif]).toEqual([900, 1200, undefined]);
});

it.each([
  ['text', Buffer.from('hello')],
  ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['truncated JPEG', photo.subarray(0, 2000)],
])('refuses a %s upload', (_name, bytes) => expect(owner.uploadMedia(bytes)).rejects.toThrow('400'));

it('refuses a picture over 100 megapixels', async () => {
  const bytes = await sharp({ create: { width: 10_001, height: 10_000, channels: 3, background: 'white' } })
    .jpeg({ quality: 1, optimiseCoding: false })
    .toBuffer();
  await expect(owner.uploadMedia(bytes)).rejects.toThrow('413');
});

it('hides a file from a site role until a readable record names it', async () => {
  const key = await owner.uploadMedia(photo);
  expect((await lead.request('GET', `/media/${key}`)).status).toBe(404);
  await owner.updateRecord('companies', owner.user.companyId, { logoKey: key });
  expect((await lead.request('GET', `/media/${key}`)).status).toBe(200);
});

it('refuses a record that names a missing file', async () => {
  const response = await owner.request('PUT', `/companies/${owner.user.companyId}`, {
    logoKey: `media_${randomUUID()}`,
  });
  expect(response.body.code).toBe('missingMedia');
});

it('expires a file URL after 15 minutes', async () => {
  const url = await getUrl(await owner.uploadMedia(photo));
  server.time = new Date(Date.now() + 16 * 60_000).toISOString();
  expect((await owner.request('GET', url)).status).toBe(403);
});
