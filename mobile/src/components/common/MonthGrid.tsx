import { addDays, type CalendarDate, weekdayOf } from '@vetpractice/contract/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { corner, measure, palette, space } from '@/constants';
import { useFormat } from '@/hooks/useFormat';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MonthGridProps {
  /** Any day of the month shown. */
  month: CalendarDate;
  /** Is given the first day of the other month. */
  onMonthChange: (first: CalendarDate) => void;
  value: CalendarDate | null | undefined;
  onChange: (date: CalendarDate) => void;
  today?: CalendarDate;
  min?: CalendarDate;
  max?: CalendarDate;
  /** Days with a dot. */
  marked?: ReadonlySet<CalendarDate>;
  /** Only days with a dot can be chosen. */
  markedOnly?: boolean;
}

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const firstOf = (date: CalendarDate): CalendarDate => `${date.slice(0, 7)}-01`;

function monthAround(date: CalendarDate): { from: CalendarDate; to: CalendarDate } {
  const from = firstOf(date);
  return { from, to: addDays(firstOf(addDays(from, 31)), -1) };
}

export function MonthGrid({
  month,
  onMonthChange,
  value,
  onChange,
  today,
  min = '1900-01-01',
  max = '2199-12-31',
  marked,
  markedOnly,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { from, to } = monthAround(month);
  const blanks = weekdayOf(from) - 1;
  const weeks = Math.ceil((blanks + Number(to.slice(8))) / 7);

  const dayCell = (date: CalendarDate): ReactElement => {
    if (date < from || date > to) return <View key={date} style={styles.cell} />;
    const chosen = date === value;
    const hasDot = marked?.has(date) ?? false;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={chosen}
        aria-label={format.date(date, 'long')}
        disabled={date < min || date > max || (markedOnly && !hasDot)}
        onPress={() => onChange(date)}
        style={[styles.cell, styles.dayCell]}
      >
        <View style={[styles.day, date === today && styles.today, chosen && styles.chosen]}>
          <Text variant={chosen || hasDot ? 'label' : 'control'} maxFontSizeMultiplier={1.4}>
            {Number(date.slice(8))}
          </Text>
        </View>
        <View style={[styles.dot, hasDot && styles.dotShown]} />
      </Touchable>
    );
  };

  return (
    <Card variant="filled" style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('common.previousMonth')}
          disabled={from <= min}
          onPress={() => onMonthChange(firstOf(addDays(from, -1)))}
        />
        <Text variant="cardTitle" centered aria-live="polite">
          {format.date(from, 'month')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('common.nextMonth')}
          disabled={to >= max}
          onPress={() => onMonthChange(addDays(to, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} style={styles.cell}>
            <Text variant="caption" maxFontSizeMultiplier={1.4}>
              {format.weekday(weekday, 'weekdayShort')}
            </Text>
          </View>
        ))}
      </View>
      <View role="radiogroup" aria-label={format.date(from, 'month')}>
        {Array.from({ length: weeks }, (_, week) => (
          <View key={week} style={styles.row}>
            {WEEKDAYS.map((weekday) => dayCell(addDays(from, week * 7 + weekday - 1 - blanks)))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xxs, padding: space.sm },
  row: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
  cell: { alignItems: 'center', flex: 1 },
  dayCell: { gap: space.hair, justifyContent: 'flex-end', minHeight: measure.target },
  day: {
    alignItems: 'center',
    borderRadius: corner.round,
    justifyContent: 'center',
    minHeight: measure.chip,
    minWidth: measure.chip,
  },
  today: { borderColor: palette.periwinkle, borderWidth: 1.5 },
  chosen: { backgroundColor: palette.periwinkle },
  dot: { borderRadius: corner.round, height: 5, width: 5 },
  dotShown: { backgroundColor: palette.deepBlue },
});
