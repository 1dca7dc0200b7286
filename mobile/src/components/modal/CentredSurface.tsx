import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { corner, floatShadow, measure, palette, space } from '@/constants';

import { Outside, SheetContent, type SheetProps } from './SheetContent';

/** A sheet on a wide screen, whose bottom edge is far from what was clicked. */
export function CentredSurface(props: SheetProps): ReactElement {
  const content = <SheetContent {...props} />;
  return (
    <View style={styles.centre}>
      <Outside onClose={props.onClose} />
      <View style={[styles.card, props.tall && styles.tall]}>
        {props.tall ? (
          content
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled">{content}</ScrollView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', flex: 1, justifyContent: 'center', padding: space.air },
  card: {
    backgroundColor: palette.white,
    borderRadius: corner.sheet,
    boxShadow: floatShadow,
    flexShrink: 1,
    overflow: 'hidden',
    padding: space.xs,
    paddingTop: space.block,
    width: measure.column,
  },
  tall: { flexGrow: 1 },
});
