import { type ReactElement, useEffect } from 'react';
import { useWindowDimensions } from 'react-native';

import { measure } from '@/constants';

import { WaitView } from '../common';
import { CentredSurface } from './CentredSurface';
import { OverlayHost } from './OverlayHost';
import { Scrim } from './Scrim';
import type { SheetProps } from './SheetContent';
import { loadAnimatedParts, useAnimatedParts } from './useAnimatedParts';

function OpenSheet(props: SheetProps): ReactElement {
  const { SheetSurface } = useAnimatedParts();
  const wide = useWindowDimensions().width >= measure.wideFrom;
  const Surface = wide ? CentredSurface : SheetSurface;
  useEffect(() => loadAnimatedParts(), []);
  return (
    <Scrim label={props.title} onClose={props.onClose}>
      {Surface ? <Surface {...props} /> : <WaitView />}
      <OverlayHost inModal />
    </Scrim>
  );
}

/** Its children are mounted only while it is open, so a form in it starts afresh each time. */
export function Sheet({
  open = true,
  ...props
}: SheetProps & { open?: boolean }): ReactElement | null {
  return open ? <OpenSheet {...props} /> : null;
}
