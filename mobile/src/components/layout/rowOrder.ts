import type { ViewProps } from 'react-native';

/** A phone reads rows in the order in which they are drawn. */
export const ORDERED_ROW: ViewProps = {};
