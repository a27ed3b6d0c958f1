import type { Role } from '@soleboard/core/records/roles';

export interface SampleLogin {
  email: string;
  name: string;
  role: Role;
}

export const ownerLogin: SampleLogin = { email: 'owner@aireside.test', name: 'Sam Hartley', role: 'owner' };
export const managerLogin: SampleLogin = { email: 'manager@aireside.test', name: 'Priya Shah', role: 'manager' };
export const leadLogin: SampleLogin = { email: 'lead@aireside.test', name: 'Danny Marsh', role: 'lead' };
export const secondLeadLogin: SampleLogin = { email: 'lead2@aireside.test', name: 'Tomasz Wójcik', role: 'lead' };
export const inspectorLogin: SampleLogin = { email: 'inspector@aireside.test', name: 'Jo Reid', role: 'inspector' };

export const staffLogins: readonly SampleLogin[] = [managerLogin, leadLogin, secondLeadLogin, inspectorLogin];
export const sampleLogins: readonly SampleLogin[] = [ownerLogin, ...staffLogins];
