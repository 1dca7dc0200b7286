import { type InvoiceDetail, isUnpaid, lineTotalCents } from '@vetpractice/contract/billing';
import { html, trustedHtml } from '@vetpractice/contract/html';

import { palette } from '@/constants';
import { i18n } from '@/locales';
import type { Printout } from '@/services/print';
import { formatFor } from '@/utils/format';

import { billFacts, counterpartText, vatFacts } from './billWording';

const STYLE = trustedHtml(`<style>
@page { size: A4; margin: 16mm; }
body { margin: 0; font: 10pt/1.5 'Noto Sans', sans-serif; color: ${palette.ink}; }
h1 { margin: 24pt 0 8pt; font-size: 18pt; }
.party { margin: 0 0 20pt; white-space: pre-line; }
table { width: 100%; margin: 16pt 0; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 4pt 0 4pt 10pt; border-bottom: 1px solid ${palette.lineFirm}; text-align: right; vertical-align: top; white-space: nowrap; }
tr > :first-child { padding-left: 0; text-align: left; white-space: normal; overflow-wrap: anywhere; }
.sums { width: 50%; margin-left: auto; break-inside: avoid; }
</style>`);

export function billPrintout(invoice: InvoiceDetail): Printout {
  const { t } = i18n;
  const { money, decimal, language } = formatFor();
  const { number, issuer, recipient, bankDetails } = invoice;
  const kind = invoice.state === 'cancellation' ? 'cancellation' : 'invoice';
  const title = t(`billing.facts.${kind}`, { number });

  const parties = [issuer, recipient].map(
    ({ name, address }) => html`<p class="party"><b>${name}</b><br />${address}</p>`,
  );
  const lines = invoice.lines.map(
    (line) =>
      html`<tr>
        <td>${line.text}</td>
        <td>${decimal(line.qty)}</td>
        <td>${money(line.unitCents)}</td>
        <td>${decimal(line.vatPct)}</td>
        <td>${money(lineTotalCents(line))}</td>
      </tr>`,
  );
  const sums = vatFacts(invoice).map(
    ({ label, value }) =>
      html`<tr>
        <td>${label}</td>
        <td>${value}</td>
      </tr>`,
  );
  const transfer = [
    t('billing.facts.transfer'),
    bankDetails,
    t('billing.facts.reference', { number }),
  ];

  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        ${parties}
        <h1>${title}</h1>
        <b>${counterpartText(invoice)}</b>
        ${billFacts(invoice).map(({ label, value }) => html`<div>${label}: ${value}</div>`)}
        <table>
          <thead>
            <tr>
              <th>${t('billing.form.text')}</th>
              <th>${t('billing.form.qty')}</th>
              <th>${t('billing.form.price')}</th>
              <th>${t('billing.form.vat')}</th>
              <th>${t('billing.facts.lineTotal')}</th>
            </tr>
          </thead>
          <tbody>
            ${lines}
          </tbody>
        </table>
        <table class="sums">
          ${sums}
          <tr>
            <th>${t('billing.total')}</th>
            <th>${money(invoice.totalCents)}</th>
          </tr>
        </table>
        ${isUnpaid(invoice.state) && bankDetails && html`<p class="party">${transfer.join('\n')}</p>`}
      </body>
    </html>`;
  return { title, page };
}
