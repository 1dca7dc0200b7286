import { z } from 'zod';

import { because } from '../api';

export const MIN_SIGNATURE_POINTS = 20;
export const MAX_SIGNATURE_POINTS = 20_000;
export const SIGNATURE_LINE_WIDTH = 2.5;

export interface SignaturePoint {
  x: number;
  y: number;
}
export type Strokes = SignaturePoint[][];

const coordinate = z.number().min(-100_000).max(100_000);

function countPoints(strokes: Strokes): number {
  return strokes.reduce((sum, stroke) => sum + stroke.length, 0);
}

/** Counts what was sent before any point is checked, which would take long for a flood of them. */
function withinLimit(sent: Strokes, context: z.RefinementCtx): Strokes {
  if (Array.isArray(sent) && Math.max(sent.length, sent.flat().length) > MAX_SIGNATURE_POINTS) {
    const { error, params } = because(
      'signature_too_long',
      'A signature has at most 20,000 points',
    );
    context.addIssue({ code: 'custom', message: error, params });
  }
  return sent;
}

export const signatureSchema = z.preprocess(
  withinLimit,
  z
    .array(z.array(z.object({ x: coordinate, y: coordinate })))
    .refine(
      (strokes) => countPoints(strokes) >= MIN_SIGNATURE_POINTS,
      because('signature_too_short', `A signature needs at least ${MIN_SIGNATURE_POINTS} points`),
    ),
);

/** A signature as one SVG path in a box of its own size. */
export const signatureDrawingSchema = z.object({
  width: z.number(),
  height: z.number(),
  path: z.string(),
});
export type SignatureDrawing = z.infer<typeof signatureDrawingSchema>;

const MARGIN = 8;

export function toTenths(value: number): number {
  return Math.round(value * 10) / 10;
}

export function drawSignature(strokes: Strokes): SignatureDrawing {
  const points = strokes.flat();
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const left = Math.min(...xs) - MARGIN;
  const top = Math.min(...ys) - MARGIN;
  const path = strokes
    .filter((stroke) => stroke.length > 0)
    .map((stroke) => stroke.map(({ x, y }) => `${toTenths(x - left)} ${toTenths(y - top)}`))
    // The closing "h0" makes a lone point show as a dot.
    .map((stroke) => `M${stroke.join('L')}h0`)
    .join('');
  return {
    width: Math.ceil(Math.max(...xs) - left + MARGIN),
    height: Math.ceil(Math.max(...ys) - top + MARGIN),
    path,
  };
}
