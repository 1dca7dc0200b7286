import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { toast, Toaster } from 'sonner-native';

import { corner, floatShadow, measure, palette, space } from '@/constants';

import { IconDisc, Text, TONE_ICONS } from '../common';
import type { ToastTone } from './showToast';

export function presentToast(message: string, tone: ToastTone): void {
  AccessibilityInfo.announceForAccessibility(message);
  toast.custom(
    <View role="alert" style={styles.toast}>
      <IconDisc name={TONE_ICONS[tone]} tone={tone} size={36} />
      <Text variant="control">{message}</Text>
    </View>,
    // The same words twice make one toast.
    { id: message, duration: tone === 'bad' ? 6000 : 4000 },
  );
}

export function ToastStack(): ReactElement {
  return (
    <GestureHandlerRootView style={styles.layer}>
      <Toaster position="top-center" theme="light" offset={measure.topBar} visibleToasts={2} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFillObject, pointerEvents: 'box-none' },
  toast: {
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: palette.white,
    borderRadius: corner.sheet,
    boxShadow: floatShadow,
    flexDirection: 'row',
    gap: space.md,
    marginHorizontal: space.gutter,
    maxWidth: measure.column,
    padding: space.sm,
    paddingRight: space.gutter,
  },
});
