import { canvasColors } from '@/theme';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ControlRow, ViewModeTabs, type ViewMode } from './CanvasControls';
import { FlatView, type CanvasSize, type CanvasViewProps } from './FlatView';
import { OrbitView } from './OrbitView';

interface DrawingCanvasProps extends CanvasViewProps {
  faceIndex: number;
  /** Controls either side of the view tabs. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function DrawingCanvas({ faceIndex, leading, trailing, ...viewProps }: DrawingCanvasProps): ReactElement {
  const [mode, setMode] = useState<ViewMode>('elevation');
  const [size, setSize] = useState<CanvasSize | null>(null);
  // The 3D page is loaded on first use and then kept, so that it keeps its camera.
  const [isOrbitMounted, setIsOrbitMounted] = useState(false);
  if (mode === '3d' && !isOrbitMounted) setIsOrbitMounted(true);
  const shownFaceIndex = Math.min(faceIndex, viewProps.model.layout.faces.length - 1);

  return (
    <View
      style={styles.canvas}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {isOrbitMounted && <OrbitView {...viewProps} isVisible={mode === '3d'} />}
      {mode !== '3d' && size !== null && size.height > 0 && (
        <FlatView
          key={mode === 'plan' ? mode : `${mode}/${shownFaceIndex}`}
          {...viewProps}
          mode={mode}
          faceIndex={shownFaceIndex}
          size={size}
        />
      )}
      <ControlRow edge="top">
        {leading}
        <ViewModeTabs value={mode} onChange={setMode} />
        {trailing}
      </ControlRow>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: canvasColors.background },
});
