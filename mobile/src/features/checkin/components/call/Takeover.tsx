import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

interface TakeoverProps {
  label: string;
  children: ReactNode;
}

/** Covers everything. The back button and the Escape key don't answer a call. */
export function Takeover({ label, children }: TakeoverProps): ReactElement {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => undefined}
    >
      {children}
    </Modal>
  );
}
