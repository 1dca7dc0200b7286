import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageView } from '@/components/common';
import { FormPage } from '@/components/layout';
import { useStaffLink } from '@/hooks';

export function ManagersOnly({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation();
  if (useStaffLink().manager) return children;
  return (
    <FormPage title={title}>
      <MessageView
        icon="lock-closed-outline"
        title={t('practice.managersOnly')}
        message={t('practice.managersOnlyHint')}
      />
    </FormPage>
  );
}
