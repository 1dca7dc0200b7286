import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { dateAt } from '@vetpractice/contract/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { measure, space } from '@/constants';
import { useStableCallback } from '@/hooks';
import { useFormat } from '@/hooks/useFormat';
import { deviceOffsets, now } from '@/utils/clock';

import { Button, Icon, IconButton, Text, Touchable } from '../common';
import { useBinding } from './binding';
import { fieldBox, FieldFrame, type FieldProps } from './FieldFrame';

// The picker works in UTC, so that the phone's zone can't move a date or a time.
const MODES = {
  date: {
    icon: 'calendar-outline',
    prompt: 'common.chooseDate',
    initial: () => dateAt(now(), deviceOffsets(now())),
    toDate: (value: string) => new Date(`${value}T12:00:00Z`),
    fromDate: (date: Date) => date.toISOString().slice(0, 10),
  },
  time: {
    icon: 'time-outline',
    prompt: 'common.chooseTime',
    initial: () => '09:00',
    toDate: (value: string) => new Date(`2000-01-01T${value}:00Z`),
    fromDate: (date: Date) => date.toISOString().slice(11, 16),
  },
} as const;

/** Android's picker is a dialog with buttons of its own; on iOS it is a wheel under the field. */
const IS_DIALOG = Platform.OS === 'android';

function PickerField({ mode, ...frame }: FieldProps & { mode: 'date' | 'time' }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, onChange, error } = useBinding<string | null | undefined>();
  const [open, setOpen] = useState(false);
  const { icon, prompt, initial, toDate, fromDate } = MODES[mode];
  const text = value && mode === 'date' ? format.date(value) : value;
  const shown = value || initial();
  // A new function makes Android's open dialog jump back to `shown`.
  const onPicked = useStableCallback(({ type }: DateTimePickerEvent, date?: Date) => {
    if (IS_DIALOG) setOpen(false);
    if (type === 'set' && date) onChange(fromDate(date));
  });

  return (
    <FieldFrame {...frame} error={error}>
      <View style={[fieldBox.box, open && fieldBox.focused, Boolean(error) && fieldBox.invalid]}>
        <Touchable
          aria-label={frame.label}
          aria-valuetext={text || t(prompt)}
          disabled={frame.disabled}
          onPress={() => {
            Keyboard.dismiss();
            setOpen(!open);
          }}
          style={styles.opener}
        >
          <Icon name={icon} color="deepBlue" />
          <Text variant="input" color={text ? 'ink' : 'grey'}>
            {text || t(prompt)}
          </Text>
        </Touchable>
        {Boolean(value) && frame.optional && !frame.disabled && (
          <IconButton
            icon="close-circle"
            color="grey"
            label={t('common.clearText')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {open && (
        <DateTimePicker
          testID={`${mode}-picker`}
          mode={mode}
          display={IS_DIALOG ? 'default' : 'spinner'}
          locale={format.language === 'de' ? 'de-DE' : 'en-GB'}
          timeZoneName="UTC"
          value={toDate(shown)}
          onChange={onPicked}
        />
      )}
      {open && !IS_DIALOG && (
        <Button
          compact
          variant="secondary"
          label={t('common.done')}
          onPress={() => {
            onChange(shown);
            setOpen(false);
          }}
        />
      )}
    </FieldFrame>
  );
}

/** Holds `YYYY-MM-DD`. */
export function DateField(props: FieldProps): ReactElement {
  return <PickerField mode="date" {...props} />;
}

/** Holds `HH:mm`. */
export function TimeField(props: FieldProps): ReactElement {
  return <PickerField mode="time" {...props} />;
}

const styles = StyleSheet.create({
  opener: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    minHeight: measure.target,
    padding: space.lg,
  },
});
