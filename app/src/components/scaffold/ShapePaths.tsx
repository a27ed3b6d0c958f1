import { getLineWidth, type Palette } from '@soleboard/core/scaffold/views/palettes';
import { formatPathData } from '@soleboard/core/scaffold/views/shapes';
import type { Shape } from '@soleboard/core/scaffold/views/view';
import { memo, useMemo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

interface ShapePathsProps {
  shapes: readonly Shape[];
  palette: Palette;
  /** Pixels for each unit of `shapes`. */
  scale: number;
  decimalCount?: number;
}

/** Paints each shape as one path. A change of `scale` alters a transform and line widths, and reuses the path data. */
export const ShapePaths = memo(function ShapePaths({
  shapes,
  palette,
  scale,
  decimalCount = 0,
}: ShapePathsProps): ReactElement {
  const pathData = useMemo(() => shapes.map((shape) => formatPathData(shape, 1, decimalCount)), [shapes, decimalCount]);
  return (
    <G transform={`scale(${scale})`} strokeLinecap="round" strokeLinejoin="round">
      {shapes.map(({ style }, index) => {
        const paint = palette.shapes[style];
        return (
          <Path
            key={`${index}-${style}`}
            d={pathData[index]}
            fill={paint.fill ?? 'none'}
            fillOpacity={paint.fillOpacity}
            stroke={paint.stroke}
            strokeWidth={getLineWidth(paint, scale) / scale}
            strokeDasharray={paint.dash?.map((length) => length / scale)}
          />
        );
      })}
    </G>
  );
});
