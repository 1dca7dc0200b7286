import type { ReactElement, ReactNode } from 'react';

import { gluestackConfig, ThemeProvider } from '../common/gluestack';
import { OverlayHost } from '../modal';

export function DesignProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemeProvider config={gluestackConfig}>
      {children}
      <OverlayHost />
    </ThemeProvider>
  );
}
