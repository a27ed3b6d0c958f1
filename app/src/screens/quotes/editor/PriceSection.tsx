import { Button, Section } from '@/components/common';
import { PickerSheet } from '@/components/fields';
import { LinesEditor } from '@/components/pricing/LinesEditor';
import { LineSheet } from '@/components/pricing/LineSheet';
import { showError } from '@/hooks/useAction';
import type { DraftForm } from '@/hooks/useDraftForm';
import { useRecords } from '@/hooks/useRecords';
import { findRecord } from '@/services/recordService';
import { shouldShowVat, type OfferContext } from '@soleboard/core/quotes/offer';
import { applyDrawingPrice } from '@soleboard/core/quotes/priceDrawing';
import { formatRate, priceUnits } from '@soleboard/core/quotes/priceUses';
import type { Line } from '@soleboard/core/records/lines';
import type { Offer, QuotedDrawing } from '@soleboard/core/records/quotes/quote';
import { sortBy } from 'lodash-es';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { DrawingsCard } from './DrawingsCard';
import { useDrawingPricer } from './useDrawingPricer';

interface PriceSectionProps {
  form: DraftForm<Offer>;
  context: OfferContext;
  initialDrawing?: QuotedDrawing;
}

export function PriceSection({ form, context, initialDrawing }: PriceSectionProps): ReactElement {
  const { values, bindField, methods } = form;
  const { value: lines, onChange: setLines, error } = bindField('lines');
  const rates = useRecords('prices');
  const { requestLines, rateSheet } = useDrawingPricer();
  const [isChoosingRate, setIsChoosingRate] = useState(false);
  const [unmeasuredLine, setUnmeasuredLine] = useState<Line | null>(null);

  const addDrawing = async (drawing: QuotedDrawing): Promise<void> => {
    const drawingLines = await requestLines(drawing);
    if (!drawingLines) return;
    const priced = applyDrawingPrice(methods.getValues(), drawing, drawingLines);
    setLines(priced.lines);
    bindField('drawings').onChange(priced.drawings);
  };

  const removeDrawing = (drawingId: string): void => {
    setLines(lines.filter((line) => line.drawingId !== drawingId));
    bindField('drawings').onChange(values.drawings.filter(({ id }) => id !== drawingId));
  };

  const addInitialDrawing = useEffectEvent((): void => {
    if (initialDrawing && !form.isRestored) addDrawing(initialDrawing).catch(showError);
  });
  useEffect(() => addInitialDrawing(), []);

  /** A rate charged per item is added at once; any other needs its quantity first. */
  const addRate = (rateId: string): void => {
    const rate = findRecord('prices', rateId);
    if (!rate) return;
    const line = { desc: rate.name, qty: 1, unitPence: rate.unitPence, unit: priceUnits[rate.unit].symbol };
    if (rate.unit === 'item') setLines([...lines, line]);
    else setUnmeasuredLine(line);
  };

  return (
    <Section title="Price">
      <DrawingsCard jobId={values.jobId} quoted={values.drawings} onPrice={addDrawing} onRemove={removeDrawing} />
      <LinesEditor
        document={values}
        showsVat={shouldShowVat(values, context.company)}
        isBusinessClient={!context.client.isPrivate}
        onChange={setLines}
        error={error}
      >
        {rates.length > 0 && (
          <Button variant="secondary" icon="tag-outline" label="From prices" onPress={() => setIsChoosingRate(true)} />
        )}
      </LinesEditor>
      {rateSheet}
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
          onSave={(line) => setLines([...lines, line])}
          onClose={() => setUnmeasuredLine(null)}
        />
      )}
    </Section>
  );
}
