import { fonts } from '@/theme';
import { layoutAnnotations } from '@soleboard/core/scaffold/views/annotations';
import { getLabelAttributes } from '@soleboard/core/scaffold/views/labels';
import { canvasPalette } from '@soleboard/core/scaffold/views/palettes';
import type { View } from '@soleboard/core/scaffold/views/view';
import { SCREEN_FONT_SIZE, type Viewport } from '@soleboard/core/scaffold/views/viewport';
import { memo, type ReactElement } from 'react';
import Svg, { G, Text } from 'react-native-svg';
import { ShapePaths } from './ShapePaths';

interface ScaffoldViewProps {
  view: View;
  viewport: Viewport;
  width: number;
  height: number;
}

const AnnotationLayer = memo(function AnnotationLayer({ view, scale }: { view: View; scale: number }): ReactElement {
  const { shapes, labels } = layoutAnnotations(view, scale, SCREEN_FONT_SIZE);
  return (
    <G>
      <ShapePaths shapes={shapes} palette={canvasPalette} scale={1} decimalCount={1} />
      {labels.map((label, index) => (
        <Text
          key={index}
          {...getLabelAttributes(label, SCREEN_FONT_SIZE)}
          fontFamily={fonts.regular}
          fontSize={SCREEN_FONT_SIZE}
          fill={canvasPalette.labels[label.style]}
        >
          {label.text}
        </Text>
      ))}
    </G>
  );
});

/** Paints a view over the dark canvas. Panning changes one transform; text keeps its size at every zoom. */
export function ScaffoldView({ view, viewport, width, height }: ScaffoldViewProps): ReactElement {
  return (
    <Svg width={width} height={height} pointerEvents="none" role="img" aria-label={view.title}>
      <G transform={`translate(${viewport.x} ${viewport.y})`}>
        <ShapePaths shapes={view.shapes} palette={canvasPalette} scale={viewport.scale} />
        <AnnotationLayer view={view} scale={viewport.scale} />
      </G>
    </Svg>
  );
}
