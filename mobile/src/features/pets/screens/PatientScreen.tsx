import { getClient, type Pet } from '@vetpractice/contract/pets';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, DetailRow, PersonAvatar, Row, RowGroup } from '@/components/common';
import { Column, Inline, useIsWide } from '@/components/layout';
import { measure, space } from '@/constants';
import { BookButton } from '@/features/booking/components/BookButton';
import { useFormat, useRead } from '@/hooks';

import { PetHero } from '../components/PetHero';
import { PetRecordPage } from '../components/PetRecordPage';
import { PetSegments } from '../components/PetSegments';

const SEGMENTS = ['appointments', 'file', 'plan', 'vaccinations'] as const;

function PatientFacts({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    ['sex', t(`pets.sex.${pet.sex}`)],
    ['neutered', t(pet.neutered ? 'common.yes' : 'common.no')],
    ['birthDate', pet.birthDate && format.date(pet.birthDate)],
    ['microchip', pet.microchip],
    ['passportNumber', pet.passportNumber],
  ] as const;
  return (
    <RowGroup>
      {facts
        .filter(([, value]) => value)
        .map(([field, value]) => (
          <DetailRow key={field} label={t(`pets.field.${field}`)} value={value} />
        ))}
    </RowGroup>
  );
}

function PatientHead({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation();
  const { id, clientId, ownerName } = pet;
  const owner = useRead(getClient, { params: { id: clientId } }).data;
  return (
    <>
      <PetHero pet={pet} />
      <RowGroup>
        <Row
          leading={<PersonAvatar name={ownerName} size={40} />}
          title={ownerName}
          subtitle={owner?.phone ?? t('pets.client.owner')}
          onPress={() => router.push(`/staff/client/${clientId}`)}
        />
      </RowGroup>
      <Inline>
        {!pet.deceasedOn && !pet.deletedAt && (
          <View style={styles.action}>
            <BookButton compact params={{ petId: id }} />
          </View>
        )}
        <Button
          compact
          variant="secondary"
          style={styles.action}
          icon="receipt-outline"
          label={t('billing.staff.new')}
          onPress={() => router.push(`/staff/invoice/new?clientId=${clientId}&petId=${id}`)}
        />
      </Inline>
    </>
  );
}

/** On a phone the facts are left to the certificate and the form, so that the record is in reach. */
function PatientRecord({ pet }: { pet: Pet }): ReactElement {
  if (!useIsWide()) {
    return (
      <PetSegments pet={pet} segments={SEGMENTS}>
        <PatientHead pet={pet} />
      </PetSegments>
    );
  }
  return (
    <Inline fill wrap={false} align="stretch" gap="section">
      <ScrollView style={styles.side} contentContainerStyle={styles.blocks}>
        <PatientHead pet={pet} />
        <PatientFacts pet={pet} />
      </ScrollView>
      <Column fill>
        <PetSegments pet={pet} segments={SEGMENTS} />
      </Column>
    </Inline>
  );
}

export function PatientScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PetRecordPage title={t('pets.patient')} editLink={(id) => `/staff/pet/${id}/edit`}>
      {(pet) => <PatientRecord pet={pet} />}
    </PetRecordPage>
  );
}

const styles = StyleSheet.create({
  side: { flexGrow: 0, flexShrink: 0, width: measure.sideColumn },
  action: { flexGrow: 1, maxWidth: '100%' },
  blocks: { gap: space.block, paddingBottom: space.section },
});
