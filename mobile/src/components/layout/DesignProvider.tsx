import type { ReactElement, ReactNode } from 'react';

import { gluestackConfig, ThemeProvider } from '../common/gluestack';
import { useControlKeys } from '../common/keyboard';
import { OverlayHost } from '../modal';

export function DesignProvider({ children }: { children: ReactNode }): ReactElement {
  useControlKeys();
  return (
    <ThemeProvider config={gluestackConfig}>
      {children}
      <OverlayHost />
    </ThemeProvider>
  );
}
