import type { Status } from '@/components/common';
import { formatCount } from '@soleboard/core/rules/text';
import { formatFailureCount } from '@soleboard/core/scaffold/format';
import { OUTCOME_LABELS, type CheckOutcome, type CheckSummary } from '@soleboard/core/scaffold/model';

export const outcomeStatuses: Record<CheckOutcome, Status> = {
  pass: { label: OUTCOME_LABELS.pass, tone: 'good', icon: 'check-circle' },
  fail: { label: OUTCOME_LABELS.fail, tone: 'danger', icon: 'close-circle' },
  confirm: { label: OUTCOME_LABELS.confirm, tone: 'warning', icon: 'help-circle' },
  asEntered: { label: OUTCOME_LABELS.asEntered, tone: 'info', icon: 'file-document' },
  toDesign: { label: OUTCOME_LABELS.toDesign, tone: 'info', icon: 'file-document' },
};

export function getSummaryStatus({ failCount, passCount }: CheckSummary): Status {
  return failCount > 0
    ? { ...outcomeStatuses.fail, label: formatFailureCount(failCount) }
    : { ...outcomeStatuses.pass, label: formatCount(passCount, 'check passes', 'checks pass') };
}

/** Returns an empty string if nothing is left to confirm. */
export function formatConfirmCount({ confirmCount }: CheckSummary): string {
  return confirmCount > 0 ? `${confirmCount} to confirm` : '';
}
