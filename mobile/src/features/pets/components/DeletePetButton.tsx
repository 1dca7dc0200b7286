import { deletePet, type Pet } from '@vetpractice/contract/pets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { confirm, showToast } from '@/components/modal';
import { useWrite } from '@/hooks';

export function DeletePetButton(props: { pet: Pet; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id, name } = props.pet;
  const remove = useWrite(deletePet);
  const ask = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('pets.removal.title', { name }),
      message: t('pets.removal.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed || !(await remove.run({ params: { id } })).ok) return;
    showToast(t('pets.removal.done'), 'good');
    props.onDeleted();
  };
  return (
    <Button
      variant="quietDanger"
      icon="trash-outline"
      label={t('pets.removal.action')}
      busy={remove.busy}
      onPress={() => void ask()}
    />
  );
}
