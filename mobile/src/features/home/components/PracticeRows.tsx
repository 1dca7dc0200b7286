import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Row, RowGroup } from '@/components/common';
import { useOwnerPractices } from '@/hooks';
import { dial } from '@/utils/dial';

export function PracticeRows(): ReactElement | null {
  const { t } = useTranslation();
  const practices = useOwnerPractices();
  if (practices.length === 0) return null;
  return (
    <RowGroup>
      {practices.map(({ id, name, address, phone }) => (
        <Row
          key={id}
          icon="medkit-outline"
          title={name}
          subtitle={address ?? undefined}
          control={
            phone && (
              <IconButton
                icon="call-outline"
                color="deepBlue"
                label={t('home.callNamed', { name })}
                onPress={() => dial(phone)}
              />
            )
          }
        />
      ))}
    </RowGroup>
  );
}
