import { addInterval, type Interval } from '@vetpractice/contract/vaccinations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipGroup, IconButton } from '@/components/common';
import type { SchemaForm } from '@/components/form';
import { Column, Inline } from '@/components/layout';
import { measure } from '@/constants';

import { isDate, type DiseaseDraft, type InjectionDraft } from '../services/injectionDraft';

const INTERVALS: Interval[] = [
  { count: 4, unit: 'week' },
  ...[6, 12, 24, 36].map((count) => ({ count, unit: 'month' }) as const),
];

interface DiseaseFieldsProps {
  form: SchemaForm<InjectionDraft>;
  index: number;
  disease: DiseaseDraft;
  givenAt: string;
  onInterval: (interval: Interval | undefined) => void;
  onRemove: () => void;
}

export function DiseaseFields({
  form,
  index,
  disease,
  givenAt,
  onInterval,
  onRemove,
}: DiseaseFieldsProps): ReactElement {
  const { t } = useTranslation();
  const vaccine = disease.vaccine.trim() || t('vaccinations.form.otherName');
  const labelOf = ({ count, unit }: Interval): string =>
    unit === 'month' && count >= 12
      ? t('vaccinations.form.year', { count: count / 12 })
      : t(`vaccinations.form.${unit}`, { count });
  const remove = t('vaccinations.form.remove', { vaccine });
  return (
    <Column gap="xxs">
      {disease.freeText && (
        <form.AppField name={`diseases[${index}].vaccine`}>
          {(field) => <field.TextField label={t('vaccinations.form.otherName')} />}
        </form.AppField>
      )}
      <Inline wrap={false} gap="xxs" align="flex-end">
        <Column fill>
          <form.AppField name={`diseases[${index}].validUntil`}>
            {(field) => <field.DateField label={t('vaccinations.form.validUntil', { vaccine })} />}
          </form.AppField>
        </Column>
        <Column justify="center" style={styles.besideField}>
          <IconButton icon="close" label={remove} onPress={onRemove} />
        </Column>
      </Inline>
      <ChipGroup
        label={t('vaccinations.form.interval', { vaccine })}
        options={INTERVALS.map((interval, value) => ({ value, label: labelOf(interval) }))}
        value={INTERVALS.findIndex(
          (interval) => isDate(givenAt) && addInterval(givenAt, interval) === disease.validUntil,
        )}
        onChange={(chosen) => onInterval(INTERVALS[chosen])}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ besideField: { height: measure.field } });
