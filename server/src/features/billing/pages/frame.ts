import type { Language } from '@vetpractice/contract/api';
import type { Invoice } from '@vetpractice/contract/billing';
import { html, trustedHtml, type Html } from '@vetpractice/contract/html';
import type { FastifyReply } from 'fastify';

import { moneyText, WORDING } from '../wording';

const STYLE = trustedHtml(`<style>
body { margin: 0; font: 1rem/1.6 'Noto Sans', system-ui, sans-serif; color: #1a1a1a; }
main, form { display: grid; gap: 16px; }
main { max-width: 400px; margin: auto; padding: 32px 18px; text-align: center; overflow-wrap: anywhere; }
h1, p { margin: 0; }
h1 { font-size: 1.25rem; }
.figure { padding: 20px; border-radius: 18px; background: #eef3ff; color: #404040; }
.figure strong { display: block; font-size: 36px; color: #1a1a1a; }
.action { padding: 15px; border: 0; border-radius: 18px; background: #8ca9ff; color: inherit; font: inherit; font-weight: 700; text-decoration: none; cursor: pointer; }
.action.second { background: #eef3ff; }
.quiet { padding: 12px; color: #3f5fc9; }
[role='alert'] { color: #b23a3a; }
.apple-pay { -webkit-appearance: -apple-pay-button; width: 100%; height: 48px; }
</style>`);

export function billSummary(invoice: Invoice, language: Language): Html {
  return html`<h1>${invoice.issuer.name}</h1>
    <p class="figure">
      ${WORDING[language].bill} ${invoice.number}
      <strong>${moneyText(invoice.totalCents, language)}</strong>
    </p>`;
}

export function sendPage(
  reply: FastifyReply,
  language: Language,
  body: Html,
  head?: Html,
): FastifyReply {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${WORDING[language].bill}</title>
        ${STYLE}${head}
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`;
  return reply
    .header('cache-control', 'no-store')
    .type('text/html; charset=utf-8')
    .send(page.markup);
}
