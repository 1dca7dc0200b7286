import { listAppointmentMoves, type Appointment } from '@vetpractice/contract/booking';
import type { Practice } from '@vetpractice/contract/practice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryView, Row, RowGroup } from '@/components/common';
import { useFormat, usePages } from '@/hooks';

/** Who did what to the appointment, the latest first. */
export function MoveRecord({
  visit,
  practice,
}: {
  visit: Appointment;
  practice: Practice;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const moves = usePages(listAppointmentMoves, { params: { id: visit.id }, query: { limit: 20 } });
  return (
    <QueryView query={moves}>
      {() => (
        <RowGroup title={t('booking.record.title')}>
          {moves.items.map(({ position, move, start, by, at }) => (
            <Row
              key={position}
              title={t(`booking.record.${move}`, { when: format.dateTime(start, practice) })}
              subtitle={[by, format.dateTime(at, practice)].filter(Boolean).join(' · ')}
            />
          ))}
          {moves.hasNextPage && (
            <Button variant="quiet" label={t('common.showMore')} onPress={moves.loadMore} />
          )}
        </RowGroup>
      )}
    </QueryView>
  );
}
