import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { toast, Toaster } from 'sonner-native';

import { corner, floatShadow, measure, palette, space } from '@/constants';

import { type Action, IconDisc, PillButton, Text, TONE_ICONS } from '../common';
import type { ToastTone } from './showToast';
import { useToastFloor } from './toastFloor';

export function presentToast(message: string, tone: ToastTone, action?: Action): void {
  AccessibilityInfo.announceForAccessibility(message);
  toast.custom(
    <View role="alert" style={styles.toast}>
      <IconDisc name={TONE_ICONS[tone]} tone={tone} size={36} />
      <Text variant="control" maxFontSizeMultiplier={1.5}>
        {message}
      </Text>
      {action && (
        <View>
          <PillButton
            {...action}
            maxFontSizeMultiplier={1.2}
            onPress={() => {
              toast.dismiss(message);
              action.onPress();
            }}
          />
        </View>
      )}
    </View>,
    // The same words twice make one toast.
    { id: message, duration: tone === 'bad' || action ? 6000 : 4000 },
  );
}

function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
}

/** Low on a page, clear of its heading. At the top where a sheet, a form or a keyboard is below. */
export function ToastStack({ inModal }: { inModal: boolean }): ReactElement {
  const { floor } = useToastFloor();
  const atTop = useKeyboardShown() || inModal || floor === undefined;
  return (
    <View style={styles.layer}>
      <Toaster
        position={atTop ? 'top-center' : 'bottom-center'}
        offset={atTop ? undefined : floor + space.lg}
        theme="light"
        visibleToasts={2}
      />
    </View>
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
