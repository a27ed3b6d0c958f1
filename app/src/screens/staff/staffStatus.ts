import type { Status } from '@/components/common';
import type { RecordOf } from '@soleboard/core/records/registry';
import { roleLabels, type Role } from '@soleboard/core/records/roles';

type User = RecordOf<'users'>;
type Invite = RecordOf<'invites'>;

/** A role, or `none` for a person without a login. */
export type Access = Role | 'none';

export const accessLabels: Record<Access, string> = { ...roleLabels, none: 'Labourer' };

export const accessDescriptions: Record<Access, string> = {
  lead: 'Sees the jobs they are booked on. Does Safe Start, POWRA, handovers, tags and timesheets. Never sees money.',
  inspector: 'Sees the jobs they inspect and what is due. Writes and signs inspection reports. Never sees money.',
  manager: 'Runs every job, the schedule, quotes, safety and money. Cannot change settings, prices or staff.',
  owner: 'Can do everything, including company settings, prices and staff.',
  none: 'Has no login. Can be put in gangs, timesheets and the training matrix.',
};

export function getAccess(user: User, invite: Invite | undefined): Access {
  return user.email || invite || user.joinedAt ? user.role : 'none';
}

export function isInviteExpired(invite: Invite): boolean {
  return invite.expiresAt !== null && invite.expiresAt <= new Date().toISOString();
}

export function getStaffStatus(user: User, invite: Invite | undefined): Status {
  if (!user.active) return { label: 'Deactivated', tone: 'neutral', icon: 'account-off-outline' };
  if (user.email) return { label: 'Active', tone: 'good', icon: 'check' };
  if (!invite) return { label: 'No login', tone: 'neutral', icon: 'account-hard-hat-outline' };
  return isInviteExpired(invite)
    ? { label: 'Invite expired', tone: 'danger', icon: 'clock-alert-outline' }
    : { label: 'Invited', tone: 'warning', icon: 'email-outline' };
}
