import type { Pet } from '@vetpractice/contract/pets';
import { RECORD_TYPES, type RecordEntry, type RecordType } from '@vetpractice/contract/records';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ChipGroup, Section } from '@/components/common';
import { Column } from '@/components/layout';
import { PagedList } from '@/components/layout/PagedList';
import { useMode } from '@/hooks';

import { useFileLocked } from '../hooks/useFileLocked';
import { usePetFile } from '../hooks/usePetFile';
import { LockedView } from './LockedView';
import { Medications } from './Medications';
import { RecordCard } from './RecordCard';

interface FileSegmentProps {
  pet: Pet;
  /** Scrolls with the rows. */
  header?: ReactNode;
}

const renderRecord = (record: RecordEntry): ReactElement => <RecordCard record={record} />;

/** A pet's treatment file. It fills a page with `scroll={false}`. */
export function FileSegment({ pet, header }: FileSegmentProps): ReactElement {
  const { t } = useTranslation();
  const isStaff = useMode() === 'staff';
  const { records, medications } = usePetFile(pet.id);
  const [type, setType] = useState<RecordType | null>(null);
  const shown = useMemo(
    () => records.items.filter((record) => !type || record.type === type),
    [records.items, type],
  );

  if (useFileLocked()) {
    return (
      <ScrollView>
        <Column>
          {header}
          <LockedView />
        </Column>
      </ScrollView>
    );
  }

  const add = {
    label: t('common.add'),
    accessibilityLabel: t('records.add'),
    icon: 'add' as const,
    onPress: () => router.push({ pathname: '/staff/record/new', params: { petId: pet.id } }),
  };
  const types = RECORD_TYPES.map((value) => ({ value, label: t(`records.types.${value}`) }));
  const emptyKey = type ? 'filtered' : isStaff ? 'staff' : 'owner';
  return (
    <PagedList
      stamped
      query={{ ...records, refetch: () => Promise.all([records.refetch(), medications.refetch()]) }}
      items={shown}
      renderItem={renderRecord}
      empty={{
        icon: 'folder-open-outline',
        title: t(type ? 'records.empty.filteredTitle' : 'records.empty.title'),
        message: t(`records.empty.${emptyKey}`),
      }}
      header={
        <>
          {header}
          <Medications pet={pet} query={medications} />
          <Section title={t('records.title')} action={isStaff ? add : undefined}>
            {(records.items.length > 0 || type) && (
              <ChipGroup
                scrolls
                label={t('records.fields.type')}
                options={[{ value: null, label: t('common.all') }, ...types]}
                value={type}
                onChange={setType}
              />
            )}
          </Section>
        </>
      }
    />
  );
}
