import type { Pet } from '@vetpractice/contract/pets';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Segments } from '@/components/common';
import { space } from '@/constants';
import { PetAppointments } from '@/features/booking/components/PetAppointments';
import { PlanSegment } from '@/features/plans/components/PlanSegment';
import { FileSegment } from '@/features/records/components/FileSegment';
import { CertificateView } from '@/features/vaccinations/components/CertificateView';

function Vaccinations({ pet, header }: { pet: Pet; header: ReactNode }): ReactElement {
  return (
    <ScrollView style={styles.scroller} contentContainerStyle={styles.blocks}>
      {header}
      <CertificateView petId={pet.id} />
    </ScrollView>
  );
}

/** Each scrolls by itself, with the header above its rows. */
const VIEWS = {
  appointments: PetAppointments,
  file: FileSegment,
  plan: PlanSegment,
  vaccinations: Vaccinations,
};
type Segment = keyof typeof VIEWS;

interface PetSegmentsProps {
  pet: Pet;
  segments: readonly [Segment, ...Segment[]];
  /** Stands above the segments and scrolls away with them. */
  children?: ReactNode;
}

/** The part of a pet's record that the address's `tab` names. */
export function PetSegments({ pet, segments, children }: PetSegmentsProps): ReactElement {
  const { t } = useTranslation();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const shown = segments.find((segment) => segment === tab) ?? segments[0];
  const View = VIEWS[shown];
  const header = (
    <>
      {children}
      <Segments
        label={t('pets.segments.label')}
        options={segments.map((value) => ({ value, label: t(`pets.segments.${value}`) }))}
        value={shown}
        onChange={(segment) => router.setParams({ tab: segment })}
      />
    </>
  );
  return <View pet={pet} header={header} />;
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -space.gutter },
  blocks: { gap: space.block, paddingBottom: space.section, paddingHorizontal: space.gutter },
});
