import type { Client, Pet } from '@vetpractice/contract/pets';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonAvatar, PillButton, Row, Text, Touchable } from '@/components/common';
import { Inline } from '@/components/layout';
import { corner, measure, palette, space } from '@/constants';

import { usePetSummary } from '../hooks/usePetSummary';
import { PetPicture } from './PetPicture';

export interface ClientResultActions {
  onClient?: (client: Client) => void;
  onPet: (pet: Pet, client: Client) => void;
  onAddPet?: (client: Client) => void;
  /** A pet that has died can't be picked. */
  livingOnly?: boolean;
}

function PetTag(props: { pet: Pet; disabled?: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { pet, ...touch } = props;
  const { status } = usePetSummary(pet);
  return (
    <Touchable {...touch} style={styles.tag}>
      <PetPicture pet={pet} size={36} />
      <View style={styles.tagWords}>
        <Text variant="label">{pet.name}</Text>
        <Text variant="caption">
          {status?.label ?? pet.breed ?? t(`pets.species.${pet.species}`)}
        </Text>
      </View>
    </Touchable>
  );
}

/** A client that the search found, with their pets. */
export const ClientResult = memo(function ClientResult({
  client,
  onClient,
  onPet,
  onAddPet,
  livingOnly,
}: ClientResultActions & { client: Client }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <View style={styles.client}>
        <Row
          leading={<PersonAvatar name={client.name} size={40} />}
          title={client.name}
          subtitle={client.phone ?? client.email ?? undefined}
          onPress={onClient && (() => onClient(client))}
        />
      </View>
      {(client.pets.length > 0 || onAddPet) && (
        <Inline style={styles.pets}>
          {client.pets.map((pet) => (
            <PetTag
              key={pet.id}
              pet={pet}
              disabled={livingOnly && pet.deceasedOn !== null}
              onPress={() => onPet(pet, client)}
            />
          ))}
          {onAddPet && (
            <PillButton
              icon="add"
              label={t('pets.add')}
              accessibilityLabel={t('pets.patients.addPetFor', { name: client.name })}
              onPress={() => onAddPet(client)}
            />
          )}
        </Inline>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    borderColor: palette.lineFirm,
    borderRadius: corner.listCard,
    borderWidth: 1,
    columnGap: space.section,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.block,
    paddingVertical: space.hair,
  },
  client: { flexBasis: 320, flexGrow: 1, flexShrink: 1 },
  pets: {
    flexBasis: 320,
    flexGrow: 6,
    flexShrink: 1,
    paddingBottom: space.md,
    paddingTop: space.xs,
  },
  tag: {
    alignItems: 'center',
    backgroundColor: palette.fill,
    borderRadius: corner.group,
    flexDirection: 'row',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: measure.target,
    padding: space.xxs,
    paddingRight: space.block,
  },
  tagWords: { flexShrink: 1 },
});
