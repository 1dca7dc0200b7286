import { palette } from '../../../constants/palette';
import { line, oval, patch, type Shape } from './shapes';

/** A paw whose pad is a heart with a medical cross. The app's icons are rendered from it. */
export const MARK: Shape[] = [
  oval(16, 41, 8.5, 11, palette.periwinkle, -24),
  oval(36, 21, 9.5, 13, palette.periwinkle, -9),
  oval(60, 21, 9.5, 13, palette.periwinkle, 9),
  oval(80, 41, 8.5, 11, palette.periwinkle, 24),
  patch(
    'M48 47C44 40 35 39 29 44C21 51 23 63 30 72C34 78 40 83 45 86.5Q48 88.5 51 86.5C56 83 62 78 66 72C73 63 75 51 67 44C61 39 52 40 48 47Z',
    palette.deepBlue,
  ),
  line('M48 56V72M40 64H56', palette.cream, 6),
];
