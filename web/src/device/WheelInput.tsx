import type { WheelInputProps } from '@/device/types';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

/** Pixels of wheel travel that double the zoom. A trackpad pinch arrives with `ctrlKey` and much smaller deltas. */
const PIXELS_PER_DOUBLING = { wheel: 350, pinch: 70 };

export function WheelInput({ onZoom }: WheelInputProps): ReactElement {
  const elementRef = useRef<HTMLDivElement>(null);
  const reportZoom = useEffectEvent(onZoom);

  // React's `onWheel` is passive, so it could not stop the browser zooming the whole page.
  useEffect(() => {
    const element = elementRef.current;
    const handleWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const factor = 2 ** (-event.deltaY / PIXELS_PER_DOUBLING[event.ctrlKey ? 'pinch' : 'wheel']);
      reportZoom(factor, { x: event.offsetX, y: event.offsetY });
    };
    element?.addEventListener('wheel', handleWheel, { passive: false });
    return () => element?.removeEventListener('wheel', handleWheel);
  }, []);

  return <div ref={elementRef} className="wheel-input" />;
}
