import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/common';
import { enterMode, enterPractice } from '@/features/auth/services/landing';
import { useMode, useUser } from '@/hooks';
import { canUseMode, currentStaffLink, staffLinks, useSession } from '@/services/session';

import { ChoiceRow } from './ChoiceRow';

/** For staff who also keep pets, or work at several practices. */
export function WorkRows(): ReactElement | null {
  const { t } = useTranslation();
  const user = useUser();
  const mode = useMode();
  const workplace = useSession(currentStaffLink);

  const otherMode = mode === 'staff' ? 'owner' : 'staff';
  const hasBothRoles = canUseMode(user, otherMode);
  const workplaces = mode === 'staff' ? staffLinks(user) : [];
  if (!hasBothRoles && workplaces.length < 2) return null;

  return (
    <RowGroup>
      {hasBothRoles && (
        <Row
          icon="swap-horizontal-outline"
          title={t(`settings.switchTo.${otherMode}`)}
          subtitle={t(`settings.switchToHint.${otherMode}`)}
          onPress={() => enterMode(otherMode)}
        />
      )}
      {workplaces.length > 1 && (
        <ChoiceRow
          icon="medkit-outline"
          label={t('settings.workplace')}
          options={workplaces.map((link) => ({ value: link, label: link.practice.name }))}
          value={workplace}
          onChange={enterPractice}
        />
      )}
    </RowGroup>
  );
}
