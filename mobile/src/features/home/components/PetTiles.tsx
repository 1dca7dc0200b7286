import type { Home } from '@vetpractice/contract/home';
import type { Pet } from '@vetpractice/contract/pets';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconDisc, Section, StatusPill, Text } from '@/components/common';
import { Cells, Column } from '@/components/layout';
import { space } from '@/constants';
import { PetPicture } from '@/features/pets/components/PetPicture';
import { usePetSummary } from '@/features/pets/hooks/usePetSummary';
import { usePracticeName } from '@/features/pets/hooks/usePracticeName';

/** A stable of horses belongs on the Pets tab. */
const MAX_TILES = 4;

function PetTile({ pet }: { pet: Pet }): ReactElement {
  const { line, status } = usePetSummary(pet);
  const practiceName = usePracticeName()(pet);
  return (
    <Card onPress={() => router.push(`/pet/${pet.id}`)} style={styles.tile}>
      <PetPicture pet={pet} size={56} />
      <Column gap="none" style={styles.words}>
        <Text variant="cardTitle">{pet.name}</Text>
        <Text variant="caption">{line}</Text>
        {practiceName !== undefined && <Text variant="caption">{practiceName}</Text>}
      </Column>
      {status && <StatusPill {...status} />}
    </Card>
  );
}

export function PetTiles({ pets }: Pick<Home, 'pets'>): ReactElement {
  const { t } = useTranslation();
  const showAll = { label: t('common.showAll'), onPress: () => router.navigate('/pets') };
  return (
    <Section title={t('home.yourPets')} action={pets.length > MAX_TILES ? showAll : undefined}>
      <Cells minWidth={130}>
        {pets.slice(0, MAX_TILES).map((pet) => (
          <PetTile key={pet.id} pet={pet} />
        ))}
        {pets.length < MAX_TILES && pets.length % 2 === 1 && (
          <Card variant="filled" onPress={() => router.push('/pet/new')} style={styles.addTile}>
            <IconDisc name="add" size={48} />
            <Text variant="label" color="deepBlue" centered>
              {t('pets.add')}
            </Text>
          </Card>
        )}
      </Cells>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: space.sm },
  words: { flexGrow: 1 },
  addTile: { alignItems: 'center', flexGrow: 1, gap: space.sm, justifyContent: 'center' },
});
