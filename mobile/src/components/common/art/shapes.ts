/** One filled or stroked outline on a 96 by 96 canvas. */
export interface Shape {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

export function patch(d: string, fill: string): Shape {
  return { d, fill };
}

export function line(d: string, stroke: string, strokeWidth: number): Shape {
  return { d, stroke, strokeWidth };
}

export function oval(x: number, y: number, rx: number, ry: number, fill: string, tilt = 0): Shape {
  const dx = rx * Math.cos((tilt * Math.PI) / 180);
  const dy = rx * Math.sin((tilt * Math.PI) / 180);
  const arc = `A${rx} ${ry} ${tilt} 0 1`;
  return patch(`M${x - dx} ${y - dy}${arc} ${x + dx} ${y + dy}${arc} ${x - dx} ${y - dy}Z`, fill);
}

export function dot(x: number, y: number, radius: number, fill: string): Shape {
  return oval(x, y, radius, radius, fill);
}
