import { useStore } from '@tanstack/react-form';
import {
  addInjection,
  injectionInputSchema,
  replacementInputSchema,
  replaceVaccination,
} from '@vetpractice/contract/vaccinations';
import type { Certificate, RecentEntries } from '@vetpractice/contract/vaccinations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Card, Row, SpeciesAvatar } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { goBack, Page } from '@/components/layout';
import { showToast } from '@/components/modal';
import { useWrite } from '@/hooks';

import { lastVial, withComputedDate } from '../services/injectionDraft';
import type { DiseaseDraft, InjectionDraft } from '../services/injectionDraft';
import { DiseaseList } from './DiseaseList';

interface InjectionFormProps {
  title: string;
  certificate: Certificate;
  recent: RecentEntries;
  initial: InjectionDraft;
  /** The id of the mistaken dose that this one replaces. */
  replaces?: string;
}

export function InjectionForm({
  title,
  certificate,
  recent,
  initial,
  replaces,
}: InjectionFormProps): ReactElement {
  const { t } = useTranslation();
  const { pet } = certificate;
  const adding = useWrite(addInjection);
  const replacing = useWrite(replaceVaccination);
  const form = useSchemaForm({
    schema: replaces ? replacementInputSchema : injectionInputSchema,
    defaultValues: initial,
    submit: (body, { reason }) =>
      replaces
        ? replacing.run({ params: { id: replaces }, body: { ...body, reason } })
        : adding.run({ params: { id: pet.id }, body }),
    onSaved: () => {
      showToast(t('vaccinations.form.saved'), 'good');
      goBack(`/staff/pet/${pet.id}?tab=vaccinations`);
    },
  });
  const { diseases, batch, product } = useStore(form.store, (state) => state.values);
  const remembered = lastVial(diseases, recent);

  const changeDiseases = (next: DiseaseDraft[]): void => {
    form.setFieldValue('diseases', next);
    // What the vet has typed stays; what was only remembered follows the diseases.
    if (replaces || batch !== remembered.batch || product !== remembered.product) return;
    const vial = lastVial(next, recent);
    form.setFieldValue('product', vial.product);
    form.setFieldValue('batch', vial.batch);
  };
  const moveDates = ({ value: givenAt }: { value: string }): void =>
    form.setFieldValue('diseases', (rows) =>
      rows.map((row) => withComputedDate(row, givenAt, certificate)),
    );

  const opening = (
    <>
      <Row
        leading={<SpeciesAvatar species={pet.species} />}
        title={pet.name}
        subtitle={`${t('vaccinations.certificate.identity.microchip')}: ${pet.microchip ?? t('vaccinations.certificate.identity.notRecorded')}`}
      />
      {replaces && (
        <>
          <Callout message={t('vaccinations.form.correctNote')} />
          <form.AppField name="reason">
            {(field) => <field.TextField label={t('vaccinations.mistake.reason')} />}
          </form.AppField>
        </>
      )}
      <form.AppField name="givenAt" listeners={{ onChange: moveDates }}>
        {(field) => <field.DateField label={t('vaccinations.certificate.dose.givenAt')} />}
      </form.AppField>
    </>
  );
  return (
    <Page title={title} footer={<SubmitButton form={form} label={t('vaccinations.form.save')} />}>
      <DiseaseList
        form={form}
        certificate={certificate}
        onChange={changeDiseases}
        opening={opening}
      >
        <Card variant="group" title={t('vaccinations.form.injection')}>
          <form.AppField name="product">
            {(field) => (
              <field.TextField optional label={t('vaccinations.certificate.dose.product')} />
            )}
          </form.AppField>
          <form.AppField name="batch">
            {(field) => (
              <field.TextField
                kind="code"
                label={t('vaccinations.certificate.dose.batch')}
                help={
                  !replaces && batch && batch === remembered.batch
                    ? t('vaccinations.form.lastBatch')
                    : undefined
                }
              />
            )}
          </form.AppField>
          <form.AppField name="vetName">
            {(field) => (
              <field.TextField
                submits
                kind="name"
                label={t('vaccinations.certificate.dose.vetName')}
              />
            )}
          </form.AppField>
        </Card>
      </DiseaseList>
    </Page>
  );
}
