import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  useCodeScanner,
} from 'react-native-vision-camera';

import { useInForeground } from '../../hooks/useInForeground';
import { type ScanCameraProps, Viewfinder } from './Viewfinder';

export function ScanCamera({ onCode, fallback, frame }: ScanCameraProps): ReactNode {
  const { hasPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice('back');
  const inForeground = useInForeground();
  const [asked, setAsked] = useState(false);
  const [failed, setFailed] = useState(false);
  const [lit, setLit] = useState(false);
  const scanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned: (codes) => codes.forEach(({ value }) => value && onCode(value)),
  });

  useEffect(() => {
    if (!hasPermission) void requestPermission().finally(() => setAsked(true));
  }, [hasPermission, requestPermission]);

  if (!hasPermission && asked) return fallback('denied');
  if (failed || (hasPermission && !device)) return fallback('absent');
  return frame(
    <Viewfinder torch={device?.hasTorch ? { on: lit, toggle: () => setLit(!lit) } : undefined}>
      {hasPermission && device && (
        <Camera
          device={device}
          isActive={inForeground}
          codeScanner={scanner}
          torch={lit ? 'on' : 'off'}
          onError={() => setFailed(true)}
          // A surface view would ignore the round corners.
          androidPreviewViewType="texture-view"
          style={StyleSheet.absoluteFill}
        />
      )}
    </Viewfinder>,
  );
}
