import { describe, expect, it } from 'vitest';
import { ApiClient } from '../../../../dev/ApiClient';
import { drawSignature } from '../../../../dev/sample/pictures';
import { createOwner } from '../../../../test/support/fixtures';
import { setUpTestServer } from '../../../../test/support/testServer';

const server = await setUpTestServer();
const visitor = new ApiClient(server.url);
const picture = await drawSignature();

async function createSharedWallet(values = {}) {
  const owner = await createOwner(server);
  const fileKey = await owner.uploadMedia(picture);
  const item = await owner.createRecord('walletItems', {
    kind: 'insurance',
    title: 'Public liability',
    fileKey,
    ...values,
  });
  const { url } = await owner.send('POST', '/wallet/share');
  return { owner, item, url, fileUrl: `${url}/files/${item.id}` };
}

describe('the public page', () => {
  it.each([
    ['2026-06-01', 'Expired'],
    ['2026-06-02', 'Expires soon'],
    ['2026-07-02', 'Expires soon'],
    ['2026-07-03', 'In date'],
  ])('on 2 June in London, labels an expiry of %s as %s', async (expires, expected) => {
    const { url } = await createSharedWallet({ expires });
    server.time = '2026-06-01T23:30:00Z';
    expect(await visitor.send('GET', url)).toContain(`</svg>${expected}</span>`);
  });

  it('escapes a title', async () => {
    const { url } = await createSharedWallet({ title: '<i>Cover</i>' });
    expect(await visitor.send('GET', url)).toContain('&lt;i&gt;Cover');
  });

  it('serves the file of a shared item', async () => {
    const { fileUrl } = await createSharedWallet();
    expect((await visitor.request('GET', fileUrl)).headers.get('content-type')).toBe('image/png');
  });

  it('hides an unshared item and its file', async () => {
    const { url, fileUrl } = await createSharedWallet({ isShared: false });
    expect(await visitor.send('GET', url)).not.toContain('Public liability');
    expect((await visitor.request('GET', fileUrl)).status).toBe(404);
  });
});

describe('a training card', () => {
  async function createWalletWithCard() {
    const wallet = await createSharedWallet();
    const { id: userId } = await wallet.owner.createRecord('users', { name: 'Kyle Brennan' });
    const card = { userId, course: 'CISRS Labourer', cardNumber: 'CARD-1', expires: '2020-01-01', showInWallet: true };
    const addCard = (values) => wallet.owner.createRecord('trainingRecords', { ...card, ...values });
    const listCardNumbers = async () => (await visitor.send('GET', wallet.url)).match(/CARD-\d/g) ?? [];
    await addCard();
    return { ...wallet, userId, addCard, listCardNumbers };
  }

  it('is listed only if it is marked for the wallet', async () => {
    const { addCard, listCardNumbers } = await createWalletWithCard();
    await addCard({ course: 'First aid', cardNumber: 'CARD-2', showInWallet: false });
    expect(await listCardNumbers()).toEqual(['CARD-1']);
  });

  it('is replaced by its renewal', async () => {
    const { addCard, listCardNumbers } = await createWalletWithCard();
    await addCard({ cardNumber: 'CARD-2', expires: '2099-01-01' });
    expect(await listCardNumbers()).toEqual(['CARD-2']);
  });

  it('is removed when its holder is deactivated', async () => {
    const { owner, userId, listCardNumbers } = await createWalletWithCard();
    await owner.updateRecord('users', userId, { active: false });
    expect(await listCardNumbers()).toEqual([]);
  });
});

describe('the link', () => {
  it('stays the same when shared again', async () => {
    const { owner, url } = await createSharedWallet();
    expect(await owner.send('POST', '/wallet/share')).toEqual({ url });
  });

  it('answers 410 for the page and its files once revoked', async () => {
    const { owner, url, fileUrl } = await createSharedWallet();
    await owner.send('DELETE', '/wallet/share');
    await owner.send('POST', '/wallet/share');
    for (const revokedUrl of [url, fileUrl]) expect((await visitor.request('GET', revokedUrl)).status).toBe(410);
  });

  it('can be replaced after it is revoked', async () => {
    const { owner } = await createSharedWallet();
    await owner.send('DELETE', '/wallet/share');
    const { url } = await owner.send('POST', '/wallet/share');
    expect(await visitor.send('GET', url)).toContain('Public liability');
  });
});
