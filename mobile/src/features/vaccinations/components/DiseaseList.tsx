import { useStore } from '@tanstack/react-form';
import { MAX_DISEASES, vaccineKey, type Certificate } from '@vetpractice/contract/vaccinations';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Text } from '@/components/common';
import { FieldFrame, type SchemaForm } from '@/components/form';
import { Split } from '@/components/layout';

import { BLANK_DISEASE, withComputedDate } from '../services/injectionDraft';
import type { DiseaseDraft, InjectionDraft } from '../services/injectionDraft';
import { CataloguePicker } from './CataloguePicker';
import { DiseaseFields } from './DiseaseFields';

interface DiseaseListProps {
  form: SchemaForm<InjectionDraft>;
  certificate: Certificate;
  onChange: (diseases: DiseaseDraft[]) => void;
  /** The fields that come before and after the diseases. */
  opening: ReactNode;
  children: ReactNode;
}

/** What the injection protects against, and until when for each disease. */
export function DiseaseList(props: DiseaseListProps): ReactElement {
  const { form, certificate, onChange } = props;
  const { t } = useTranslation();
  const { diseases, givenAt } = useStore(form.store, (state) => state.values);
  const triedToSave = useStore(form.store, (state) => state.submissionAttempts > 0);

  const dated = (disease: DiseaseDraft): DiseaseDraft =>
    withComputedDate(disease, givenAt, certificate);
  const rowFor = (vaccine: string): DiseaseDraft =>
    diseases.find((each) => vaccineKey(each.vaccine) === vaccineKey(vaccine)) ??
    dated({ vaccine, validUntil: '', freeText: false });
  const remove = (row: DiseaseDraft): void => onChange(diseases.filter((each) => each !== row));
  const toggle = (vaccine: string): void => {
    const row = rowFor(vaccine);
    if (diseases.includes(row)) remove(row);
    else onChange([...diseases, row]);
  };

  const choice = (
    <Card variant="group" title={t('vaccinations.form.diseases')}>
      <CataloguePicker
        species={certificate.pet.species}
        chosen={diseases.map(({ vaccine }) => vaccine)}
        onCombination={(vaccines) => onChange(vaccines.map(rowFor))}
        onToggle={toggle}
      />
      <FieldFrame
        error={triedToSave && diseases.length === 0 ? t('vaccinations.form.choose') : undefined}
      >
        <Button
          compact
          variant="outline"
          icon="add"
          label={t('vaccinations.form.other')}
          disabled={diseases.length >= MAX_DISEASES}
          onPress={() => onChange([...diseases, BLANK_DISEASE])}
        />
      </FieldFrame>
    </Card>
  );
  return (
    <Split
      side={
        <>
          {props.opening}
          {choice}
        </>
      }
    >
      {diseases.length > 0 && (
        <Card variant="group" title={t('vaccinations.form.validity')}>
          <Text variant="secondary">{t('vaccinations.form.suggested')}</Text>
          {diseases.map((disease, index) => (
            <DiseaseFields
              key={index}
              {...{ form, index, disease, givenAt }}
              onRemove={() => remove(disease)}
              onInterval={(interval) => {
                const changed = dated({ ...disease, interval, validUntil: '' });
                onChange(diseases.map((each) => (each === disease ? changed : each)));
              }}
            />
          ))}
        </Card>
      )}
      {props.children}
    </Split>
  );
}
