import formbody from '@fastify/formbody';
import Fastify, { type FastifyInstance } from 'fastify';
import { sendPage } from '../../server/src/pages/sendPage';
import { requestSignInLink } from '../ApiClient';
import { sampleLogins } from '../sample/logins';
import { InboxPage } from './InboxPage';
import type { MailInbox } from './MailInbox';

/** Serves the page that lists `inbox` and requests ordinary sign-in links for the sample logins. */
export async function createInboxSite(inbox: MailInbox, serverUrl: string): Promise<FastifyInstance> {
  const site = Fastify();
  await site.register(formbody);

  site.get('/', (_request, reply) => sendPage(reply, <InboxPage messages={inbox.messages} logins={sampleLogins} />));

  site.post<{ Body: { email: string } }>('/sign-in', async (request, reply) =>
    reply.redirect(await requestSignInLink({ url: serverUrl, inbox }, request.body.email), 303),
  );

  site.get<{ Params: { index: number } }>('/messages/:index', (request, reply) => {
    const mail = inbox.messages[request.params.index];
    return mail ? reply.type('text/html; charset=utf-8').send(mail.html) : reply.callNotFound();
  });

  site.get<{ Params: { index: number; attachmentIndex: number } }>(
    '/messages/:index/attachments/:attachmentIndex',
    (request, reply) => {
      const attachment = inbox.messages[request.params.index]?.attachments[request.params.attachmentIndex];
      return attachment ? reply.type(attachment.contentType).send(attachment.content) : reply.callNotFound();
    },
  );
  return site;
}
