import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

/** Puts pdf.js beside the web app, in the build that older browsers can run too. */
export function copyPdfReader(dist) {
  const { resolve } = createRequire(import.meta.url);
  for (const name of ['pdf.min.mjs', 'pdf.worker.min.mjs']) {
    cpSync(resolve(`pdfjs-dist/legacy/build/${name}`), path.join(dist, 'pdfjs', name));
  }
}
