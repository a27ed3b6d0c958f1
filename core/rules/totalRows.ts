import { calculateTotals, type PricedDocument } from './totals';

export interface TotalRow {
  label: string;
  pence: number;
  isEmphasised: boolean;
}

/** The rows under a document's lines. Screens, client pages and PDFs all print this list. */
export function listTotalRows(document: PricedDocument, showsVat: boolean): TotalRow[] {
  const totals = calculateTotals(document);
  const rows: TotalRow[] = [];
  const addRow = (label: string, pence: number, isEmphasised: boolean = false): void =>
    void rows.push({ label, pence, isEmphasised });

  if (showsVat) {
    addRow('Subtotal', totals.subtotalPence);
    if (document.reverseCharge) addRow('VAT (reverse charge)', 0);
    else for (const band of totals.vatBands) addRow(`VAT at ${band.rate}%`, band.vatPence);
  }
  addRow('Total', totals.totalPence, true);
  if (totals.cisPence > 0) {
    addRow(`Less CIS at ${document.cisRate}%`, -totals.cisPence);
    addRow('To pay', totals.cashPence, true);
  }
  return rows;
}
