import type { AppFeature } from '@/navigation/feature';
import { createLazyComponent } from '@/navigation/lazyComponent';
import { OFFICE_ROLES, OWNER_ROLES } from '@soleboard/core/records/roles';
import { withWholeQuote } from './withWholeQuote';

export const quotesFeature: AppFeature = {
  parentSection: 'Quotes',
  sections: [
    {
      name: 'Quotes',
      icon: 'file-sign',
      roles: OFFICE_ROLES,
      component: createLazyComponent(() => import('./list/QuotesScreen'), 'QuotesScreen'),
    },
  ],
  screens: {
    Quote: {
      path: 'quotes/:quoteId',
      roles: OFFICE_ROLES,
      component: withWholeQuote(
        createLazyComponent(() => import('./detail/QuoteScreen'), 'QuoteScreen'),
        ({ route }) => route.params.quoteId,
      ),
    },
    NewQuote: {
      path: 'jobs/:jobId/new-quote',
      roles: OFFICE_ROLES,
      component: withWholeQuote(
        createLazyComponent(() => import('./editor/NewQuoteScreen'), 'NewQuoteScreen'),
        ({ route }) => route.params.copyOf,
      ),
    },
    EditQuote: {
      path: 'quotes/:quoteId/edit',
      roles: OFFICE_ROLES,
      component: withWholeQuote(
        createLazyComponent(() => import('./editor/EditQuoteScreen'), 'EditQuoteScreen'),
        ({ route }) => route.params.quoteId,
      ),
    },
    SignQuote: {
      path: 'quotes/:quoteId/sign',
      roles: OFFICE_ROLES,
      component: withWholeQuote(
        createLazyComponent(() => import('./acceptance/SignQuoteScreen'), 'SignQuoteScreen'),
        ({ route }) => route.params.quoteId,
      ),
    },
    Prices: {
      path: 'settings/prices',
      parentSection: 'Settings',
      roles: OWNER_ROLES,
      component: createLazyComponent(() => import('./settings/PricesScreen'), 'PricesScreen'),
    },
    QuoteSettings: {
      path: 'settings/quotes',
      parentSection: 'Settings',
      roles: OWNER_ROLES,
      component: createLazyComponent(() => import('./settings/QuoteSettingsScreen'), 'QuoteSettingsScreen'),
    },
  },
  jobTabs: [
    {
      key: 'quotes',
      label: 'Quotes',
      roles: OFFICE_ROLES,
      component: createLazyComponent(() => import('./list/JobQuotesTab'), 'JobQuotesTab'),
    },
  ],
  shortcuts: [
    {
      label: 'Quote',
      icon: 'file-sign',
      tone: 'good',
      roles: OFFICE_ROLES,
      openForJob: (navigation, jobId) => navigation.navigate('NewQuote', { jobId }),
    },
  ],
  settingsLinks: [
    {
      label: 'Prices',
      hint: 'Your rates, and which one prices each scaffold',
      icon: 'tag-outline',
      roles: OWNER_ROLES,
      open: (navigation) => navigation.navigate('Prices'),
    },
    {
      label: 'Quote and invoice settings',
      hint: 'Quote terms, hire weeks, minimum charge, payment days and numbers',
      icon: 'file-cog-outline',
      roles: OWNER_ROLES,
      open: (navigation) => navigation.navigate('QuoteSettings'),
    },
  ],
};
