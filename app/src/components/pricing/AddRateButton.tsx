import { useRecords } from '@/hooks/useRecords';
import { findRecord } from '@/services/recordService';
import { formatRate, priceUnits } from '@soleboard/core/quotes/priceUses';
import type { Line } from '@soleboard/core/records/lines';
import { sortBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { Button } from '../common';
import { PickerSheet } from '../fields';
import { LineSheet } from './LineSheet';

/** Adds a line from the company's prices. It renders nothing if there are none. */
export function AddRateButton({ onAdd }: { onAdd(line: Line): void }): ReactElement | null {
  const rates = useRecords('prices');
  const [isChoosingRate, setIsChoosingRate] = useState(false);
  const [unmeasuredLine, setUnmeasuredLine] = useState<Line | null>(null);
  if (rates.length === 0) return null;

  /** A rate charged per item is added at once; any other needs its quantity first. */
  const addRate = (rateId: string): void => {
    const rate = findRecord('prices', rateId);
    if (!rate) return;
    const line = { desc: rate.name, qty: 1, unitPence: rate.unitPence, unit: priceUnits[rate.unit].symbol };
    if (rate.unit === 'item') onAdd(line);
    else setUnmeasuredLine(line);
  };

  return (
    <>
      <Button variant="secondary" icon="tag-outline" label="From prices" onPress={() => setIsChoosingRate(true)} />
      {isChoosingRate && (
        <PickerSheet
          title="Add from your prices"
          options={sortBy(rates, 'name').map((rate) => ({ value: rate.id, label: rate.name, hint: formatRate(rate) }))}
          onSelect={addRate}
          onClose={() => setIsChoosingRate(false)}
        />
      )}
      {unmeasuredLine && (
        <LineSheet
          title="How many?"
          submitLabel="Add"
          line={unmeasuredLine}
          tax={{ vatRate: null, offersMaterials: false }}
          onSave={onAdd}
          onClose={() => setUnmeasuredLine(null)}
        />
      )}
    </>
  );
}
