import { UserError } from '@/services/errors';
import { createId } from '@/services/ids';
import { deleteRecord, saveRecord, waitForDelivery } from '@/services/recordService';
import { useRecordStore } from '@/stores/recordStore';
import * as fields from '@soleboard/core/records/fields';
import type { RecordOf } from '@soleboard/core/records/registry';
import { ALL_ROLES } from '@soleboard/core/records/roles';
import { findInviteConflict, hasAnotherOwner, LAST_OWNER_MESSAGE } from '@soleboard/core/records/staff/membership';
import { userDefinition } from '@soleboard/core/records/staff/user';
import * as z from 'zod';

export const personFormSchema = userDefinition.input
  .pick({ name: true, phone: true })
  .extend({
    access: z.enum([...ALL_ROLES, 'none']),
    email: fields.allowBlank(fields.email),
    isDefaultInspector: z.boolean(),
  })
  .refine(({ access, email }) => access === 'none' || email !== null, {
    path: ['email'],
    message: 'Enter the address they will sign in with.',
  });

export type PersonFormValues = z.output<typeof personFormSchema>;

interface Person {
  userId: string;
  user: RecordOf<'users'> | undefined;
  invite: RecordOf<'invites'> | undefined;
  company: RecordOf<'companies'>;
}

export function assertOwnerRemains(user: RecordOf<'users'>): void {
  if (user.role === 'owner' && !hasAnotherOwner([...useRecordStore.getState().users.values()], user.id)) {
    throw new UserError(LAST_OWNER_MESSAGE, { access: LAST_OWNER_MESSAGE });
  }
}

function assertInvitable(target: { id: string; userId: string; email: string }): void {
  const { users, invites } = useRecordStore.getState();
  const conflict = findInviteConflict([...users.values()], [...invites.values()], target);
  if (conflict) throw new UserError(conflict, { email: conflict });
}

/** Saves the person with their invite and default-inspector choice. Returns true if an invite was queued. */
export async function savePerson(person: Person, values: PersonFormValues): Promise<boolean> {
  const { userId, user, invite, company } = person;
  const { name, phone, access, email } = values;
  const needsInvite = access !== 'none' && email !== null && !user?.email && email !== invite?.email;
  const newInvite = needsInvite ? { id: invite?.id ?? createId(), userId, email } : null;
  if (user && access !== 'owner') assertOwnerRemains(user);
  if (newInvite) assertInvitable(newInvite);

  if (invite && access === 'none') await deleteRecord('invites', invite.id);
  await waitForDelivery(await saveRecord('users', userId, { name, phone, role: access === 'none' ? 'lead' : access }));
  if (newInvite) await waitForDelivery(await saveRecord('invites', newInvite.id, newInvite));
  if (access === 'inspector' && values.isDefaultInspector !== (company.defaultInspectorId === userId)) {
    await saveRecord('companies', company.id, { defaultInspectorId: values.isDefaultInspector ? userId : null });
  }
  return needsInvite;
}
