import { deleteAccount, ERASE_AFTER_DAYS } from '@vetpractice/contract/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, RowGroup } from '@/components/common';
import { FormPage } from '@/components/layout';
import { confirm, showToast } from '@/components/modal';
import { requireOnline, useWrite } from '@/hooks';
import { endSession } from '@/services/session';

const EFFECTS = [
  { key: 'now', icon: 'log-out-outline' },
  { key: 'undo', icon: 'arrow-undo-outline' },
  { key: 'erased', icon: 'trash-outline' },
  { key: 'kept', icon: 'archive-outline' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const deletion = useWrite(deleteAccount, { refresh: false });
  const days = ERASE_AFTER_DAYS;

  const askToDelete = async (): Promise<void> => {
    if (!requireOnline()) return;
    const agreed = await confirm({
      title: t('settings.delete.question'),
      message: t('settings.delete.kept.text'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed || !(await deletion.run()).ok) return;
    showToast(t('settings.delete.done', { days }), 'good');
    await endSession(true);
  };

  return (
    <FormPage
      title={t('settings.delete.title')}
      footer={
        <Button
          variant="danger"
          label={t('settings.delete.action')}
          busy={deletion.busy}
          onPress={() => void askToDelete()}
        />
      }
    >
      <RowGroup>
        {EFFECTS.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            title={t(`settings.delete.${key}.title`, { days })}
            subtitle={t(`settings.delete.${key}.text`)}
          />
        ))}
      </RowGroup>
    </FormPage>
  );
}
