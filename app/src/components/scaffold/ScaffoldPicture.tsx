import { createLazyComponent } from '@/navigation/lazyComponent';
import type { DrawingInput } from '@soleboard/core/scaffold/model';
import { startTransition, Suspense, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';
import type { PicturePainterProps } from './PicturePainter';

interface ScaffoldPictureProps {
  drawing: DrawingInput;
  /** Sizes the box. Without it the picture fills its parent. */
  style?: StyleProp<ViewStyle>;
}

const PicturePainter = createLazyComponent<'PicturePainter', PicturePainterProps>(
  () => import('./PicturePainter'),
  'PicturePainter',
);

/** The isometric picture of a drawing on a transparent background, centred in its box. */
export function ScaffoldPicture({ drawing, style = styles.fill }: ScaffoldPictureProps): ReactElement {
  const [size, setSize] = useState<{ width: number; height: number }>();

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A transition lets a list of cards appear and respond before its pictures are built.
    if (width > 0 && height > 0) startTransition(() => setSize({ width, height }));
  }

  return (
    <View style={[styles.box, style]} onLayout={handleLayout} role="img" aria-label="Picture of the scaffold">
      <Suspense>{size && <PicturePainter drawing={drawing} {...size} />}</Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { pointerEvents: 'none' },
  fill: { flex: 1, alignSelf: 'stretch' },
});
