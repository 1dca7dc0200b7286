import { deletePet, sexSchema } from '@vetpractice/contract/pets';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Card } from '@/components/common';
import { SubmitButton } from '@/components/form';
import { FormDeleteButton } from '@/components/form/FormDeleteButton';
import { FormPage } from '@/components/layout';
import { showToast } from '@/components/modal';
import { PhotoField } from '@/features/files/components/PhotoField';
import { useWrite } from '@/hooks';

import { type PetFormOptions, usePetForm } from '../hooks/usePetForm';
import { SpeciesField } from './SpeciesField';

export function PetFormPage({
  onDeleted,
  children,
  ...options
}: PetFormOptions & { onDeleted?: () => void; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { pet, practices } = options;
  const form = usePetForm(options);
  const removal = useWrite(deletePet);
  const locked = pet?.identityLocked;

  return (
    <FormPage
      title={t(pet ? 'pets.edit' : 'pets.add')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <form.Subscribe selector={(state) => state.values.species}>
        {(species) => (
          <form.AppField name="photoUrl">
            {() => <PhotoField species={species ?? 'dog'} />}
          </form.AppField>
        )}
      </form.Subscribe>
      {locked && <Callout icon="lock-closed" message={t('pets.locked')} />}

      <Card variant="group" title={t('pets.about')}>
        <form.AppField name="name">
          {(field) => (
            <field.TextField label={t('pets.field.name')} kind="name" autoComplete="off" />
          )}
        </form.AppField>
        <form.AppField name="species">{() => <SpeciesField disabled={locked} />}</form.AppField>
        {practices.length > 1 && (
          <form.AppField name="practiceId">
            {(field) => (
              <field.ChoiceField
                stacked
                label={t('pets.field.practice')}
                options={practices.map(({ id, name }) => ({ value: id, label: name }))}
              />
            )}
          </form.AppField>
        )}
      </Card>

      <Card variant="group" title={t('pets.details')}>
        <form.AppField name="breed">
          {(field) => <field.TextField label={t('pets.field.breed')} kind="name" optional />}
        </form.AppField>
        <form.AppField name="birthDate">
          {(field) => (
            <field.DateField label={t('pets.field.birthDate')} optional disabled={locked} />
          )}
        </form.AppField>
        <form.AppField name="sex">
          {(field) => (
            <field.ChoiceField
              label={t('pets.field.sex')}
              options={sexSchema.options.map((value) => ({ value, label: t(`pets.sex.${value}`) }))}
            />
          )}
        </form.AppField>
        <form.AppField name="neutered">
          {(field) => <field.SwitchField label={t('pets.field.neutered')} />}
        </form.AppField>
      </Card>

      <Card variant="group" title={t('pets.identification')}>
        <form.AppField name="microchip">
          {(field) => (
            <field.TextField
              label={t('pets.field.microchip')}
              help={t('pets.field.microchipHelp')}
              kind="digits"
              optional
              disabled={locked}
            />
          )}
        </form.AppField>
        <form.AppField name="passportNumber">
          {(field) => (
            <field.TextField
              label={t('pets.field.passportNumber')}
              help={t('pets.field.passportHelp')}
              kind="code"
              optional
              submits
            />
          )}
        </form.AppField>
      </Card>

      {children}
      {pet && !pet.deletedAt && (
        <FormDeleteButton
          form={form}
          label={t('pets.removal.action')}
          question={t('pets.removal.title', { name: pet.name })}
          consequence={t('pets.removal.message')}
          busy={removal.busy}
          remove={() => removal.run({ params: { id: pet.id } })}
          onDeleted={() => {
            showToast(t('pets.removal.done'), 'good');
            onDeleted?.();
          }}
        />
      )}
    </FormPage>
  );
}
