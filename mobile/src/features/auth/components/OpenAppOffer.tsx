import type { ReactNode } from 'react';

/** Only a browser has an app to offer. */
export function OpenAppOffer(_props: { path: string }): ReactNode {
  return null;
}
