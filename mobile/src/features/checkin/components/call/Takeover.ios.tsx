import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** iOS shows no second modal beside an open sheet or picker, so this lies on the window itself. */
export function Takeover({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View role="dialog" aria-label={label} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
