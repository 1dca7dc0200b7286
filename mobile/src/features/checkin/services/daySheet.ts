import { html, trustedHtml } from '@vetpractice/contract/html';
import { toString as drawQr } from 'qrcode';

import { palette } from '@/constants';
import { currentLanguage, i18n } from '@/locales';
import { sharePdf } from '@/services/print';
import { formatFor } from '@/utils/format';

import type { DatedCode } from '../hooks/useDayCode';
import { spacedDigits } from './dayCode';

const STYLE = `
  @page { size: A4; margin: 16mm }
  body { color: ${palette.ink}; font: 18pt 'Noto Sans', sans-serif; text-align: center }
  h1 { font-size: 30pt; overflow-wrap: anywhere }
  svg { height: 125mm; width: 125mm }
  strong { display: block; font-size: 56pt }`;

export async function printDaySheet(practiceName: string, code: DatedCode): Promise<void> {
  const title = i18n.t('checkin.display.validOn', { date: formatFor().date(code.date, 'long') });
  const qr = await drawQr(code.payload, { type: 'svg' });
  const page = html`<!doctype html>
    <html lang="${currentLanguage()}">
      <meta charset="utf-8" />
      <title>${title}</title>
      ${trustedHtml(`<style>${STYLE}</style>`)}
      <h1>${practiceName}</h1>
      <p>${i18n.t('checkin.display.instruction')}</p>
      ${trustedHtml(qr)}
      <strong>${spacedDigits(code)}</strong>
      <p>${title}</p>
    </html>`;
  await sharePdf({ title, page });
}
