import type { RecordEntry, RecordType } from '@vetpractice/contract/records';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListCard, type IconName } from '@/components/common';
import { useFormat } from '@/hooks';

export const RECORD_ICONS: Record<RecordType, IconName> = {
  xray: 'scan-outline',
  blood: 'water-outline',
  finding: 'document-text-outline',
  purchase_exam: 'ribbon-outline',
  ultrasound: 'pulse-outline',
  other: 'folder-outline',
};

export const RecordCard = memo(function RecordCard({
  record,
}: {
  record: RecordEntry;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, type } = record;
  return (
    <ListCard
      overline={format.date(record.date)}
      status={{ label: t(`records.types.${type}`), tone: 'info', icon: RECORD_ICONS[type] }}
      title={record.title}
      summary={record.summary?.replace(/\s+/g, ' ')}
      trailing={
        <Icon name={record.fileUrl ? 'attach' : 'chevron-forward'} size={18} color="grey" />
      }
      onPress={() => router.push({ pathname: '/record/[id]', params: { id } })}
    />
  );
});
