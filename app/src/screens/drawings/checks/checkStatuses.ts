import type { Status } from '@/components/common';
import { formatCount } from '@soleboard/core/rules/text';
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
    ? { ...outcomeStatuses.fail, label: formatCount(failCount, 'check fails', 'checks fail') }
    : { ...outcomeStatuses.pass, label: formatCount(passCount, 'check passes', 'checks pass') };
}

/** Returns an empty string if nothing is left to confirm. */
export function formatConfirmCount({ confirmCount }: CheckSummary): string {
  return confirmCount > 0 ? `${confirmCount} to confirm` : '';
}
