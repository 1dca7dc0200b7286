import { getRecord, withdrawRecord, type MedicalRecord } from '@vetpractice/contract/records';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Callout, Freshness, NoDataView, StatusPill, Text } from '@/components/common';
import { Column, Inline, Page } from '@/components/layout';
import { space } from '@/constants';
import { FileViewer } from '@/features/files/components/FileViewer';
import { useFormat, useMode, useRead } from '@/hooks';

import { LockedView } from '../components/LockedView';
import { RECORD_ICONS } from '../components/RecordCard';
import { WithdrawButton } from '../components/WithdrawButton';
import { useFileLocked } from '../hooks/useFileLocked';

function RecordFacts({ record }: { record: MedicalRecord }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { type, petName, createdByName } = record;
  return (
    <>
      {record.withdrawnAt && <Callout tone="attention" message={t('records.withdraw.done')} />}
      <Inline justify="space-between">
        <Text variant="label" color="deepBlue">
          {format.date(record.date)}
        </Text>
        <StatusPill label={t(`records.types.${type}`)} tone="info" icon={RECORD_ICONS[type]} />
      </Inline>
      <Column gap="none">
        <Text variant="pageTitle" heading={2}>
          {record.title}
        </Text>
        <Text variant="secondary">
          {createdByName ? t('records.addedBy', { petName, name: createdByName }) : petName}
        </Text>
      </Column>
      {Boolean(record.text) && (
        <Text selectable variant="reading">
          {record.text}
        </Text>
      )}
    </>
  );
}

export function RecordScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(getRecord, { params: { id } });
  const isStaff = useMode() === 'staff';
  const locked = useFileLocked();
  const title = t('records.record');
  const record = query.data;

  if (locked || !record) {
    return <Page title={title}>{locked ? <LockedView /> : <NoDataView query={query} />}</Page>;
  }
  const { petId, fileUrl, mime } = record;
  const file = fileUrl && mime ? { petId, fileUrl, mime } : null;
  return (
    <Page
      title={title}
      scroll={false}
      footer={
        isStaff &&
        !record.withdrawnAt && (
          <WithdrawButton endpoint={withdrawRecord} id={id} name={record.title} />
        )
      }
    >
      <ScrollView
        tabIndex={0}
        style={file && styles.aboveViewer}
        contentContainerStyle={styles.facts}
      >
        <RecordFacts record={record} />
        <Freshness stamped query={query} />
      </ScrollView>
      {file && (
        <Column fill style={styles.viewer}>
          <FileViewer file={file} label={record.title} />
        </Column>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  aboveViewer: { flexGrow: 0, maxHeight: '42%' },
  facts: { gap: space.sm },
  viewer: { paddingBottom: space.lg },
});
