import { ScaffoldView } from '@/components/scaffold/ScaffoldView';
import { useLayout } from '@/hooks/useLayout';
import { canvasColors, space } from '@/theme';
import { drawingSizes } from '@/theme/drawings';
import type { Point2, ScaffoldModel } from '@soleboard/core/scaffold/model';
import { drawElevation } from '@soleboard/core/scaffold/views/elevation';
import { drawPlan } from '@soleboard/core/scaffold/views/plan';
import { drawSection } from '@soleboard/core/scaffold/views/section';
import { findTappedFace, fitView } from '@soleboard/core/scaffold/views/viewport';
import { range } from 'lodash-es';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CanvasButton, CanvasPager, ControlRow, VIEW_MODE_LABELS, type ViewMode } from './CanvasControls';
import { applyPanZoom, FITTED, zoomAtPoint } from './panZoom';
import { PanZoomSurface } from './PanZoomSurface';

const ZOOM_BUTTON_FACTOR = 1.5;

export interface CanvasSize {
  width: number;
  height: number;
}

export interface CanvasViewProps {
  model: ScaffoldModel;
  onSelectFace(faceIndex: number): void;
  /** Shown at the bottom right, after the view's own buttons. */
  cornerControl?: ReactNode;
}

interface FlatViewProps extends CanvasViewProps {
  mode: Exclude<ViewMode, '3d'>;
  faceIndex: number;
  size: CanvasSize;
}

function BackgroundGrid({ width, height }: CanvasSize): ReactElement {
  const columns = range(0.5, width, drawingSizes.gridCell).map((x) => `M${x} 0V${height}`);
  const rows = range(0.5, height, drawingSizes.gridCell).map((y) => `M0 ${y}H${width}`);
  return (
    <Svg width={width} height={height} aria-hidden>
      <Path d={[...columns, ...rows].join('')} stroke={canvasColors.grid} />
    </Svg>
  );
}

/** An elevation, plan or section. It stays fitted to the canvas until the user pans or zooms. */
export function FlatView({ model, mode, faceIndex, size, onSelectFace, cornerControl }: FlatViewProps): ReactElement {
  const { width, height } = size;
  const { isWide } = useLayout();
  const [panZoom, setPanZoom] = useState(FITTED);
  const view = useMemo(() => {
    if (mode === 'plan') return drawPlan(model, { selectedFaceIndex: faceIndex });
    return mode === 'elevation' ? drawElevation(model, faceIndex) : drawSection(model, faceIndex);
  }, [model, mode, faceIndex]);
  const fitted = useMemo(() => {
    const top = Math.min(drawingSizes.canvasControls, height / 3);
    return fitView(view, { left: space.xxxl, top, right: width - space.xxxl, bottom: height - space.sm });
  }, [view, width, height]);
  const viewport = applyPanZoom(fitted, panZoom);
  const faceNames = model.layout.faces.map((face) => face.name);

  const selectTappedFace = (point: Point2): void => {
    const tappedIndex = findTappedFace(view, viewport, point);
    if (tappedIndex !== null) onSelectFace(tappedIndex);
  };
  const zoomBy = (factor: number): void => setPanZoom(zoomAtPoint(panZoom, factor, { x: width / 2, y: height / 2 }));

  return (
    <View style={styles.view}>
      <BackgroundGrid {...size} />
      <View style={StyleSheet.absoluteFill}>
        <ScaffoldView view={view} viewport={viewport} {...size} />
      </View>
      <PanZoomSurface label={`${VIEW_MODE_LABELS[mode]} drawing`} onPanZoom={setPanZoom} onTap={selectTappedFace} />
      {mode !== 'plan' && <CanvasPager noun="elevation" labels={faceNames} index={faceIndex} onChange={onSelectFace} />}
      <ControlRow edge="bottom">
        {panZoom !== FITTED && (
          <CanvasButton icon="image-filter-center-focus" label="Fit to screen" onPress={() => setPanZoom(FITTED)} />
        )}
        {isWide && <CanvasButton icon="minus" label="Zoom out" onPress={() => zoomBy(1 / ZOOM_BUTTON_FACTOR)} />}
        {isWide && <CanvasButton icon="plus" label="Zoom in" onPress={() => zoomBy(ZOOM_BUTTON_FACTOR)} />}
        {cornerControl}
      </ControlRow>
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    backgroundColor: canvasColors.background,
    userSelect: 'none',
  },
});
