import type { Status } from '@/components/common';
import type { QuoteState } from '@soleboard/core/quotes/quoteState';

export const quoteStatuses: Record<QuoteState, Status> = {
  draft: { label: 'Draft', tone: 'neutral', icon: 'pencil-outline' },
  sent: { label: 'Sent', tone: 'info', icon: 'send-outline' },
  accepted: { label: 'Accepted', tone: 'good', icon: 'check' },
  invoiced: { label: 'Invoiced', tone: 'hire', icon: 'receipt-text-outline' },
  expired: { label: 'Expired', tone: 'warning', icon: 'clock-alert-outline' },
  declined: { label: 'Declined', tone: 'danger', icon: 'close' },
  void: { label: 'Void', tone: 'neutral', icon: 'cancel' },
};
