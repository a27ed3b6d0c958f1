import type { ScannerViewProps } from '@/device/types';
import type { CameraOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput, type TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner';

/** A constant, because a new array makes the library rebuild the camera session. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Android reads QR codes with ML Kit. */
export function useQrOutput({ onScan, onFailure }: ScannerViewProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: (barcodes) => barcodes.forEach(({ rawValue }) => rawValue && onScan(rawValue)),
    onError: () => onFailure('unavailable'),
  });
}
