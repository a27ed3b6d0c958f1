import type { ScannerViewProps } from '@/device/types';
import { isScannedCode, useObjectOutput, type CameraOutput, type ScannedObjectType } from 'react-native-vision-camera';

/** A constant, because a new array makes the library rebuild the camera session. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** iOS reads QR codes with AVFoundation. */
export function useQrOutput({ onScan }: ScannerViewProps): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: (objects) => objects.filter(isScannedCode).forEach(({ value }) => value && onScan(value)),
  });
}
