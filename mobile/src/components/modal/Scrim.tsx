import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';

import { palette } from '@/constants';

import { useReturnFocus } from '../common/keyboard';
import { GestureRoot } from './GestureRoot';

interface ScrimProps {
  label: string;
  /** Android's back button and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

export function Scrim({ label, onClose, children }: ScrimProps): ReactElement {
  useReturnFocus();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureRoot>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          {children}
        </KeyboardAvoidingView>
      </GestureRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim, flex: 1 },
});
