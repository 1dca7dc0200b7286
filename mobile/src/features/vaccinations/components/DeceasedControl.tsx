import type { Pet } from '@vetpractice/contract/pets';
import { dateAt } from '@vetpractice/contract/time';
import { markDeceased, unmarkDeceased } from '@vetpractice/contract/vaccinations';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { confirm, Sheet } from '@/components/modal';
import { usePractice, useWrite } from '@/hooks';
import { now } from '@/utils/clock';

function MarkSheet({ pet, onClose }: { pet: Pet; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const marking = useWrite(markDeceased);
  const form = useSchemaForm({
    schema: markDeceased.body,
    defaultValues: { deceasedOn: dateAt(now(), usePractice(pet.practiceId)?.offsets ?? []) },
    warnOnLeave: false,
    submit: (body) => marking.run({ params: { id: pet.id }, body }),
    onSaved: onClose,
  });
  return (
    <Sheet title={t('vaccinations.deceased.title', { pet: pet.name })} onClose={onClose}>
      <Text>{t('vaccinations.deceased.effect')}</Text>
      <form.AppField name="deceasedOn">
        {(field) => <field.DateField label={t('vaccinations.certificate.identity.deceasedOn')} />}
      </form.AppField>
      <SubmitButton form={form} variant="danger" label={t('vaccinations.deceased.mark')} />
    </Sheet>
  );
}

/** For the staff's form of a pet. */
export function DeceasedControl({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const undoing = useWrite(unmarkDeceased);

  const undo = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('vaccinations.deceased.undoQuestion', { pet: pet.name }),
      message: t('vaccinations.deceased.undoEffect'),
      confirmLabel: t('vaccinations.deceased.undoConfirm'),
    });
    if (agreed) await undoing.run({ params: { id: pet.id } });
  };

  return (
    <>
      <Button
        compact
        variant="quiet"
        label={t(pet.deceasedOn ? 'vaccinations.deceased.undo' : 'vaccinations.deceased.mark')}
        busy={undoing.busy}
        onPress={() => (pet.deceasedOn ? void undo() : setOpen(true))}
      />
      {open && <MarkSheet pet={pet} onClose={() => setOpen(false)} />}
    </>
  );
}
