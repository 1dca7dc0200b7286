import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import QRCode from 'qrcode';

import { chromiumOptions } from './chromium';

const [WIDTH, HEIGHT] = [640, 480];

/** One frame of Y4M video that shows `text` as a QR, with squares of `pixels`. */
function filmOf(text: string, pixels: number) {
  const { modules } = QRCode.create(text);
  const [left = 0, top = 0] = [WIDTH, HEIGHT].map((side) => (side - modules.size * pixels) >> 1);
  const light = Buffer.alloc(WIDTH * HEIGHT, 235);
  for (let y = 0; y < modules.size * pixels; y++) {
    for (let x = 0; x < modules.size * pixels; x++) {
      const dark = modules.get(Math.floor(y / pixels), Math.floor(x / pixels));
      if (dark) light[(top + y) * WIDTH + left + x] = 16;
    }
  }
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), light, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]);
}

/** Chromium's fake camera. It reads the film anew each time a page opens the camera. */
export function fakeCamera() {
  const file = path.join(mkdtempSync(path.join(tmpdir(), 'camera-')), 'qr.y4m');
  return {
    launchOptions: chromiumOptions(
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-video-capture=${file}`,
    ),
    pointAt: (text: string, pixels = 7) => writeFileSync(file, filmOf(text, pixels)),
  };
}
