import { mdiCancel, mdiCheckCircleOutline, mdiDownloadOutline } from '@mdi/js';
import type { RecordOf } from '@soleboard/core/records/registry';
import { HANDOVER_ROLES } from '@soleboard/core/records/site/handover';
import type { FastifyReply } from 'fastify';
import type { ComponentProps } from 'react';
import type { Api } from '../../http/api';
import { tokenParamsSchema } from '../../links/ClientLinks';
import { signerFormSchema } from '../../links/evidence';
import { createSignedCopyUrl } from '../../links/routes';
import { createMediaUrl } from '../../media/storage';
import { OutcomePage } from '../../pages/OutcomePage';
import { PageIcon } from '../../pages/PageIcon';
import { createPageBrand, type PageBrand } from '../../pages/PageLayout';
import { sendPage } from '../../pages/sendPage';
import { registerRecordAction } from '../../records/actions';
import type { CompanyRecords } from '../../records/CompanyRecords';
import type { Services } from '../../services';
import {
  canCountersign,
  countersignHandover,
  handoverLinks,
  sendCountersignLink,
  sendLinkSchema,
} from './countersigning';
import { CountersignPage } from './pages/CountersignPage';

interface LinkedHandover {
  token: string;
  records: CompanyRecords;
  handover: RecordOf<'handovers'>;
  brand: PageBrand;
}

async function loadLinkedHandover(services: Services, token: string): Promise<LinkedHandover> {
  const { link, records } = await handoverLinks.resolve(services, token);
  const handover = await records.get('handovers', link.recordId);
  return { token, records, handover, brand: createPageBrand(records, await records.getCompany()) };
}

function sendClosedPage(reply: FastifyReply, { handover, brand }: LinkedHandover): FastifyReply {
  const outcome = handover.voidedAt
    ? ({
        title: 'This certificate was withdrawn',
        message: 'Please contact us before using the scaffold.',
        tone: 'warning',
        icon: mdiCancel,
      } as const)
    : ({
        title: 'Already signed',
        message: 'Ask us if you need another copy of the certificate.',
        tone: 'good',
        icon: mdiCheckCircleOutline,
      } as const);
  return sendPage(reply.code(410), <OutcomePage {...outcome} brand={brand} />);
}

/** Sends the form, or 410 if the certificate can no longer be countersigned. */
function sendLinkPage(
  reply: FastifyReply,
  linked: LinkedHandover,
  refusal?: ComponentProps<typeof CountersignPage>['refusal'],
): FastifyReply {
  const { token, records, handover, brand } = linked;
  if (!canCountersign(handover)) return sendClosedPage(reply, linked);
  const photos = handover.photoKeys.map((key, index) => ({
    url: createMediaUrl(records, key),
    caption: `Photo ${index + 1}`,
  }));
  const formAction = `${handoverLinks.getPath(token)}/sign`;
  return sendPage(
    reply,
    <CountersignPage brand={brand} handover={handover} photos={photos} formAction={formAction} refusal={refusal} />,
  );
}

function sendThanksPage(reply: FastifyReply, { records, handover, brand }: LinkedHandover): FastifyReply {
  return sendPage(
    reply,
    <OutcomePage
      title="Scaffold accepted"
      message="Thank you. Scan its tag each day to check that it is safe to use."
      tone="good"
      icon={mdiCheckCircleOutline}
      brand={brand}
    >
      <a className="button primary" href={createSignedCopyUrl(records, { collection: 'handovers', id: handover.id })}>
        <PageIcon path={mdiDownloadOutline} />
        Download the certificate
      </a>
    </OutcomePage>,
  );
}

export function registerCountersignRoutes(api: Api): void {
  const config = { access: 'link' } as const;
  const schema = { tags: ['client pages'], params: tokenParamsSchema };

  registerRecordAction(api, {
    collection: 'handovers',
    action: 'send',
    summary: 'Get or e-mail the link through which the client countersigns',
    roles: HANDOVER_ROLES,
    body: sendLinkSchema,
    run: sendCountersignLink,
  });

  api.get(
    handoverLinks.getPath(),
    { config, schema: { ...schema, summary: 'A handover certificate to countersign' } },
    async (request, reply) => sendLinkPage(reply, await loadLinkedHandover(api.services, request.params.token)),
  );

  api.post(
    `${handoverLinks.getPath()}/sign`,
    { config, schema: { ...schema, summary: 'Countersign a handover certificate' } },
    async (request, reply) => {
      const { token } = request.params;
      const { data: form, error } = signerFormSchema.safeParse(request.body);
      if (error) {
        const name = signerFormSchema.pick({ name: true }).safeParse(request.body).data?.name ?? '';
        return sendLinkPage(reply.code(400), await loadLinkedHandover(api.services, token), {
          name,
          error: error.issues[0].message,
        });
      }
      const isAccepted = await handoverLinks.runTransaction(api.services, token, async (transaction, link) => {
        const handover = await transaction.get('handovers', link.recordId);
        if (!canCountersign(handover)) return false;
        await countersignHandover(transaction, handover, { form, ipAddress: request.ip });
        return true;
      });
      const linked = await loadLinkedHandover(api.services, token);
      return isAccepted ? sendThanksPage(reply, linked) : sendClosedPage(reply, linked);
    },
  );
}
