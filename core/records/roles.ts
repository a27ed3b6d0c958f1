export const ALL_ROLES = ['owner', 'manager', 'lead', 'inspector'] as const;
export type Role = (typeof ALL_ROLES)[number];

export const OWNER_ROLES: readonly Role[] = ['owner'];
/** Roles that see every job and all money. The others are site roles. */
export const OFFICE_ROLES: readonly Role[] = ['owner', 'manager'];

export const roleLabels: Record<Role, string> = {
  owner: 'Owner',
  manager: 'Manager',
  lead: 'Lead scaffolder',
  inspector: 'Inspector',
};

export function isOfficeRole(role: Role): boolean {
  return OFFICE_ROLES.includes(role);
}
