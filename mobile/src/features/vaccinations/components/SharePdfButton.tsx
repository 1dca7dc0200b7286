import { dateAt, toInstant } from '@vetpractice/contract/time';
import type { Certificate } from '@vetpractice/contract/vaccinations';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { showToast } from '@/components/modal';
import { useFormat, usePractice } from '@/hooks';

interface SharePdfButtonProps {
  certificate: Certificate;
  updatedAt: number;
}

export function SharePdfButton({ certificate, updatedAt }: SharePdfButtonProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const offsets = usePractice(certificate.practice.id)?.offsets ?? [];
  const [busy, setBusy] = useState(false);

  const share = async (): Promise<void> => {
    setBusy(true);
    try {
      const { shareCertificate } = await import('../services/shareCertificate');
      await shareCertificate(certificate, format, dateAt(toInstant(updatedAt), offsets));
    } catch {
      showToast(t('vaccinations.pdfFailed'), 'bad');
    } finally {
      setBusy(false);
    }
  };
  return (
    <Button
      compact
      variant="secondary"
      icon="share-outline"
      label={t('vaccinations.sharePdf')}
      busy={busy}
      onPress={() => void share()}
    />
  );
}
