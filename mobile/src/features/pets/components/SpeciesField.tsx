import { SPECIES, type Species } from '@vetpractice/contract/pets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpeciesAvatar, Text, Touchable } from '@/components/common';
import { useFontScale } from '@/components/common/fontScale';
import { FieldFrame, useBinding } from '@/components/form';
import { corner, palette, space } from '@/constants';

/** For a `form.AppField` that holds a species. */
export function SpeciesField({ disabled }: { disabled?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, error } = useBinding<Species | null>();
  const label = t('pets.field.species');
  const minWidth = 70 * Math.min(useFontScale(), 1.6);
  return (
    <FieldFrame label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.tiles}>
        {SPECIES.map((species) => (
          <Touchable
            key={species}
            role="radio"
            aria-checked={species === value}
            disabled={disabled}
            onPress={() => onChange(species)}
            style={[styles.tile, { minWidth }, species === value && styles.chosen]}
          >
            <SpeciesAvatar species={species} size={44} />
            <Text variant="tag" centered>
              {t(`pets.species.${species}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    alignItems: 'center',
    backgroundColor: palette.white,
    borderColor: palette.lineFirm,
    borderRadius: corner.listCard,
    borderWidth: 1,
    // Four to a row at most, so that the seventh never stands alone.
    flexBasis: '22%',
    flexGrow: 1,
    gap: space.xxs,
    padding: space.sm,
  },
  chosen: { backgroundColor: palette.periwinkle, borderColor: palette.periwinkle },
});
