import type { Pet } from '@vetpractice/contract/pets';
import { wallClock } from '@vetpractice/contract/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonAvatar, PillButton, Text, useIsCramped } from '@/components/common';
import { Column, Inline } from '@/components/layout';
import { PetPicture } from '@/features/pets/components/PetPicture';
import { useFormat, useNow, usePractice, useUser } from '@/hooks';
import { deviceOffsets } from '@/utils/clock';
import { dial } from '@/utils/dial';

function partOfDay(time: string): 'morning' | 'afternoon' | 'evening' {
  if (time >= '04:00' && time < '11:00') return 'morning';
  return time >= '11:00' && time < '18:00' ? 'afternoon' : 'evening';
}

/** "Dr. Anna Berg" is greeted as Anna. */
function firstName(name: string): string {
  return name.split(/\s+/).find((word) => !word.endsWith('.')) ?? name;
}

/** `pet` stands for the household, once there is one. */
export function Greeting({ pet }: { pet: Pet | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name } = useUser();
  const phone = usePractice(pet?.practiceId)?.phone;
  const now = useNow();
  const { date, time } = wallClock(now, deviceOffsets(now));
  const roomy = !useIsCramped();
  return (
    <Column gap="xxs">
      <Inline gap="lg" wrap={false}>
        {roomy &&
          (pet ? <PetPicture pet={pet} size={64} /> : <PersonAvatar name={name} size={64} />)}
        <Column fill gap="none">
          <Text variant="secondary">{format.date(date, 'long')}</Text>
          <Text variant="pageTitle">{t(`home.${partOfDay(time)}`, { name: firstName(name) })}</Text>
        </Column>
      </Inline>
      {pet && (
        <Inline>
          <PillButton
            outlined
            icon="qr-code-outline"
            label={t('home.scan')}
            onPress={() => router.push('/checkin')}
          />
          {phone && (
            <PillButton
              outlined
              icon="call-outline"
              label={t('home.call')}
              onPress={() => dial(phone)}
            />
          )}
        </Inline>
      )}
    </Column>
  );
}
