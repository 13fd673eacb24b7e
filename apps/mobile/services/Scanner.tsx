import { useIsFocused } from '@react-navigation/native';
import { CameraView, type BarcodeScanningResult } from 'expo-camera';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSecondPass } from '@/hooks/useSecondPass';
import './qrDecoder';

/** A code counts as newly shown once it has been out of view this long. */
const OUT_OF_VIEW_MS = 2000;

interface ScannerProps {
  /** Called once for each code that comes into view, however long it is held there. */
  onScan(text: string): void;
  /** The camera could not start. */
  onError?(): void;
  /** Keeps the picture but reports nothing, as while a scanned code is looked up. */
  paused?: boolean;
  torch?: boolean;
}

/** Fills its parent. Mount it only once the camera permission is granted. */
export function Scanner(props: ScannerProps): ReactElement | null {
  // A camera is slow to start, so the screen around it is drawn first.
  const isDue = useSecondPass();
  // A camera left mounted under another screen can stop scanning.
  return useIsFocused() && isDue ? <RunningCamera {...props} /> : null;
}

function RunningCamera({ onScan, onError, paused, torch }: ScannerProps): ReactElement {
  const lastSeenAt = useRef(new Map<string, number>());
  // In a browser, the camera keeps calling the first callback that it was given.
  const listener = useRef<ScannerProps['onScan']>(undefined);
  useEffect(() => {
    listener.current = paused ? undefined : onScan;
  });

  function seen(result: BarcodeScanningResult): void {
    // Android's `data` is a form for display, which may leave out part of the code.
    const data = result.raw || result.data;
    const now = Date.now();
    const isNew = now - (lastSeenAt.current.get(data) ?? -Infinity) > OUT_OF_VIEW_MS;
    if (isNew && !listener.current) return;
    lastSeenAt.current.set(data, now);
    if (isNew) listener.current?.(data);
  }

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={seen}
      onMountError={onError}
    />
  );
}
