import type { ReactElement } from 'react';
import { useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import { PEN, type SignaturePadProps, toStrokes } from '../services/pen';

// The library's page has a frame and buttons of its own.
const BARE_PAGE = `
  .m-signature-pad, .m-signature-pad--body { border: 0; bottom: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }`;

export function SignaturePad({ onChange, onDrawing }: SignaturePadProps): ReactElement {
  const canvas = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      {...PEN}
      ref={canvas}
      nestedScrollEnabled
      webStyle={BARE_PAGE}
      webviewProps={{
        onTouchStart: () => onDrawing(true),
        onTouchEnd: () => onDrawing(false),
        onTouchCancel: () => onDrawing(false),
      }}
      onEnd={() => {
        onDrawing(false);
        canvas.current?.getData();
      }}
      onGetData={(json) => onChange(toStrokes(JSON.parse(json) as Parameters<typeof toStrokes>[0]))}
    />
  );
}
