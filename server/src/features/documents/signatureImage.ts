import { drawSignature, SIGNATURE_LINE_WIDTH } from '@vetpractice/contract/documents';
import { html } from '@vetpractice/contract/html';

import type { CallerContext } from '../../platform/context';
import { notFound } from '../../platform/refusal';
import { findDocument } from './findDocument';

export async function signatureImage(context: CallerContext, id: string): Promise<string> {
  const { signature } = await findDocument(context, id);
  if (!signature) throw notFound('Signature');
  const { width, height, path } = drawSignature(signature);
  // prettier-ignore
  return html`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 ${width} ${height}"><path d="${path}" fill="none" stroke="black"
    stroke-width="${SIGNATURE_LINE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/></svg>`.markup;
}
