import type { ServerFeature } from '../feature';
import { registerQuoteActions } from './actions';
import { registerClientRoutes } from './clientRoutes';
import { storeLatePdfTask } from './lateSignature';
import { priceBehaviour } from './priceBehaviour';
import { draftVatBehaviour, quoteBehaviour } from './quoteBehaviour';
import './tables';

export const quotesFeature: ServerFeature = {
  behaviours: { quotes: quoteBehaviour, prices: priceBehaviour, companies: draftVatBehaviour },
  tasks: [storeLatePdfTask],
  registerRoutes(api) {
    registerQuoteActions(api);
    registerClientRoutes(api);
  },
};
