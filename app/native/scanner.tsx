import type { ScannerService, ScannerViewProps } from '@/device/types';
import { useEffect, useEffectEvent, useSyncExternalStore, type ReactElement } from 'react';
import { AppState, Linking, Platform, StyleSheet } from 'react-native';
import { Camera, useCameraPermission } from 'react-native-vision-camera';
import { useQrOutput } from './useQrOutput';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function QrCamera({ onScan, onFailure }: ScannerViewProps): ReactElement {
  const isForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
  const output = useQrOutput({ onScan, onFailure });
  return (
    <Camera
      device="back"
      isActive={isForeground}
      outputs={[output]}
      onError={() => onFailure('unavailable')}
      style={StyleSheet.absoluteFill}
    />
  );
}

function ScannerView(props: ScannerViewProps): ReactElement | null {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const ensurePermission = useEffectEvent(async () => {
    const isGranted = hasPermission || (canRequestPermission && (await requestPermission().catch(() => false)));
    if (!isGranted) props.onFailure('denied');
  });
  useEffect(() => void ensurePermission(), []);
  return hasPermission ? <QrCamera {...props} /> : null;
}

export const scanner: ScannerService = {
  ScannerView,
  permissionHelp:
    Platform.OS === 'ios' ? 'Open settings and turn on Camera.' : 'Open settings, tap Permissions and allow Camera.',
  openSettings: () => Linking.openSettings(),
};
