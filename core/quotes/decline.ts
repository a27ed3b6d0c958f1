import * as z from 'zod';
import * as fields from '../records/fields';

export const declineSchema = z.object({
  reason: fields.shortText.default(''),
  comment: fields.shortText.default(''),
});
export type Decline = z.output<typeof declineSchema>;
