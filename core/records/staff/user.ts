import * as z from 'zod';
import type { RecordDefinition } from '../definition';
import * as fields from '../fields';
import { ALL_ROLES, OWNER_ROLES, type Role } from '../roles';

export const userDefinition = {
  label: 'person',
  input: z.object({
    name: fields.requireText('Enter their name.'),
    phone: fields.allowBlank(fields.phone),
    role: z.enum(ALL_ROLES, 'Choose a role.').default('lead'),
    active: z.boolean().default(true),
  }),
  managed: z.object({
    /** The sign-in address. Null for a person without a login. */
    email: fields.allowBlank(fields.email),
    /** When they last accepted an invite. */
    joinedAt: fields.allowBlank(fields.instant),
    deactivatedAt: fields.allowBlank(fields.instant),
  }),
  readers: ALL_ROLES,
  writers: OWNER_ROLES,
} satisfies RecordDefinition;

export function canInspect(user: { role: Role; active: boolean }): boolean {
  return user.active && user.role !== 'lead';
}
