// A browser's gestures need no root, which keeps the library out of the start-up bundle.
export { Fragment as GestureRoot } from 'react';
