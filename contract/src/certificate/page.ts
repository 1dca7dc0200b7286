import type { Language } from '../api';
import { html, trustedHtml, type Html } from '../html';
import type { CalendarDate } from '../time';
import { CERTIFICATE_WORDING, shownTravelDate, standingOf, vaccineName } from '../vaccinations';
import type { Certificate, CertificateEntry, Standing, Vaccination } from '../vaccinations';
import { identityFacts, type Reader } from './identity';
import { PAGE_STYLES } from './styles';

// Drawn, because a printer may have neither colour nor a font with these signs.
const SIGNS: Record<Standing, string> = {
  valid: 'M6 10.5l2.7 2.7L14 7.5',
  due_soon: 'M10 5.5V10l3 2',
  expired: 'M7 7l6 6M13 7l-6 6',
  none: 'M6.5 10h7',
  deceased: 'M6.5 10h7',
};

function sign(standing: Standing): Html {
  return html`<svg class="sign" viewBox="0 0 20 20" aria-hidden="true">
    <circle cx="10" cy="10" r="8.5" />
    <path d="${SIGNS[standing]}" />
  </svg>`;
}

function page(language: Language, title: string, body: Html): Html {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title}</title>
        <style>
          ${trustedHtml(PAGE_STYLES)}
        </style>
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`;
}

function doseRow(dose: Vaccination | CertificateEntry, { language, date }: Reader): Html {
  const words = CERTIFICATE_WORDING[language];
  const travel = 'status' in dose && shownTravelDate(dose);
  const cell = (field: keyof typeof words.dose, value: string): Html =>
    html`<td class="${field}" data-label="${words.dose[field]}">${value}</td>`;
  return html`<tbody>
    <tr>
      <th scope="row">
        ${vaccineName(dose.vaccine, language)}
        ${dose.product && html`<small>${dose.product}</small>`}
      </th>
      ${cell('batch', dose.batch)} ${cell('vetName', dose.vetName)}
      ${cell('givenAt', date(dose.givenAt))} ${cell('validUntil', date(dose.validUntil))}
      ${
        'status' in dose &&
        html`<td class="status">
          <span class="pill ${dose.status}">${sign(dose.status)}${words.status[dose.status]}</span>
        </td>`
      }
    </tr>
    ${
      travel &&
      html`<tr class="travel">
        <td colspan="6">${words.travelFrom.replace('{{date}}', date(travel))}</td>
      </tr>`
    }
  </tbody>`;
}

/** The head repeats on every sheet, so it names the animal: a loose page still belongs to it. */
function doseTable(certificate: Certificate, part: 'current' | 'history', reader: Reader): Html {
  const words = CERTIFICATE_WORDING[reader.language];
  const { pet, entries, history } = certificate;
  const doses: Vaccination[] = part === 'current' ? entries : history;
  if (doses.length === 0) return html``;
  const fields = ['vaccine', 'batch', 'vetName', 'givenAt', 'validUntil', 'status'] as const;
  const columns = part === 'current' ? fields : fields.slice(0, -1);
  return html`<table class="${part}">
    <thead>
      <tr>
        <td colspan="${columns.length}">
          <div class="caption">
            <h2>${words[part]}</h2>
            <span>${[pet.name, pet.microchip].filter(Boolean).join(' · ')}</span>
          </div>
        </td>
      </tr>
      <tr class="columns">
        ${columns.map((field) => html`<th scope="col" class="${field}">${words.dose[field]}</th>`)}
      </tr>
    </thead>
    ${doses.map((dose) => doseRow(dose, reader))}
  </table>`;
}

export interface Paper {
  qr: Html;
  /** The day on which the device last read the records, which offline may be long ago. */
  recordsOf: CalendarDate;
}

/** With `paper` it is the PDF; without, the public page that its code leads to. */
export function certificatePage(certificate: Certificate, reader: Reader, paper?: Paper): Html {
  const words = CERTIFICATE_WORDING[reader.language];
  const { pet, practice, asOf, verifyUrl } = certificate;
  const standing = standingOf(certificate);
  const body = html`<header>
      <div>
        <h1>${words.title}</h1>
        <p class="pet">${pet.name}</p>
      </div>
      <address>
        <small>${words.issuedBy}</small>
        <strong>${practice.name}</strong>
        ${[practice.address, practice.phone].map((line) => line && html`<span>${line}</span>`)}
      </address>
    </header>
    <div class="standing ${standing}">
      ${sign(standing)}
      <strong>${words.standing[standing]}</strong>
      <span>${words.asOf.replace('{{date}}', reader.date(asOf))}</span>
    </div>
    ${!paper && html`<p class="note">${words.verify.live}</p>`}
    <div class="boxes">
      <section class="animal">
        <h2>${words.animal}</h2>
        <dl>
          ${identityFacts(pet, reader).map(
            ({ label, value }) =>
              html`<div>
                <dt>${label}</dt>
                <dd>${value}</dd>
              </div>`,
          )}
        </dl>
      </section>
      ${
        paper &&
        html`<section class="verify">
          <h2>${words.verify.title}</h2>
          <div role="img" aria-label="${words.verify.code}">${paper.qr}</div>
          <p>${words.verify.how}</p>
        </section>`
      }
    </div>
    ${doseTable(certificate, 'current', reader)}
    <footer>
      <p>${words.notPassport}</p>
      ${paper && html`<p>${words.recordsOf.replace('{{date}}', reader.date(paper.recordsOf))}</p>`}
      ${paper && html`<p>${words.verify.title}: <a href="${verifyUrl}">${verifyUrl}</a></p>`}
    </footer>
    ${doseTable(certificate, 'history', reader)}`;
  return page(reader.language, `${words.title} ${pet.name}`, body);
}

export function unknownCertificatePage(language: Language): Html {
  const { unknownTitle, unknown } = CERTIFICATE_WORDING[language].verify;
  const body = html`<header><h1 class="pet">${unknownTitle}</h1></header>
    <p class="note">${unknown}</p>`;
  return page(language, unknownTitle, body);
}
