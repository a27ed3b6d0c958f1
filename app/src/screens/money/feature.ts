import type { AppFeature } from '@/navigation/feature';
import { createLazyComponent } from '@/navigation/lazyComponent';
import { OFFICE_ROLES } from '@soleboard/core/records/roles';
import { HireWeeksTile, UnpaidTile } from './overview/MoneyTiles';
import { ReceivablesPanel } from './overview/ReceivablesPanel';

export const moneyFeature: AppFeature = {
  parentSection: 'Money',
  sections: [
    {
      name: 'Money',
      icon: 'currency-gbp',
      isTab: true,
      roles: OFFICE_ROLES,
      component: createLazyComponent(() => import('./MoneyScreen'), 'MoneyScreen'),
    },
  ],
  screens: {
    Invoice: {
      path: 'invoices/:invoiceId',
      roles: OFFICE_ROLES,
      component: createLazyComponent(() => import('./invoice/InvoiceScreen'), 'InvoiceScreen'),
    },
    InvoiceForm: {
      path: 'invoice-form/:jobId/:invoiceId?',
      roles: OFFICE_ROLES,
      component: createLazyComponent(() => import('./invoice/InvoiceFormScreen'), 'InvoiceFormScreen'),
    },
  },
  jobTabs: [
    {
      key: 'invoices',
      label: 'Invoices',
      roles: OFFICE_ROLES,
      component: createLazyComponent(() => import('./InvoicesTab'), 'InvoicesTab'),
    },
  ],
  homeBlocks: [
    { key: 'unpaid', slot: 'tile', roles: OFFICE_ROLES, component: UnpaidTile },
    { key: 'hireWeeks', slot: 'tile', roles: OFFICE_ROLES, component: HireWeeksTile },
    { key: 'moneyToBringIn', slot: 'wide', roles: OFFICE_ROLES, component: ReceivablesPanel },
  ],
};
