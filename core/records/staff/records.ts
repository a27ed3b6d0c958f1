import { userDefinition } from './user';

export const staffRecords = { users: userDefinition };
