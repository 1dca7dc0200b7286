import { listRequests } from '@vetpractice/contract/booking';
import { addDays, type CalendarDate } from '@vetpractice/contract/time';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, MonthGrid, PillButton } from '@/components/common';
import { Inline, useIsWide } from '@/components/layout';
import { Sheet } from '@/components/modal';
import { useFormat, useRead, useStaffPractice } from '@/hooks';

const COUNTED_REQUESTS = 20;

export function showDay(date: CalendarDate, today: CalendarDate): void {
  // Without a date the board follows the clock past midnight.
  router.setParams({ date: date === today ? undefined : date });
}

export function BoardHeader({ date, today }: Record<'date' | 'today', CalendarDate>): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const format = useFormat();
  const { id: practiceId } = useStaffPractice();
  const { data: requests } = useRead(listRequests, {
    query: { practiceId, limit: COUNTED_REQUESTS },
  });
  const [month, setMonth] = useState<CalendarDate>();
  const open = requests?.items.length
    ? ` (${requests.items.length}${requests.next ? '+' : ''})`
    : '';
  return (
    <Inline justify="space-between" gap="xxs">
      <Inline gap="none" wrap={false} style={styles.group}>
        <IconButton
          icon="chevron-back"
          label={t('checkin.board.dayBefore')}
          onPress={() => showDay(addDays(date, -1), today)}
        />
        <PillButton
          icon="calendar-outline"
          label={format.date(date, wide ? 'long' : 'day')}
          onPress={() => setMonth(date)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('checkin.board.dayAfter')}
          onPress={() => showDay(addDays(date, 1), today)}
        />
      </Inline>
      <Inline gap="xs" style={styles.group}>
        {date !== today && (
          <PillButton label={t('checkin.board.toToday')} onPress={() => showDay(today, today)} />
        )}
        <PillButton
          outlined={!open}
          icon={open ? 'notifications' : undefined}
          label={t('checkin.board.requests') + open}
          onPress={() => router.push('/staff/requests')}
        />
        <PillButton
          outlined
          icon="call-outline"
          label={t('checkin.board.book')}
          onPress={() => router.push('/staff/book')}
        />
        <PillButton
          outlined
          icon="qr-code-outline"
          label={t('checkin.board.code')}
          onPress={() => router.push('/staff/displays')}
        />
      </Inline>
      {month !== undefined && (
        <Sheet title={t('common.chooseDate')} onClose={() => setMonth(undefined)}>
          <MonthGrid
            month={month}
            onMonthChange={setMonth}
            value={date}
            today={today}
            onChange={(chosen) => {
              setMonth(undefined);
              showDay(chosen, today);
            }}
          />
        </Sheet>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ group: { flexShrink: 1 } });
