import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { type Gap, measure, space } from '@/constants';

import { useFontScale } from '../common/fontScale';
import { useIsWide } from './pageWidth';

interface BoxProps extends ViewProps {
  gap?: Gap | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left. */
  fill?: boolean;
}

export function Column({
  gap = 'block',
  align,
  justify,
  fill,
  style,
  ...props
}: BoxProps): ReactElement {
  const flow = { alignItems: align, justifyContent: justify, gap: gap === 'none' ? 0 : space[gap] };
  return <View style={[flow, fill && styles.fill, style]} {...props} />;
}

/** Side by side, wrapping where there is no room. */
export function Inline({
  wrap = true,
  style,
  ...props
}: BoxProps & { wrap?: boolean }): ReactElement {
  return (
    <Column gap="sm" align="center" style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

/** Equal cells of at least `minWidth`, which grows with the text: half-width cards, pairs of fields or buttons. */
export function Cells({
  minWidth = 150,
  children,
}: {
  minWidth?: number;
  children: ReactNode;
}): ReactElement {
  const flexBasis = minWidth * useFontScale();
  return (
    <Inline gap="lg" align="stretch">
      {Children.toArray(children).map((cell) => (
        <View key={isValidElement(cell) ? cell.key : null} style={[styles.cell, { flexBasis }]}>
          {cell}
        </View>
      ))}
    </Inline>
  );
}

/** `side` stands left of the children on a wide staff page, and above them elsewhere. */
export function Split({ side, children }: { side: ReactNode; children: ReactNode }): ReactElement {
  const wide = useIsWide();
  return (
    <Column gap={wide ? 'section' : 'block'} style={wide ? styles.row : styles.grow}>
      <Column style={wide && styles.side}>{side}</Column>
      <Column style={wide ? styles.fill : styles.grow}>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexShrink: 1 },
  side: { width: measure.sideColumn },
});
