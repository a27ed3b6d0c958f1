import { expect, it } from 'vitest';
import { drawSitePhoto } from '../../../dev/sample/pictures';
import { createEmail, createOwner } from '../../../test/support/fixtures';
import { createQuote } from '../../../test/support/quotes';
import { setUpTestServer } from '../../../test/support/testServer';

const server = await setUpTestServer();
const owner = await createOwner(server, { companyNumber: '01234567', registeredOffice: '1 Park Row, Leeds' });
const logoKey = await owner.uploadMedia(await drawSitePhoto());
await owner.updateRecord('companies', owner.user.companyId, { logoKey });
const to = createEmail('client');
await owner.runAction('quotes', (await createQuote(owner)).id, 'send', { to, message: 'Thanks,\nSam' });
const mail = await server.inbox.waitForMail(to);

it('states the company’s registered number and office', () => {
  expect(mail.text).toContain('Registered in England and Wales, no. 01234567 · Registered office: 1 Park Row, Leeds');
});

it('embeds the company’s logo', () => {
  expect(mail.attachments).toMatchObject([{ cid: 'logo', contentType: 'image/png', related: true }]);
});

it('writes line breaks as elements', () => {
  expect(mail.html).toContain('Thanks,<br/>Sam');
});
