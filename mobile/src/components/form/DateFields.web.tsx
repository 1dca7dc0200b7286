import { dateAt, dateSchema } from '@vetpractice/contract/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { deviceOffsets, now } from '@/utils/clock';
import { parseDate, parseTime } from '@/utils/parse';

import { IconButton, MonthGrid } from '../common';
import { Sheet } from '../modal';
import { useBinding } from './binding';
import type { FieldProps } from './FieldFrame';
import { ParsedField } from './ParsedField';

/** At a desk, typing a date is quicker than picking it, so the calendar is only an offer. */
export function DateField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, onChange } = useBinding<string | null | undefined>();
  const [month, setMonth] = useState<string>();
  const today = dateAt(now(), deviceOffsets(now()));
  const open = (): void => setMonth(dateSchema.safeParse(value).data ?? today);
  return (
    <>
      <ParsedField
        {...props}
        autoComplete="off"
        placeholder={t('common.field.example', { example: format.date(today) })}
        parse={(typed) => parseDate(typed, format.language)}
        show={format.date}
        suffix={
          !props.disabled && (
            <IconButton
              icon="calendar-outline"
              color="deepBlue"
              label={t('common.openCalendar')}
              onPress={open}
            />
          )
        }
      />
      {month !== undefined && (
        <Sheet title={props.label} onClose={() => setMonth(undefined)}>
          <MonthGrid
            month={month}
            onMonthChange={setMonth}
            today={today}
            value={value}
            onChange={(date) => {
              onChange(date);
              setMonth(undefined);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

export function TimeField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ParsedField
      {...props}
      autoComplete="off"
      placeholder={t('common.field.example', { example: '09:30' })}
      parse={parseTime}
      show={String}
    />
  );
}
