import { type ReactElement, useEffect } from 'react';

import { WaitView } from '../common';
import { OverlayHost } from './OverlayHost';
import { Scrim } from './Scrim';
import type { SheetSurfaceProps } from './SheetSurface';
import { loadAnimatedParts, useAnimatedParts } from './useAnimatedParts';

function OpenSheet(props: SheetSurfaceProps): ReactElement {
  const { SheetSurface } = useAnimatedParts();
  useEffect(() => loadAnimatedParts(), []);
  return (
    <Scrim label={props.title} onClose={props.onClose}>
      {SheetSurface ? <SheetSurface {...props} /> : <WaitView />}
      <OverlayHost />
    </Scrim>
  );
}

/** Its children are mounted only while it is open, so a form in it starts afresh each time. */
export function Sheet({
  open = true,
  ...props
}: SheetSurfaceProps & { open?: boolean }): ReactElement | null {
  return open ? <OpenSheet {...props} /> : null;
}
