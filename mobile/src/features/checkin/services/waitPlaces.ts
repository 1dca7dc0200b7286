import { WAIT_LOCATIONS, type WaitLocation } from '@vetpractice/contract/booking';
import type { TFunction } from 'i18next';

import type { Choice, IconName } from '@/components/common';

export const PLACE_ICONS: Record<WaitLocation, IconName> = {
  car: 'car-outline',
  outside: 'leaf-outline',
  room: 'people-outline',
};

export function placeChoices(t: TFunction): Choice<WaitLocation>[] {
  return WAIT_LOCATIONS.map((value) => ({
    value,
    label: t(`checkin.places.${value}`),
    icon: PLACE_ICONS[value],
  }));
}
