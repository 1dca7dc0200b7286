import { followFingers, WHOLE } from './zoom';

const FRAME = { width: 400, height: 400 };
const at = (...xs: number[]) => xs.map((pageX) => ({ pageX, pageY: 0 }));

test('a pinch zooms, and a drag stops at the edge of the picture', () => {
  const zoomed = followFingers(WHOLE, FRAME, at(150, 250), at(100, 300));
  expect(zoomed).toEqual({ zoom: 2, x: 0, y: 0 });
  expect(followFingers(zoomed, FRAME, at(100, 300), at(300))).toBe(zoomed);
  expect(followFingers(zoomed, FRAME, at(0), at(900)).x).toBe(200);
});
