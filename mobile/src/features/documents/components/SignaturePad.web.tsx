import { type ReactElement, useEffect, useRef } from 'react';
import Pad from 'signature_pad';

import { useStableCallback } from '@/hooks';

import { PEN, type SignaturePadProps, toStrokes } from '../services/pen';

const FILL = { height: '100%', position: 'absolute', width: '100%' } as const;

/** The library turns off touch scrolling on its canvas, so the page needs no lock here. */
export function SignaturePad({ onChange }: SignaturePadProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const report = useStableCallback(onChange);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const pad = new Pad(canvas, { ...PEN, throttle: 0 });
    pad.addEventListener('endStroke', () => report(toStrokes(pad.toData())));
    // Sizing a canvas wipes it.
    const sizer = new ResizeObserver(() => {
      canvas.width = canvas.offsetWidth * devicePixelRatio;
      canvas.height = canvas.offsetHeight * devicePixelRatio;
      canvas.getContext('2d')?.scale(devicePixelRatio, devicePixelRatio);
      pad.fromData(pad.toData());
    });
    sizer.observe(canvas);
    return () => {
      sizer.disconnect();
      pad.off();
    };
  }, [report]);

  return <canvas ref={canvasRef} style={FILL} />;
}
