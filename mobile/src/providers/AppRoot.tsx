import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';

import { DesignProvider } from '@/components/layout';
import { palette } from '@/constants';
import { watchConnectivity } from '@/services/api';
import { queryClient } from '@/services/queries';
import { restoreSession, useSession } from '@/services/session';
import { finishSignOuts } from '@/services/signOut';

import { SessionSync } from './SessionSync';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.white, primary: palette.deepBlue },
};

/** Shows the app once the stored sign-in has been read, so a link's target is never lost. */
export function AppRoot({ children }: PropsWithChildren): ReactNode {
  const known = useSession((session) => session.known);

  useEffect(() => {
    void restoreSession().then(hideSplashScreen);
    return watchConnectivity();
  }, []);
  useEffect(() => finishSignOuts(), []);

  if (!known) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={NAVIGATION_THEME}>
        <DesignProvider>
          <StatusBar style="dark" />
          <SessionSync />
          {children}
        </DesignProvider>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
