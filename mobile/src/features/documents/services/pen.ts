import { type SignaturePoint, type Strokes, toTenths } from '@vetpractice/contract/documents';

import { palette } from '@/constants';

export interface SignaturePadProps {
  onChange: (strokes: Strokes) => void;
  /** True while a finger is on the pad, when the page must not scroll. */
  onDrawing: (drawing: boolean) => void;
}

/** Points lie close, so that even a short name has enough of them. */
export const PEN = { penColor: palette.ink, minWidth: 1, maxWidth: 2.5, minDistance: 2 };

/** Both pads keep their strokes as signature_pad's point groups. */
export function toStrokes(groups: { points: SignaturePoint[] }[]): Strokes {
  return groups.map(({ points }) => points.map(({ x, y }) => ({ x: toTenths(x), y: toTenths(y) })));
}
