import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { palette } from '@/constants';

interface QrPictureProps {
  value: string;
  size: number;
  label: string;
}

/** Not in the folder's index, which would put the encoder in the start-up bundle. */
export function QrPicture({ value, size, label }: QrPictureProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label}>
      <QRCode value={value} size={size} quietZone={size / 10} color={palette.ink} />
    </View>
  );
}
