import type { ServerFeature } from '../feature';
import { defaultInspectorBehaviour } from './defaultInspector';
import { inviteBehaviour } from './invites';
import { registerStaffRoutes } from './routes';
import './tables';
import { userBehaviour } from './users';

export const staffFeature: ServerFeature = {
  registerRoutes: registerStaffRoutes,
  behaviours: { users: userBehaviour, invites: inviteBehaviour, companies: defaultInspectorBehaviour },
};
