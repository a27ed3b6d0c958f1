import type { IconName } from '@/components/common';
import type { ButtonProps } from '@/components/common/Button';
import { useUser } from '@/hooks/useAccount';
import { useRecordsWhere } from '@/hooks/useRecords';
import { useScaffoldRows } from '@/hooks/useScaffoldRows';
import { useAppNavigation } from '@/navigation/hooks';
import { createId } from '@/services/ids';
import { convertQuoteToInvoice } from '@/services/quoteConversionService';
import { saveRecord } from '@/services/recordService';
import type { RecordOf } from '@soleboard/core/records/registry';
import { OFFICE_ROLES, type Role } from '@soleboard/core/records/roles';
import { HANDOVER_ROLES } from '@soleboard/core/records/site/handover';
import { INSPECTING_ROLES } from '@soleboard/core/records/site/inspection';
import { findHireDue } from '@soleboard/core/money/newInvoice';
import { listNextSteps, type NextStepKind } from '@soleboard/core/jobs/nextSteps';
import { keyBy } from 'lodash-es';
import { invoiceJobHire } from '../money/hire/raiseHireInvoices';
import { useInvoiceContexts } from '../money/useInvoiceContexts';
import { confirmStrike } from '../site/scaffold/scaffoldActions';

/** Without `roles`, a step is for the office. */
const stepButtons: Record<NextStepKind, { label: string; icon: IconName; roles?: readonly Role[] }> = {
  priceDrawing: { label: 'Price the drawing', icon: 'currency-gbp' },
  openQuote: { label: 'Open the quote', icon: 'file-sign' },
  addTerms: { label: 'Agree terms', icon: 'file-sign' },
  openTerms: { label: 'Open the terms', icon: 'file-sign' },
  bookErect: { label: 'Book a gang', icon: 'calendar-outline' },
  writeRams: { label: 'Write RAMS', icon: 'shield-check-outline' },
  finishRams: { label: 'Finish RAMS', icon: 'shield-check-outline' },
  tagScaffold: { label: 'Tag scaffold', icon: 'tag-outline', roles: HANDOVER_ROLES },
  handOver: { label: 'Hand over', icon: 'handshake-outline', roles: HANDOVER_ROLES },
  inspect: { label: 'Inspect now', icon: 'clipboard-check-outline', roles: INSPECTING_ROLES },
  bookStrike: { label: 'Book dismantle', icon: 'calendar-outline' },
  markStruck: { label: 'Strike scaffold', icon: 'archive-outline', roles: HANDOVER_ROLES },
  invoiceQuote: { label: 'Invoice quote', icon: 'receipt-text-outline' },
  invoiceHire: { label: 'Invoice hire', icon: 'receipt-text-outline' },
  addInvoice: { label: 'Invoice the job', icon: 'receipt-text-outline' },
  openInvoice: { label: 'Open the invoice', icon: 'currency-gbp' },
  closeJob: { label: 'Close this job', icon: 'check' },
};

/** Returns a button for each of the job's next steps that the user's role can take, most pressing first. */
export function useNextSteps(job: RecordOf<'jobs'> | undefined): { kind: NextStepKind; action: ButtonProps }[] {
  const navigation = useAppNavigation();
  const { role } = useUser();
  const getInvoiceContext = useInvoiceContexts();
  const records = {
    drawings: useRecordsWhere('drawings', 'jobId', job?.id),
    quotes: useRecordsWhere('quotes', 'jobId', job?.id),
    hireTerms: useRecordsWhere('hireTerms', 'jobId', job?.id),
    bookings: useRecordsWhere('bookings', 'jobId', job?.id),
    safetyDocs: useRecordsWhere('safetyDocs', 'jobId', job?.id),
    invoices: useRecordsWhere('invoices', 'jobId', job?.id),
    scaffolds: useScaffoldRows(useRecordsWhere('scaffolds', 'jobId', job?.id)),
  };
  if (!job) return [];

  const jobId = job.id;
  const invoiceContext = getInvoiceContext(job);
  const hire = findHireDue(invoiceContext);
  const openInvoice = (invoiceId: string): void => navigation.navigate('Invoice', { invoiceId });
  const handlers: Record<NextStepKind, (recordId: string) => unknown> = {
    priceDrawing: (drawingId) => navigation.navigate('NewQuote', { jobId, drawingId }),
    openQuote: (quoteId) => navigation.navigate('Quote', { quoteId }),
    addTerms: () => navigation.navigate('HireTerms', { jobId, termsId: createId(), isNew: 'true' }),
    openTerms: (termsId) => navigation.navigate('HireTerms', { jobId, termsId }),
    bookErect: () => navigation.navigate('BookingForm', { jobId, type: 'erect' }),
    writeRams: () => navigation.navigate('NewSafetyDoc', { kind: 'rams', jobId }),
    finishRams: (safetyDocId) => navigation.navigate('SafetyDoc', { safetyDocId }),
    tagScaffold: () => navigation.navigate('ScaffoldForm', { jobId }),
    handOver: (scaffoldId) => navigation.navigate('HandoverForm', { scaffoldId }),
    inspect: (scaffoldId) => navigation.navigate('InspectionForm', { scaffoldId }),
    bookStrike: () => navigation.navigate('BookingForm', { jobId, type: 'dismantle' }),
    markStruck: (scaffoldId) => confirmStrike(keyBy(records.scaffolds, 'scaffold.id')[scaffoldId]),
    invoiceQuote: async (quoteId) => openInvoice(await convertQuoteToInvoice(keyBy(records.quotes, 'id')[quoteId])),
    invoiceHire: () => hire && invoiceJobHire(navigation, hire),
    addInvoice: () => navigation.navigate('InvoiceForm', { jobId }),
    openInvoice,
    closeJob: () => saveRecord('jobs', jobId, { status: 'closed' }),
  };

  const steps = listNextSteps({ ...records, job, hasHireDue: hire !== null }, invoiceContext.today);
  return steps.flatMap(({ kind, recordId }) => {
    const { roles = OFFICE_ROLES, ...button } = stepButtons[kind];
    return roles.includes(role) ? { kind, action: { ...button, onPress: () => handlers[kind](recordId) } } : [];
  });
}
