import { dateAt, toInstant } from '@vetpractice/contract/time';
import type { Certificate } from '@vetpractice/contract/vaccinations';
import type { ReactElement } from 'react';

import { SharePdfButton } from '@/components/common/SharePdfButton';
import { useFormat, usePractice } from '@/hooks';

interface ShareCertificateButtonProps {
  certificate: Certificate;
  updatedAt: number;
}

export function ShareCertificateButton({
  certificate,
  updatedAt,
}: ShareCertificateButtonProps): ReactElement {
  const format = useFormat();
  const offsets = usePractice(certificate.practice.id)?.offsets ?? [];
  const share = async (): Promise<void> => {
    const { shareCertificate } = await import('../services/shareCertificate');
    await shareCertificate(certificate, format, dateAt(toInstant(updatedAt), offsets));
  };
  return <SharePdfButton share={share} />;
}
