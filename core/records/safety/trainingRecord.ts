import * as z from 'zod';
import type { RecordDefinition } from '../definition';
import * as fields from '../fields';
import { ALL_ROLES, OFFICE_ROLES } from '../roles';

export const trainingRecordDefinition = {
  label: 'training record',
  input: z.object({
    userId: fields.id,
    course: fields.requireText('Enter the course or card.'),
    cardNumber: fields.allowBlank(fields.shortText),
    /** The last valid day. Null for training that does not expire. */
    expires: fields.allowBlank(fields.date),
    /** A photo or PDF of the card. */
    fileKey: fields.allowBlank(fields.mediaKey),
    fileType: z.enum(['photo', 'pdf']).default('photo'),
    showInWallet: z.boolean().default(false),
  }),
  managed: z.object({}),
  readers: ALL_ROLES,
  writers: OFFICE_ROLES,
  officeFields: ['cardNumber', 'fileKey'],
  subjectField: 'userId',
  references: { userId: { collection: 'users', onDelete: 'cascade' } },
} satisfies RecordDefinition;
