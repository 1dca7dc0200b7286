import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, measure, palette, space } from '@/constants';

import { IconButton, Text } from '../common';

export interface SheetSurfaceProps {
  title: string;
  onClose: () => void;
  /** Keeps the full height and leaves scrolling to the content: for a search and its list. */
  tall?: boolean;
  children: ReactNode;
}

const FULL_HEIGHT = ['100%'];
const SLIDE = { duration: 200 };

function Ground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.ground]} />;
}

function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

export function SheetSurface({ title, onClose, tall, children }: SheetSurfaceProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const content = (
    <View
      style={[styles.content, tall && styles.fill, { paddingBottom: insets.bottom + space.gutter }]}
    >
      <View style={styles.head}>
        <Text variant="pageTitle" heading={2}>
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {children}
    </View>
  );
  return (
    <GestureHandlerRootView style={styles.fill}>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.outside} />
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
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  outside: { ...StyleSheet.absoluteFillObject, cursor: 'auto' },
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
  content: { gap: space.block, paddingHorizontal: space.gutter },
  head: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginRight: -space.md,
  },
});
