import { formatPence } from './money';
import { calculateTotals, type PricedDocument, type VatBand } from './totals';

export interface TotalRow {
  label: string;
  pence: number;
  isEmphasised: boolean;
}

/** With several rates, each states its own net amount, which a VAT return needs. */
function formatVatLabel({ rate, netPence }: VatBand, bandCount: number): string {
  return bandCount > 1 ? `VAT at ${rate}% on ${formatPence(netPence)}` : `VAT at ${rate}%`;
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
    else for (const band of totals.vatBands) addRow(formatVatLabel(band, totals.vatBands.length), band.vatPence);
  }
  addRow('Total', totals.totalPence, true);
  if (totals.cisPence > 0) {
    addRow(`Less CIS at ${document.cisRate}%`, -totals.cisPence);
    addRow('Total after CIS', totals.cashPence, true);
  }
  return rows;
}

/** Explains the CIS deduction, or returns null outside the scheme. */
export function formatCisNote(document: PricedDocument): string | null {
  if (document.cisRate === 0) return 'CIS: gross payment status, so nothing is to be deducted.';
  if (!document.cisRate) return null;
  const { subtotalPence, cisBasePence } = calculateTotals(document);
  const materialsPence = subtotalPence - cisBasePence;
  const exclusion = materialsPence > 0 ? ` Materials of ${formatPence(materialsPence)} are left out.` : '';
  return `CIS is deducted at ${document.cisRate}% of ${formatPence(cisBasePence)}.${exclusion}`;
}
