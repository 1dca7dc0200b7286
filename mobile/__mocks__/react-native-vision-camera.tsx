import { useState } from 'react';
import { View } from 'react-native';

/** What the user answers when asked for the camera. */
export const cameraAccess = { allowed: true };

export function useCameraPermission() {
  const [hasPermission, setHasPermission] = useState(false);
  const [requestPermission] = useState(() => async () => {
    setHasPermission(cameraAccess.allowed);
    return cameraAccess.allowed;
  });
  return { hasPermission, requestPermission };
}

export const useCameraDevice = () => ({ id: 'back', hasTorch: true });

export const useCodeScanner = (scanner) => scanner;

/** `fireEvent(screen.getByTestId('camera'), 'seeQr', text)` holds a QR in front of it. */
export function Camera({ isActive, codeScanner, torch }) {
  const onSeeQr = (value: string) => {
    if (isActive && codeScanner.codeTypes.includes('qr'))
      codeScanner.onCodeScanned([{ type: 'qr', value }]);
  };
  return <View testID="camera" onSeeQr={onSeeQr} torch={torch} />;
}
