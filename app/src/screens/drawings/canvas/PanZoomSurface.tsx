import { getDevice } from '@/device/current';
import type { Point2 } from '@soleboard/core/scaffold/model';
import { useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { followTouches, measureDistance, zoomAtPoint, type PanZoom } from './panZoom';

const TAP_TOLERANCE_PIXELS = 8;

interface Gesture {
  /** The surface's top left corner, in page coordinates. */
  origin: Point2;
  touches: Point2[];
  isTap: boolean;
}

interface PanZoomSurfaceProps {
  label: string;
  onPanZoom(update: (current: PanZoom) => PanZoom): void;
  onTap(point: Point2): void;
}

function readTouches({ nativeEvent }: GestureResponderEvent, origin: Point2): Point2[] {
  return nativeEvent.touches.map(({ pageX, pageY }) => ({ x: pageX - origin.x, y: pageY - origin.y }));
}

/** Covers its parent and turns drags, pinches, the wheel and taps into callbacks. */
export function PanZoomSurface({ label, onPanZoom, onTap }: PanZoomSurfaceProps): ReactElement {
  const { WheelInput } = getDevice();
  const gestureRef = useRef<Gesture | null>(null);

  const startGesture = (event: GestureResponderEvent): void => {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    const origin = { x: pageX - locationX, y: pageY - locationY };
    gestureRef.current = { origin, touches: readTouches(event, origin), isTap: true };
    Keyboard.dismiss();
  };

  const moveGesture = (event: GestureResponderEvent): void => {
    if (!gestureRef.current) return;
    const { origin, touches: previous, isTap } = gestureRef.current;
    const touches = readTouches(event, origin);
    if (isTap && touches.length === 1 && measureDistance(previous[0], touches[0]) < TAP_TOLERANCE_PIXELS) return;
    gestureRef.current = { origin, touches, isTap: false };
    onPanZoom((current) => followTouches(current, previous, touches));
  };

  const endGesture = (): void => {
    if (gestureRef.current?.isTap) onTap(gestureRef.current.touches[0]);
    gestureRef.current = null;
  };

  return (
    <View
      role="img"
      aria-label={label}
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startGesture}
      onResponderMove={moveGesture}
      onResponderRelease={endGesture}
    >
      {WheelInput && (
        <WheelInput onZoom={(factor, point) => onPanZoom((current) => zoomAtPoint(current, factor, point))} />
      )}
    </View>
  );
}
