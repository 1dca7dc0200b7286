import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/common';
import { FieldFrame } from '@/components/form';

import { useUploadField } from '../hooks/useUploadField';
import { recordPicker } from '../services/pickers';
import { UploadControls } from './UploadControls';

const LOOKS = {
  sending: { icon: 'cloud-upload-outline', tone: 'info' },
  sent: { icon: 'checkmark', tone: 'good' },
  notSent: { icon: 'alert', tone: 'bad' },
} as const;

/** Holds a record's `fileUrl`, or null. */
export function FileField({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const upload = useUploadField(recordPicker);
  const state = upload.url ? 'sent' : upload.progress === undefined ? 'notSent' : 'sending';
  return (
    <FieldFrame optional label={label} help={t('records.upload.help')} error={upload.failure}>
      {upload.file && (
        <Row
          {...LOOKS[state]}
          title={upload.file.name || label}
          subtitle={t(`records.upload.${state}`)}
        />
      )}
      <UploadControls upload={upload} sources={recordPicker.sources} purpose="record" />
    </FieldFrame>
  );
}
