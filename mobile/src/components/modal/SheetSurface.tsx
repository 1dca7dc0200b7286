import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, measure, palette, space } from '@/constants';

import { Outside, SheetContent, type SheetProps } from './SheetContent';

const FULL_HEIGHT = ['100%'];
const SLIDE = { duration: 200 };

function Ground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.ground]} />;
}

function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

export function SheetSurface(props: SheetProps): ReactElement {
  const { onClose, tall } = props;
  const insets = useSafeAreaInsets();
  const content = (
    <View style={[tall && styles.fill, { paddingBottom: insets.bottom }]}>
      <SheetContent {...props} />
    </View>
  );
  return (
    <View style={styles.fill}>
      <Outside onClose={onClose} />
      <View style={styles.column}>
        <BottomSheet
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          animationConfigs={SLIDE}
          backgroundComponent={Ground}
          handleComponent={Handle}
          enableContentPanningGesture={false}
          enableDynamicSizing={!tall}
          enablePanDownToClose
          snapPoints={tall ? FULL_HEIGHT : undefined}
          topInset={insets.top + measure.topBar}
          onClose={onClose}
        >
          {tall ? (
            content
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              {content}
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    alignSelf: 'center',
    flex: 1,
    maxWidth: measure.column,
    pointerEvents: 'box-none',
    width: '100%',
  },
  ground: {
    backgroundColor: palette.white,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    backgroundColor: palette.lineFirm,
    borderRadius: corner.round,
    height: 5,
    marginVertical: space.md,
    width: 44,
  },
});
