import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ComponentType, ReactNode } from 'react';

// Each page is a file of its own, loaded when it opens. The router's `asyncRoutes` would split the
// layouts too: they would load one after another, and a link's target would be lost meanwhile.
const layouts = require.context('./app', true, /_layout\.tsx$/);
const pages = require.context('./app', true, /^(?!.*_layout).*\.tsx$/, 'lazy');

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
  <Module,>(file: string) => (pageModules.get(file) ?? layouts(file)) as Module,
  { keys: () => [...layouts.keys(), ...pages.keys()], resolve: layouts.resolve, id: layouts.id },
);

registerRootComponent(() => <ExpoRoot context={routes} />);
