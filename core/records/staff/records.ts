import { inviteDefinition } from './invite';
import { userDefinition } from './user';

export const staffRecords = { users: userDefinition, invites: inviteDefinition };
