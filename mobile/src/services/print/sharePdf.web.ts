import { onAccessEnd } from '../session';
import type { Printout } from './printout';

const FRAME_ID = 'printout';

function removeFrame(): void {
  document.getElementById(FRAME_ID)?.remove();
}

onAccessEnd(removeFrame);

/** expo-print would print the app's own page, so the document goes into a frame of its own. */
export async function sharePdf({ title, page }: Printout): Promise<void> {
  // Safari's dialog does not block, so a frame stays until the next one.
  removeFrame();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: FRAME_ID, title, srcdoc: page.markup, inert: true });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((loaded) => {
    frame.addEventListener('load', loaded);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
