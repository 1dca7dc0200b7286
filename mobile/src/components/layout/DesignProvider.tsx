import type { ReactElement, ReactNode } from 'react';

import { gluestackConfig, ThemeProvider } from '../common/gluestack';
import { useControlKeys } from '../common/keyboard';
import { OverlayHost } from '../modal';
import { GestureRoot } from '../modal/GestureRoot';

export function DesignProvider({ children }: { children: ReactNode }): ReactElement {
  useControlKeys();
  return (
    <ThemeProvider config={gluestackConfig}>
      <GestureRoot>
        {children}
        <OverlayHost />
      </GestureRoot>
    </ThemeProvider>
  );
}
