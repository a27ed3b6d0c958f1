import type { TotalRow } from '../rules/totalRows';
import type { InvoiceBalance } from './balance';

/** The rows from an invoice's total to what is left to pay. The screen and the PDF both print this list. */
export function listBalanceRows(balance: InvoiceBalance): TotalRow[] {
  const { totalPence, receivedPence, cisWithheldPence, balancePence, cisDuePence, cashDuePence } = balance;
  const rows = [{ label: 'Invoice total', pence: totalPence }];
  if (receivedPence > 0) rows.push({ label: 'Received', pence: -receivedPence });
  if (cisWithheldPence > 0) rows.push({ label: 'CIS withheld', pence: -cisWithheldPence });
  rows.push({ label: 'Balance', pence: balancePence });
  if (cisDuePence > 0) {
    rows.push({ label: 'CIS still to withhold', pence: -cisDuePence }, { label: 'Left to pay', pence: cashDuePence });
  }
  return rows.map((row, index) => ({ ...row, isEmphasised: index === rows.length - 1 }));
}
