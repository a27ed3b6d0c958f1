import type { Role } from '@soleboard/core/records/roles';

export interface SampleLogin {
  email: string;
  name: string;
  role: Role;
}

export const ownerLogin: SampleLogin = { email: 'owner@aireside.test', name: 'Sam Hartley', role: 'owner' };

export const sampleLogins: readonly SampleLogin[] = [ownerLogin];
