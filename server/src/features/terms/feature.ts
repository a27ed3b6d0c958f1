import type { ServerFeature } from '../feature';
import { registerTermsActions } from './actions';
import { hireTermsBehaviour } from './behaviour';
import { registerTermsPages } from './pageRoutes';
import { quoteAcceptanceBehaviour } from './quotedHire';
import './tables';

export const termsFeature: ServerFeature = {
  behaviours: { hireTerms: hireTermsBehaviour, quotes: quoteAcceptanceBehaviour },
  registerRoutes(api) {
    registerTermsActions(api);
    registerTermsPages(api);
  },
};
