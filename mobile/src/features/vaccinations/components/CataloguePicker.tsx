import type { Species } from '@vetpractice/contract/pets';
import { CATALOGUE, DISEASES, vaccineKey, vaccineSetKey } from '@vetpractice/contract/vaccinations';
import type { Disease } from '@vetpractice/contract/vaccinations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/common';
import { FieldFrame } from '@/components/form';
import { Inline } from '@/components/layout';
import { useFormat } from '@/hooks';

interface CataloguePickerProps {
  species: Species;
  chosen: string[];
  onCombination: (vaccines: string[]) => void;
  onToggle: (vaccine: string) => void;
}

export function CataloguePicker({
  species,
  chosen,
  onCombination,
  onToggle,
}: CataloguePickerProps): ReactElement | null {
  const { t } = useTranslation();
  const { language } = useFormat();
  const catalogue = CATALOGUE[species];
  if (!catalogue) return null;
  const namesOf = (diseases: Disease[]): string[] => diseases.map((key) => DISEASES[key][language]);
  return (
    <>
      <FieldFrame label={t('vaccinations.form.combinations')}>
        <Inline gap="xs" role="radiogroup" aria-label={t('vaccinations.form.combinations')}>
          {catalogue.combinations.map(({ name, diseases }) => (
            <Chip
              key={name.en}
              label={name[language]}
              selected={vaccineSetKey(namesOf(diseases)) === vaccineSetKey(chosen)}
              onPress={() => onCombination(namesOf(diseases))}
            />
          ))}
        </Inline>
      </FieldFrame>
      <FieldFrame label={t('vaccinations.form.singles')}>
        <Inline gap="xs" role="group" aria-label={t('vaccinations.form.singles')}>
          {namesOf(Object.keys(catalogue.boosterMonths) as Disease[]).map((vaccine) => (
            <Chip
              key={vaccine}
              role="checkbox"
              label={vaccine}
              selected={chosen.map(vaccineKey).includes(vaccineKey(vaccine))}
              onPress={() => onToggle(vaccine)}
            />
          ))}
        </Inline>
      </FieldFrame>
    </>
  );
}
