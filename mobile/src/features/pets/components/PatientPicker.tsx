import {
  type Client,
  createPet,
  type Pet,
  petFieldsSchema,
  type Species,
} from '@vetpractice/contract/pets';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button, PillButton, Section } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { Column, Inline } from '@/components/layout';
import { useWrite } from '@/hooks';

import { ClientForm } from './ClientForm';
import { PatientSearch } from './PatientSearch';
import { SpeciesField } from './SpeciesField';

interface DetourProps {
  title: string;
  onBack: () => void;
  children: ReactNode;
}

function Detour({ title, onBack, children }: DetourProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Column>
        <Section title={title} />
        {children}
        <Button variant="quiet" label={t('pets.patients.backToSearch')} onPress={onBack} />
      </Column>
    </ScrollView>
  );
}

/** All that the desk needs to know while the owner is on the phone. */
function QuickPetForm(props: { client: Client; onSaved: (pet: Pet) => void }): ReactElement {
  const { t } = useTranslation();
  const { id: clientId, practiceId } = props.client;
  const create = useWrite(createPet);
  const form = useSchemaForm({
    schema: petFieldsSchema,
    defaultValues: { name: '', species: null as Species | null },
    submit: (fields) => create.run({ body: { ...fields, clientId, practiceId } }),
    onSaved: props.onSaved,
  });
  return (
    <>
      <form.AppField name="name">
        {(field) => <field.TextField label={t('pets.field.name')} kind="name" autoFocus />}
      </form.AppField>
      <form.AppField name="species">{() => <SpeciesField />}</form.AppField>
      <SubmitButton form={form} label={t('common.save')} />
    </>
  );
}

interface PatientPickerProps {
  onPet: (pet: Pet, client: Client) => void;
  /** Given, a client can be picked without a pet, and so can a pet that has died. */
  onClient?: (client: Client) => void;
}

/** Finds or creates a client and pet. For a page with `scroll={false}`, or a tall sheet. */
export function PatientPicker({ onPet, onClient }: PatientPickerProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [adding, setAdding] = useState<'client' | Client>();
  const back = (): void => setAdding(undefined);

  if (adding === 'client') {
    return (
      <ClientForm searched={text.trim()} onSaved={onClient ?? setAdding}>
        {(fields, button) => (
          <Detour title={t('pets.client.add')} onBack={back}>
            {fields}
            {button}
          </Detour>
        )}
      </ClientForm>
    );
  }
  if (adding) {
    return (
      <Detour title={t('pets.patients.addPetFor', { name: adding.name })} onBack={back}>
        <QuickPetForm client={adding} onSaved={(pet) => onPet(pet, adding)} />
      </Detour>
    );
  }
  return (
    <PatientSearch
      text={text}
      onText={setText}
      onPet={onPet}
      onClient={onClient}
      onAddPet={setAdding}
      livingOnly={!onClient}
      actions={
        <Inline>
          <PillButton
            icon="person-add-outline"
            label={t('pets.client.add')}
            onPress={() => setAdding('client')}
          />
        </Inline>
      }
    />
  );
}
