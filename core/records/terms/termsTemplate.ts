import * as z from 'zod';
import type { RecordDefinition } from '../definition';
import * as fields from '../fields';
import { OFFICE_ROLES, OWNER_ROLES } from '../roles';

export const AUDIENCES = ['private', 'business', 'all'] as const;
export type Audience = (typeof AUDIENCES)[number];

export const termsTemplateDefinition = {
  label: 'template',
  input: z.object({
    name: fields.requireText('Give the template a name.'),
    /** The clients that this template is offered first for. */
    audience: z.enum(AUDIENCES, 'Choose who it is for.').default('all'),
    text: fields.longText.refine((text) => text.trim() !== '', 'Type or paste the wording.'),
  }),
  managed: z.object({}),
  readers: OFFICE_ROLES,
  writers: OWNER_ROLES,
} satisfies RecordDefinition;
