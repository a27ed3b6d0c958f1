import * as z from 'zod';
import type { RecordDefinition } from '../definition';
import * as fields from '../fields';
import { OFFICE_ROLES } from '../roles';

export const WALLET_KINDS = ['insurance', 'accreditation', 'card'] as const;
export type WalletKind = (typeof WALLET_KINDS)[number];

export const walletItemDefinition = {
  label: 'document',
  input: z.object({
    kind: z.enum(WALLET_KINDS, 'Choose insurance, accreditation or team card.'),
    title: fields.requireText('Say what this document is.'),
    /** The insurer or awarding body. */
    issuer: fields.shortText.default(''),
    /** The policy, membership or card number. */
    reference: fields.shortText.default(''),
    /** The last valid day. Null for a document that does not expire. */
    expires: fields.allowBlank(fields.date),
    fileKey: fields.allowBlank(fields.mediaKey),
    /** The server corrects it from the uploaded file. */
    fileType: z.enum(['photo', 'pdf']).default('photo'),
    isShared: z.boolean().default(true),
  }),
  managed: z.object({}),
  readers: OFFICE_ROLES,
  writers: OFFICE_ROLES,
} satisfies RecordDefinition;
