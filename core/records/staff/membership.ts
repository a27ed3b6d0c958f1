import type { RecordOf } from '../registry';

type User = RecordOf<'users'>;
export type InviteTarget = Pick<RecordOf<'invites'>, 'id' | 'userId' | 'email'>;

export const LAST_OWNER_MESSAGE = 'A company needs an owner who can sign in. Make someone else an owner first.';

/** An owner who has not accepted their invite cannot run the company, so does not count. */
export function hasAnotherOwner(users: readonly User[], userId: string): boolean {
  return users.some((user) => user.id !== userId && user.role === 'owner' && user.active && user.email !== null);
}

/** Returns why `target` cannot be sent, or null. It reads one company only, so reveals nothing about another. */
export function findInviteConflict(
  users: readonly User[],
  invites: readonly InviteTarget[],
  target: InviteTarget,
): string | null {
  const invitee = users.find((user) => user.id === target.userId);
  if (invitee && !invitee.active) return `Reactivate ${invitee.name} first.`;
  if (invitee?.email) return `${invitee.name} already has a login.`;

  const holder = users.find((user) => user.email === target.email);
  if (holder?.active) return `${holder.name} already signs in with this address.`;
  if (holder) return `This is ${holder.name}’s address. Reactivate them instead.`;

  const isDuplicate = invites.some(
    (invite) => invite.id !== target.id && (invite.email === target.email || invite.userId === target.userId),
  );
  return isDuplicate ? 'They have already been invited. Send that invite again instead.' : null;
}
