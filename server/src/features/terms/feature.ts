import type { ServerFeature } from '../feature';
import { registerTermsActions } from './actions';
import { hireTermsBehaviour } from './behaviour';
import { registerTermsPages } from './pageRoutes';
import './tables';

export const termsFeature: ServerFeature = {
  behaviours: { hireTerms: hireTermsBehaviour },
  registerRoutes(api) {
    registerTermsActions(api);
    registerTermsPages(api);
  },
};
