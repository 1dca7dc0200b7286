import '@expo/metro-runtime';
import { getHome } from '@vetpractice/contract/home';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ComponentType, ReactNode } from 'react';

import { queryClient, readQuery } from '@/services/queries';
import { restoreSession, useSession } from '@/services/session';

// Each page but Home is a file of its own, loaded when it opens. The router's `asyncRoutes` would
// split the layouts too: they would load one after another, and a link's target would be lost.
const upFront = require.context('./app', true, /(_layout|\(tabs\)\/index)\.tsx$/);
const pages = require.context('./app', true, /^(?!.*(_layout|\(tabs\)\/index)).*\.tsx$/, 'lazy');

type RouteModule = { default: ComponentType };

/** Without Suspense, which holds a loaded page back for 300 ms. */
function pageOnDemand(file: string): RouteModule {
  let loaded: RouteModule | undefined;
  function PageOnDemand(): ReactNode {
    const [page, setPage] = useState(loaded);
    useEffect(() => {
      if (page) return;
      Promise.resolve(pages<Promise<RouteModule>>(file)).then(
        (module) => setPage((loaded = module)),
        // Thrown in a render, it reaches the error boundary.
        (error: unknown) =>
          setPage(() => {
            throw error;
          }),
      );
    }, [page]);
    return page && <page.default />;
  }
  return { default: PageOnDemand };
}

const pageModules = new Map(pages.keys().map((file) => [file, pageOnDemand(file)]));

const routes = Object.assign(
  <Module,>(file: string) => (pageModules.get(file) ?? upFront(file)) as Module,
  { keys: () => [...upFront.keys(), ...pages.keys()], resolve: upFront.resolve, id: upFront.id },
);

// Home's request is on its way while the router starts, which takes longer than the reply.
void restoreSession().then(() => {
  const { user, mode } = useSession.getState();
  if (user && mode === 'owner' && location.pathname === '/') {
    void queryClient.prefetchQuery(readQuery(getHome, undefined));
  }
  // A task later, or the request would leave only after React had loaded.
  setTimeout(() => registerRootComponent(() => <ExpoRoot context={routes} />));
});
