import { type ReactElement, type ReactNode, type Ref, useRef, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { measure, palette, space } from '@/constants';

import { usePageFocus } from '../common/keyboard';
import { useToastsAbove } from '../modal/toastFloor';
import { useColumnStyle } from './pageWidth';

export interface PageBodyProps {
  /** False for a page that holds a `PagedList`, a camera or a viewer, and fills the height. */
  scroll?: boolean;
  /** Holds the page still, as while a finger draws on it. */
  scrollLocked?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

interface PageFrameProps extends PageBodyProps {
  bar: ReactNode;
  narrow?: boolean;
  aboveTabs?: boolean;
  gutter?: number;
}

export function usePullToRefresh(refresh?: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void refresh?.().finally(() => setRefreshing(false));
    },
  };
}

export function PageFrame({
  bar,
  scroll = true,
  scrollLocked,
  scrollRef,
  onRefresh,
  footer,
  narrow,
  aboveTabs,
  gutter = space.gutter,
  children,
}: PageFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const column = [useColumnStyle(narrow), { paddingHorizontal: gutter }];
  const pull = usePullToRefresh(onRefresh);
  const page = useRef<View>(null);
  usePageFocus(page);
  const [footerHeight, setFooterHeight] = useState(0);
  useToastsAbove(insets.bottom + (aboveTabs ? measure.tabBar : 0) + (footer ? footerHeight : 0));
  return (
    <View
      ref={page}
      style={[
        styles.page,
        { paddingTop: insets.top, paddingBottom: aboveTabs ? 0 : insets.bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {bar}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            scrollEnabled={!scrollLocked}
            // Lets a keyboard scroll a page that holds only text.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <RefreshControl {...pull} />}
            contentContainerStyle={[styles.body, styles.scrolled, column]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, styles.fill, column]}>{children}</View>
        )}
        {Boolean(footer) && (
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, column]}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: palette.white, flex: 1 },
  fill: { flex: 1 },
  body: { gap: space.block, paddingTop: space.sm },
  scrolled: { flexGrow: 1, paddingBottom: space.section },
  footer: { gap: space.sm, paddingVertical: space.lg },
});
