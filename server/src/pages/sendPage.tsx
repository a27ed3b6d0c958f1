import { mdiAlertCircleOutline } from '@mdi/js';
import type { FastifyReply } from 'fastify';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { OutcomePage } from './OutcomePage';

/** Renders `page` to static HTML. React escapes every interpolated value. */
export function sendPage(reply: FastifyReply, page: ReactElement): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>${renderToStaticMarkup(page)}`);
}

export function sendErrorPage(reply: FastifyReply, message: string): FastifyReply {
  return sendPage(
    reply,
    <OutcomePage title="This page is not available" message={message} tone="warning" icon={mdiAlertCircleOutline} />,
  );
}
