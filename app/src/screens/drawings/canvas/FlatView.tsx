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
import { useMemo, useState, type ReactElement } from 'react';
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
export function FlatView({ model, mode, faceIndex, size, onSelectFace }: FlatViewProps): ReactElement {
  const { width, height } = size;
  const { isWide } = useLayout();
  const [panZoom, setPanZoom] = useState(FITTED);
  const view = useMemo(() => {
    if (mode === 'plan') return drawPlan(model, { selectedFaceIndex: faceIndex });
    return mode === 'elevation' ? drawElevation(model, faceIndex) : drawSection(model, faceIndex);
  }, [model, mode, faceIndex]);
  const fitted = useMemo(() => {
    const inset = Math.min(drawingSizes.canvasControls, height / 4);
    return fitView(view, { left: space.md, top: inset, right: width - space.md, bottom: height - inset });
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
      <ControlRow edge="bottom">
        {mode !== 'plan' && (
          <CanvasPager noun="elevation" labels={faceNames} index={faceIndex} onChange={onSelectFace} />
        )}
        <View style={styles.zoomButtons}>
          {panZoom !== FITTED && (
            <CanvasButton icon="fit-to-screen-outline" label="Fit to screen" onPress={() => setPanZoom(FITTED)} />
          )}
          {isWide && <CanvasButton icon="minus" label="Zoom out" onPress={() => zoomBy(1 / ZOOM_BUTTON_FACTOR)} />}
          {isWide && <CanvasButton icon="plus" label="Zoom in" onPress={() => zoomBy(ZOOM_BUTTON_FACTOR)} />}
        </View>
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
  zoomButtons: { flexDirection: 'row', gap: space.sm, marginLeft: 'auto' },
});
