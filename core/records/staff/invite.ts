import * as z from 'zod';
import type { RecordDefinition } from '../definition';
import * as fields from '../fields';
import { ALL_ROLES, OFFICE_ROLES, OWNER_ROLES } from '../roles';

export const INVITE_LIFETIME_DAYS = 30;

/** An open offer of a login to the person `userId`. It is deleted when accepted or withdrawn. */
export const inviteDefinition = {
  label: 'invite',
  input: z.object({ userId: fields.id, email: fields.email }),
  managed: z.object({ sentAt: fields.allowBlank(fields.instant), expiresAt: fields.allowBlank(fields.instant) }),
  readers: OFFICE_ROLES,
  writers: OWNER_ROLES,
  references: { userId: { collection: 'users', onDelete: 'cascade' } },
} satisfies RecordDefinition;

/** Body of `POST /invites`, which creates the person and their invite together. */
export const newInviteSchema = z.object({
  email: fields.email,
  name: fields.shortText.default(''),
  role: z.enum(ALL_ROLES, 'Choose a role.'),
  phone: fields.allowBlank(fields.phone),
});

/** An invite as its recipient sees it. */
export interface ReceivedInvite {
  id: string;
  companyId: string;
  companyName: string;
  role: z.output<typeof newInviteSchema>['role'];
}
