import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';

/** Prints what the app last handed to the browser's print dialog, and reads each sheet's text. */
export async function printedSheets(page: Page) {
  const frame = page.locator('iframe#printout');
  await expect(frame).toBeAttached();
  const paper = await page.context().newPage();
  await paper.setContent((await frame.getAttribute('srcdoc'))!);
  const bytes = await paper.pdf({ preferCSSPageSize: true });
  await paper.close();
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const sheets = await Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) => {
      const sheet = await pdf.getPage(index + 1);
      const { items } = await sheet.getTextContent();
      const text = items.map((item) => item.str + (item.hasEOL ? ' ' : '')).join('');
      return { text, points: sheet.view.slice(2).map(Math.round) };
    }),
  );

  /** The first sheet as a picture. */
  async function picture() {
    const sheet = await pdf.getPage(1);
    const viewport = sheet.getViewport({ scale: 2 });
    const { canvas, context } = pdf.canvasFactory.create(viewport.width, viewport.height);
    await sheet.render({ canvasContext: context, viewport }).promise;
    return canvas.toBuffer('image/png');
  }
  return { bytes, sheets, picture };
}

export async function readQr(png: Buffer) {
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
