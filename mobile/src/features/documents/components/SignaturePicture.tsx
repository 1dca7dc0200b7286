import { SIGNATURE_LINE_WIDTH, type SignatureDrawing } from '@vetpractice/contract/documents';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { palette } from '@/constants';

const HEIGHT = 110;

export function SignaturePicture({ width, height, path }: SignatureDrawing): ReactElement {
  return (
    <Svg height={HEIGHT} width="100%" viewBox={`0 0 ${width} ${height}`}>
      <Path
        d={path}
        fill="none"
        stroke={palette.ink}
        strokeWidth={SIGNATURE_LINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
