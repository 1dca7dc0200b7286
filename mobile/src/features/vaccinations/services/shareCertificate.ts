import { certificatePage, type Reader } from '@vetpractice/contract/certificate';
import { trustedHtml } from '@vetpractice/contract/html';
import { CERTIFICATE_WORDING, type Certificate } from '@vetpractice/contract/vaccinations';
import QRCode from 'qrcode';

import { sharePdf } from '@/services/print';

/** Needs no connection. `recordsOf` says when this device last heard from the practice. */
export async function shareCertificate(
  certificate: Certificate,
  reader: Reader,
  recordsOf: string,
): Promise<void> {
  const qr = trustedHtml(await QRCode.toString(certificate.verifyUrl, { type: 'svg' }));
  await sharePdf({
    title: `${CERTIFICATE_WORDING[reader.language].title} ${certificate.pet.name}`,
    page: certificatePage(certificate, reader, { qr, recordsOf }),
  });
}
