import { usePriceList } from '@/hooks/useDrawingPrice';
import { UserError } from '@/services/errors';
import { priceDrawing } from '@soleboard/core/quotes/priceDrawing';
import type { Line } from '@soleboard/core/records/lines';
import type { QuotedDrawing } from '@soleboard/core/records/quotes/quote';
import { buildScaffold } from '@soleboard/core/scaffold/build';
import type { Measures } from '@soleboard/core/scaffold/model';
import { useState, type ReactElement } from 'react';
import { MissingRateSheet } from './MissingRateSheet';

interface RateRequest {
  drawing: QuotedDrawing;
  measures: Measures;
  resolve(lines: Line[] | null): void;
}

interface DrawingPricer {
  /** Resolves with the drawing's lines, asking for a missing rate first, or with null if the user cancels. */
  requestLines(drawing: QuotedDrawing): Promise<Line[] | null>;
  /** Render this in the calling screen. */
  rateSheet: ReactElement | null;
}

export function useDrawingPricer(): DrawingPricer {
  const priceList = usePriceList();
  const [request, setRequest] = useState<RateRequest | null>(null);

  const requestLines = async (drawing: QuotedDrawing): Promise<Line[] | null> => {
    const result = buildScaffold(drawing);
    if (!result.ok) throw new UserError(result.message);
    const { measures } = result.model;
    return (
      priceDrawing(drawing, measures, priceList) ?? new Promise((resolve) => setRequest({ drawing, measures, resolve }))
    );
  };

  const finishRequest = (lines: Line[] | null): void => {
    setRequest(null);
    request?.resolve(lines);
  };

  const rateSheet = request && (
    <MissingRateSheet
      drawing={request.drawing}
      measures={request.measures}
      onPriced={finishRequest}
      onCancel={() => finishRequest(null)}
    />
  );
  return { requestLines, rateSheet };
}
