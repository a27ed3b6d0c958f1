import { priceDrawing, type PriceList } from '@soleboard/core/quotes/priceDrawing';
import { getDefaultVatRate } from '@soleboard/core/records/company/company';
import { calculateTotals, type Totals } from '@soleboard/core/rules/totals';
import type { ScaffoldModel } from '@soleboard/core/scaffold/model';
import { useCompany } from './useAccount';
import { useRecords } from './useRecords';

export function usePriceList(): PriceList {
  return { rates: useRecords('prices'), minimumChargePence: useCompany().minimumChargePence };
}

/** Prices `model` at the company's rates. Null if its type has no rate, which is always so for a site role. */
export function useDrawingPrice(model: ScaffoldModel | null | undefined): Totals | null {
  const company = useCompany();
  const priceList = usePriceList();
  if (!model) return null;
  const lines = priceDrawing({ id: '', name: '', type: model.type, system: model.system }, model.measures, priceList);
  return lines && calculateTotals({ lines, vatRate: getDefaultVatRate(company) });
}
