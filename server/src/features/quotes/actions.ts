import { declineSchema } from '@soleboard/core/quotes/decline';
import * as fields from '@soleboard/core/records/fields';
import { OFFICE_ROLES } from '@soleboard/core/records/roles';
import * as z from 'zod';
import type { Api } from '../../http/api';
import { registerRecordAction } from '../../records/actions';
import { createInvoiceFromQuote } from '../money/convertQuote';
import { recordOfficeDecline } from './decline';
import { sendQuote, sendSchema } from './send';

export function registerQuoteActions(api: Api): void {
  registerRecordAction(api, {
    collection: 'quotes',
    action: 'send',
    summary: 'Make the client’s link to a quote, and optionally e-mail it',
    roles: OFFICE_ROLES,
    body: sendSchema,
    run: sendQuote,
  });

  registerRecordAction(api, {
    collection: 'quotes',
    action: 'decline',
    summary: 'Record that the client declined a quote',
    roles: OFFICE_ROLES,
    body: declineSchema.extend({ revision: z.int().optional() }),
    run: recordOfficeDecline,
  });

  registerRecordAction(api, {
    collection: 'quotes',
    action: 'convert',
    summary: 'Raise the invoice of an accepted quote, once',
    roles: OFFICE_ROLES,
    body: z.object({ invoiceId: fields.id.optional(), totalPence: z.int().optional() }),
    run: createInvoiceFromQuote,
  });
}
