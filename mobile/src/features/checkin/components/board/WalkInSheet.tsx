import { addPatientWalkIn, addWalkIn, newWalkInSchema } from '@vetpractice/contract/checkin';
import type { Species } from '@vetpractice/contract/pets';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, Toggle } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { useIsWide } from '@/components/layout';
import { Sheet } from '@/components/modal';
import { PatientPicker } from '@/features/pets/components/PatientPicker';
import { SpeciesField } from '@/features/pets/components/SpeciesField';
import { useStaffPractice, useWrite } from '@/hooks';

export function WalkInSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id: practiceId } = useStaffPractice();
  const atDesk = useIsWide();
  const [searching, setSearching] = useState(false);
  const [emergency, setEmergency] = useState(false);
  const addNew = useWrite(addWalkIn);
  const addKnown = useWrite(addPatientWalkIn);
  const form = useSchemaForm({
    schema: newWalkInSchema,
    defaultValues: { name: '', species: null as Species | null, ownerName: '', ownerPhone: '' },
    submit: (fields) => addNew.run({ body: { ...fields, practiceId, emergency } }),
    onSaved: onClose,
    warnOnLeave: false,
  });

  const title = t('checkin.walkIn.title');
  const label = t('checkin.board.emergency');
  const emergencyRow = (
    <Row
      icon="medkit-outline"
      tone="bad"
      title={label}
      subtitle={searching ? undefined : t('checkin.walkIn.emergencyHelp')}
      control={<Toggle label={label} value={emergency} onChange={setEmergency} />}
    />
  );

  if (searching) {
    const join = async (id: string): Promise<void> => {
      if ((await addKnown.run({ params: { id }, body: { emergency } })).ok) onClose();
    };
    // A phone's sheet is made anew for its other height. A PC's stays, so the search gets the focus.
    return (
      <Sheet key={atDesk ? undefined : 'known'} tall title={title} onClose={onClose}>
        {emergencyRow}
        <PatientPicker onPet={({ id }) => void join(id)} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Button
        compact
        variant="secondary"
        icon="search-outline"
        label={t('checkin.walkIn.known')}
        onPress={() => setSearching(true)}
      />
      <form.AppField name="name">
        {(field) => (
          <field.TextField kind="name" autoFocus={atDesk} label={t('checkin.walkIn.petName')} />
        )}
      </form.AppField>
      <form.AppField name="species">{() => <SpeciesField />}</form.AppField>
      {emergencyRow}
      <form.AppField name="ownerName">
        {(field) => <field.TextField optional kind="name" label={t('checkin.walkIn.ownerName')} />}
      </form.AppField>
      <form.AppField name="ownerPhone">
        {(field) => (
          <field.TextField optional kind="phone" label={t('checkin.walkIn.ownerPhone')} />
        )}
      </form.AppField>
      <SubmitButton form={form} label={t('checkin.walkIn.add')} />
    </Sheet>
  );
}
