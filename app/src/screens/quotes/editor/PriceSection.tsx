import { Section } from '@/components/common';
import { LinesEditor } from '@/components/pricing/LinesEditor';
import { showError } from '@/hooks/useAction';
import type { DraftForm } from '@/hooks/useDraftForm';
import { shouldShowVat, type OfferContext } from '@soleboard/core/quotes/offer';
import { applyDrawingPrice } from '@soleboard/core/quotes/priceDrawing';
import type { Offer, QuotedDrawing } from '@soleboard/core/records/quotes/quote';
import { reallocateDiscounts } from '@soleboard/core/rules/discounts';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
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
  const { requestLines, rateSheet } = useDrawingPricer();

  const addDrawing = async (drawing: QuotedDrawing): Promise<void> => {
    const drawingLines = await requestLines(drawing);
    if (!drawingLines) return;
    const priced = applyDrawingPrice(methods.getValues(), drawing, drawingLines);
    setLines(priced.lines);
    bindField('drawings').onChange(priced.drawings);
  };

  const removeDrawing = (drawingId: string): void => {
    const remainingLines = lines.filter((line) => line.drawingId !== drawingId);
    setLines(reallocateDiscounts(lines, remainingLines));
    bindField('drawings').onChange(values.drawings.filter(({ id }) => id !== drawingId));
  };

  const addInitialDrawing = useEffectEvent((): void => {
    if (initialDrawing && !form.isRestored) addDrawing(initialDrawing).catch(showError);
  });
  useEffect(() => addInitialDrawing(), []);

  return (
    <Section title="Price">
      <DrawingsCard jobId={values.jobId} quoted={values.drawings} onPrice={addDrawing} onRemove={removeDrawing} />
      <LinesEditor
        document={values}
        showsVat={shouldShowVat(values, context.company)}
        isBusinessClient={!context.client.isPrivate}
        onChange={setLines}
        error={error}
      />
      {rateSheet}
    </Section>
  );
}
