import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// Added to the mock itself, because the router's test library mocks the main module again.
Object.assign(require('react-native-reanimated/mock'), { useReducedMotion: () => true });

// Jest lays nothing out, so FlashList is told a window tall enough for every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 402, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(4000),
    measureFirstChildLayout: box(4000),
    measureItemLayout: box(80),
  };
});

configure({ asyncUtilTimeout: 30_000 });

// Replies and live events come from a real server, whenever they do, and so outside `act`.
const reportError = console.error;
console.error = (...args) => {
  if (!String(args[0]).includes('not wrapped in act')) reportError(...args);
};
