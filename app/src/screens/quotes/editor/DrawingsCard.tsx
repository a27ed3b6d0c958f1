import { Button, IconButton, ListRow, RowCard } from '@/components/common';
import { useRecordsWhere } from '@/hooks/useRecords';
import { colors } from '@/theme';
import { describeScaffold, hasDrawingChanged } from '@soleboard/core/quotes/priceDrawing';
import type { QuotedDrawing } from '@soleboard/core/records/quotes/quote';
import { unionBy } from 'lodash-es';
import type { ReactElement } from 'react';

interface DrawingsCardProps {
  jobId: string;
  quoted: readonly QuotedDrawing[];
  onPrice(drawing: QuotedDrawing): unknown;
  onRemove(drawingId: string): void;
}

/** The job's drawings, each with its place on the quote. It renders nothing if there are none. */
export function DrawingsCard({ jobId, quoted, onPrice, onRemove }: DrawingsCardProps): ReactElement | null {
  // A quoted drawing that has since been deleted is listed from its frozen copy.
  const drawings = unionBy<QuotedDrawing>(useRecordsWhere('drawings', 'jobId', jobId), quoted, 'id');
  if (drawings.length === 0) return null;

  const renderRow = (drawing: QuotedDrawing): ReactElement => {
    const title = describeScaffold(drawing);
    const frozen = quoted.find(({ id }) => id === drawing.id);
    const renderPriceButton = (label: string): ReactElement => (
      <Button label={label} accessibilityLabel={`${label}: ${title}`} onPress={() => onPrice(drawing)} />
    );
    if (!frozen) {
      return (
        <ListRow
          key={drawing.id}
          title={title}
          subtitle="Drawn, not on this quote"
          icon="pencil-ruler"
          tone="info"
          action={renderPriceButton('Price it')}
        />
      );
    }
    if (hasDrawingChanged(frozen, drawing)) {
      return (
        <ListRow
          key={drawing.id}
          title={title}
          subtitle="Changed since it was priced"
          icon="alert-outline"
          tone="warning"
          action={renderPriceButton('Reprice')}
        />
      );
    }
    const removeButton = (
      <IconButton
        icon="close"
        label={`Take ${title} off this quote`}
        color={colors.secondary}
        onPress={() => onRemove(drawing.id)}
      />
    );
    return (
      <ListRow
        key={drawing.id}
        title={title}
        subtitle="Priced. The client sees it in 3D"
        icon="cube-outline"
        tone="good"
        action={removeButton}
      />
    );
  };
  return <RowCard>{drawings.map(renderRow)}</RowCard>;
}
