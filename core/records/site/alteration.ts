import * as z from 'zod';
import { voidShape, type RecordDefinition } from '../definition';
import * as fields from '../fields';
import { ALL_ROLES } from '../roles';
import { scaffoldReference } from './scaffold';

/** `unsafe` takes the scaffold out of use. The others make an inspection due. */
const ALTERATION_KINDS = ['alteration', 'weather', 'incident', 'unsafe'] as const;
export type AlterationKind = (typeof ALTERATION_KINDS)[number];

/** An event after which a scaffold must be inspected. Only its note can be edited, and voiding it does not clear the tag. */
export const alterationDefinition = {
  label: 'alteration',
  input: z.object({
    scaffoldId: fields.id,
    kind: z.enum(ALTERATION_KINDS, 'Choose what happened.').default('alteration'),
    /** The server caps it at the time of receipt. */
    date: fields.instant,
    note: fields.longText.trim().default(''),
  }),
  managed: z.object({ ...voidShape, jobId: fields.allowBlank(fields.id) }),
  readers: ALL_ROLES,
  writers: ALL_ROLES,
  references: { scaffoldId: scaffoldReference },
  isWarning: true,
  archivesWithJob: true,
} satisfies RecordDefinition;
