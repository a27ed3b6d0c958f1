import type { SignaturePadProps } from '@/device/types';
import { colors } from '@/theme';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import Pad from 'signature_pad';

const PIXEL_RATIO = 2;

export function SignaturePad({ width, height, onChange }: SignaturePadProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportChange = useEffectEvent(onChange);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    canvas.getContext('2d')?.setTransform(PIXEL_RATIO, 0, 0, PIXEL_RATIO, 0, 0);
    const pad = new Pad(canvas, { penColor: colors.ink, minWidth: 1, maxWidth: 2.5 });
    pad.addEventListener('endStroke', () =>
      reportChange({ pngDataUri: pad.toDataURL('image/png'), strokes: pad.toData().map((group) => group.points) }),
    );
    return () => pad.off();
  }, []);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label="Signature pad"
      width={width * PIXEL_RATIO}
      height={height * PIXEL_RATIO}
      style={{ width, height }}
    />
  );
}
