import { lazy, type ReactElement, Suspense } from 'react';

import { WaitView } from '@/components/common';

import type { CodePosterProps } from './CodePoster';

const CodePoster = lazy(async () => ({ default: (await import('./CodePoster')).CodePoster }));

/** Two routes show the poster, which would otherwise put the QR encoder in the start-up bundle. */
export function LazyCodePoster(props: CodePosterProps): ReactElement {
  return (
    <Suspense fallback={<WaitView />}>
      <CodePoster {...props} />
    </Suspense>
  );
}
