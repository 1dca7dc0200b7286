// Usage: npx tsx mobile/scripts/app-icons.mts
// Renders the pictures in mobile/assets from the mark. Run it after changing the mark.
import path from 'node:path';

import sharp from 'sharp';

import { MARK } from '../src/components/common/art/mark';
import { palette } from '../src/constants/palette';

interface Picture {
  size: number;
  /** How much of the width the mark takes. */
  share: number;
  ground?: string;
  /** Android tints these itself: only their shape counts. */
  silhouette?: boolean;
}

const PICTURES: Record<string, Picture> = {
  icon: { size: 1024, share: 0.66, ground: palette.cream },
  'adaptive-icon': { size: 1024, share: 0.48 },
  'splash-icon': { size: 512, share: 0.66 },
  favicon: { size: 48, share: 1 },
  'notification-icon': { size: 96, share: 0.92, silhouette: true },
};

function markSvg({ size, share, silhouette }: Picture): string {
  const paths = MARK.map(({ d, fill, stroke, strokeWidth }) =>
    fill
      ? `<path d="${d}" fill="${silhouette ? 'white' : fill}"/>`
      : `<path d="${d}" stroke="${silhouette ? 'black' : stroke}" stroke-width="${strokeWidth}" stroke-linecap="round"/>`,
  ).join('');
  const drawing = silhouette
    ? `<mask id="m">${paths}</mask><rect width="96" height="96" fill="white" mask="url(#m)"/>`
    : paths;
  const side = 96 / share;
  const corner = (96 - side) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${corner} ${corner} ${side} ${side}">${drawing}</svg>`;
}

for (const [name, picture] of Object.entries(PICTURES)) {
  await sharp(Buffer.from(markSvg(picture)))
    .flatten(picture.ground ? { background: picture.ground } : false)
    .png()
    .toFile(path.resolve(import.meta.dirname, `../assets/${name}.png`));
}
