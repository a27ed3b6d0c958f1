import type { ScannerService, ScannerViewProps } from '@/device/types';
import { useEffect, useEffectEvent, useRef, type CSSProperties, type ReactElement } from 'react';

const SCAN_INTERVAL_MS = 200;

async function startCamera(video: HTMLVideoElement, signal: AbortSignal): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1280 } },
  });
  const stopStream = (): void => stream.getTracks().forEach((track) => track.stop());
  if (signal.aborted) return stopStream();
  signal.addEventListener('abort', stopStream);
  video.srcObject = stream;
  await video.play();
}

async function scanFrames(video: HTMLVideoElement, signal: AbortSignal, onScan: (text: string) => void): Promise<void> {
  const [{ default: decodeQrCode }] = await Promise.all([import('jsqr'), startCamera(video, signal)]);
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('Scanner canvas has no 2d context');
  while (!signal.aborted) {
    const { videoWidth: width, videoHeight: height } = video;
    if (width > 0) {
      Object.assign(canvas, { width, height });
      context.drawImage(video, 0, 0);
      const code = decodeQrCode(context.getImageData(0, 0, width, height).data, width, height, {
        inversionAttempts: 'dontInvert',
      });
      if (code?.data) onScan(code.data);
    }
    await new Promise((resolve) => setTimeout(resolve, SCAN_INTERVAL_MS));
  }
}

function ScannerView({ onScan, onFailure }: ScannerViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportScan = useEffectEvent(onScan);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (!videoRef.current) return;
    const controller = new AbortController();
    scanFrames(videoRef.current, controller.signal, (text) => reportScan(text)).catch((error: Error) => {
      if (!controller.signal.aborted) reportFailure(error.name === 'NotAllowedError' ? 'denied' : 'unavailable');
    });
    return () => controller.abort();
  }, []);

  return <video ref={videoRef} aria-label="Camera" muted playsInline style={videoStyle} />;
}

export const scanner: ScannerService = {
  ScannerView,
  permissionHelp: 'Press the icon to the left of the web address, allow Camera, then try again.',
};

const videoStyle: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover' };
