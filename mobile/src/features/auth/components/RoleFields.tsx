import { staffRoleSchema } from '@vetpractice/contract/practice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField, SwitchField } from '@/components/form/ChoiceFields';

export function StaffRoleField(): ReactElement {
  const { t } = useTranslation();
  const options = staffRoleSchema.options.map((value) => ({
    value,
    label: t(`practice.roles.${value}`),
  }));
  return <ChoiceField label={t('practice.role')} options={options} />;
}

export function ManagerField(): ReactElement {
  const { t } = useTranslation();
  return <SwitchField label={t('practice.manager')} help={t('practice.managerHelp')} />;
}
