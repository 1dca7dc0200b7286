export const MAX_ZOOM = 8;

/** A picture's magnification, and its centre's distance from the frame's. */
export interface Pose {
  zoom: number;
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Finger {
  pageX: number;
  pageY: number;
}

export const WHOLE: Pose = { zoom: 1, x: 0, y: 0 };

const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

/** Zooms around the frame's centre and shifts, as far as keeps the picture in the frame. */
export function repose(pose: Pose, frame: Size, wanted: number, dx = 0, dy = 0): Pose {
  const zoom = clamp(wanted, 1, MAX_ZOOM);
  const within = (offset: number, shift: number, side: number): number => {
    const slack = (side * (zoom - 1)) / 2;
    return clamp((offset * zoom) / pose.zoom + shift, -slack, slack);
  };
  return { zoom, x: within(pose.x, dx, frame.width), y: within(pose.y, dy, frame.height) };
}

function spread([first, second]: readonly Finger[]): number {
  return first && second ? Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) : 0;
}

/** One finger drags and two also pinch. A finger that lands or lifts moves nothing. */
export function followFingers(
  pose: Pose,
  frame: Size,
  before: readonly Finger[],
  after: readonly Finger[],
): Pose {
  if (before.length !== after.length || after.length === 0) return pose;
  const sum = (fingers: readonly Finger[], axis: keyof Finger): number =>
    fingers.reduce((total, finger) => total + finger[axis], 0);
  const shift = (axis: keyof Finger): number =>
    (sum(after, axis) - sum(before, axis)) / after.length;
  const growth = spread(before) > 0 ? spread(after) / spread(before) : 1;
  return repose(pose, frame, pose.zoom * growth, shift('pageX'), shift('pageY'));
}
