import { sexSchema } from '@vetpractice/contract/pets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Card, SpeciesAvatar } from '@/components/common';
import { SubmitButton } from '@/components/form';
import { Column, FormPage } from '@/components/layout';

import { type PetFormOptions, usePetForm } from '../hooks/usePetForm';
import { DeletePetButton } from './DeletePetButton';
import { SpeciesField } from './SpeciesField';

export function PetFormPage({
  onDeleted,
  ...options
}: PetFormOptions & { onDeleted?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { pet, practices } = options;
  const form = usePetForm(options);
  const locked = pet?.identityLocked;

  return (
    <FormPage
      title={t(pet ? 'pets.edit' : 'pets.add')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <Column align="center">
        <form.Subscribe selector={(state) => state.values.species}>
          {(species) => <SpeciesAvatar species={species ?? 'dog'} size={102} />}
        </form.Subscribe>
      </Column>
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

      {pet && !pet.deletedAt && (
        <DeletePetButton
          pet={pet}
          onDeleted={() => {
            form.reset();
            onDeleted?.();
          }}
        />
      )}
    </FormPage>
  );
}
