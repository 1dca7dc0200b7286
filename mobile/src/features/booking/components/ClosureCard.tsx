import type { Closure } from '@vetpractice/contract/booking';
import { addDays, wallClock, type ZoneOffsets } from '@vetpractice/contract/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common';
import { useFormat, useStaffPractice } from '@/hooks';
import type { Format } from '@/utils/format';

/** Whole days are named without times, and a single day once. */
function rangeText({ start, end }: Closure, offsets: ZoneOffsets, format: Format): string {
  const [first, after] = [wallClock(start, offsets), wallClock(end, offsets)];
  const firstDay = format.date(first.date);
  if (first.time === '00:00' && after.time === '00:00') {
    return [...new Set([firstDay, format.date(addDays(after.date, -1))])].join(' – ');
  }
  const until =
    first.date === after.date ? after.time : `${format.date(after.date)}, ${after.time}`;
  return `${firstDay}, ${first.time} – ${until}`;
}

export function ClosureCard({
  closure,
  onPress,
}: {
  closure: Closure;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const count = closure.appointmentCount;
  return (
    <ListCard
      overline={rangeText(closure, useStaffPractice().offsets, format)}
      status={
        count > 0
          ? { tone: 'attention', label: t('booking.closures.affected', { count }) }
          : undefined
      }
      title={closure.reason ?? t('booking.closures.closed')}
      onPress={onPress}
    />
  );
}
