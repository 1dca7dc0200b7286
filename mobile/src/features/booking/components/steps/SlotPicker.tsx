import { listFreeDays, listSlots, type Slot } from '@vetpractice/contract/booking';
import type { Practice } from '@vetpractice/contract/practice';
import { dateAt, type CalendarDate } from '@vetpractice/contract/time';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Callout,
  Card,
  ChipGroup,
  MessageView,
  MonthGrid,
  QueryView,
  Row,
  Section,
  Text,
} from '@/components/common';
import { space } from '@/constants';
import { useFormat, useMode, useNow, usePages, useRead } from '@/hooks';

import { PhoneButton } from '../PhoneButton';

interface SlotPickerProps {
  practice: Practice;
  chosen?: Slot;
  /** The slot that a visit is being moved out of. */
  leaving?: string | null;
  /** Why the last choice could not be had. */
  notice?: string;
  onPick: (slot: Slot) => void;
}

const FRESH = { persist: false, staleTime: 0 };

function DaySlots({
  practice,
  day,
  chosen,
  leaving,
  onPick,
}: SlotPickerProps & { day: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const slots = usePages(
    listSlots,
    { query: { practiceId: practice.id, from: day, to: day } },
    FRESH,
  );
  // Two vets free at the same time are one choice.
  const offered = slots.items
    .filter((slot) => slot.start > now && slot.id !== leaving)
    .filter((slot, index, all) => slot.start !== all[index - 1]?.start);
  const zone = offered[0] && format.zone(offered[0].start, practice);
  return (
    <Section title={format.date(day, 'long')}>
      {Boolean(zone) && <Text variant="caption">{zone}</Text>}
      <QueryView query={slots}>
        {() =>
          offered.length === 0 ? (
            <Text variant="secondary">{t('booking.time.dayFull')}</Text>
          ) : (
            <ChipGroup
              label={t('booking.time.free')}
              options={offered.map((slot) => ({
                value: slot,
                label: format.time(slot.start, practice.offsets),
              }))}
              value={offered.find((slot) => slot.id === chosen?.id)}
              onChange={onPick}
            />
          )
        }
      </QueryView>
      {slots.hasNextPage && (
        <Button variant="quiet" label={t('common.showMore')} onPress={slots.loadMore} />
      )}
    </Section>
  );
}

function NothingFree({ practice }: { practice: Practice }): ReactElement {
  const { t } = useTranslation();
  const forStaff = useMode() === 'staff';
  const toHours = { label: t('booking.hours.title'), onPress: () => router.push('/staff/hours') };
  return (
    <>
      <MessageView
        icon="calendar-outline"
        title={t('booking.time.none')}
        message={t(forStaff ? 'booking.time.noneStaff' : 'booking.time.noneOwner')}
        action={forStaff ? toHours : undefined}
      />
      {!forStaff && <PhoneButton phone={practice.phone} />}
    </>
  );
}

/** The earliest slot, then the month with a dot on each day that has one, then that day's times. */
export function SlotPicker(props: SlotPickerProps): ReactElement {
  const { practice, chosen, leaving, notice, onPick } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const today = dateAt(useNow(), practice.offsets);
  const free = useRead(listFreeDays, { query: { practiceId: practice.id } }, FRESH);
  const [picked, setPicked] = useState(chosen && dateAt(chosen.start, practice.offsets));
  const [month, setMonth] = useState<CalendarDate>();
  return (
    <>
      {notice && <Callout tone="bad" title={notice} message={t('booking.time.chooseAnother')} />}
      <QueryView query={free}>
        {({ days, earliest }) => {
          const day = picked && days.includes(picked) ? picked : days[0];
          if (!earliest || !day) return <NothingFree practice={practice} />;
          return (
            <>
              {earliest.id !== leaving && (
                <Card variant="cream" style={styles.earliest}>
                  <Row
                    icon="flash-outline"
                    title={format.dateTime(earliest.start, practice)}
                    subtitle={t('booking.time.earliest')}
                    onPress={() => onPick(earliest)}
                  />
                </Card>
              )}
              <MonthGrid
                month={month ?? day}
                onMonthChange={setMonth}
                value={day}
                onChange={setPicked}
                today={today}
                min={today}
                max={days.at(-1)}
                marked={new Set(days)}
                markedOnly
              />
              <DaySlots {...props} day={day} />
            </>
          );
        }}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ earliest: { paddingVertical: space.xxs } });
