import { REMINDER_KINDS } from '@vetpractice/contract/reminders';
import type { ReminderKind, ReminderSettings } from '@vetpractice/contract/reminders';
import { timeOfDaySchema, type TimeOfDay } from '@vetpractice/contract/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Row, RowGroup, Text, Toggle } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { Sheet } from '@/components/modal';

import { KIND_ICONS } from './kindIcons';

const timeInput = z.object({ time: timeOfDaySchema });

interface TimeSheetProps {
  kind: ReminderKind;
  time: TimeOfDay;
  onSave: (time: TimeOfDay) => void;
  onClose: () => void;
}

function TimeSheet({ kind, time, onSave, onClose }: TimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: timeInput,
    defaultValues: { time },
    warnOnLeave: false,
    submit: (values) => {
      onSave(values.time);
      onClose();
    },
  });
  return (
    <Sheet title={t(`reminders.kinds.${kind}.title`)} onClose={onClose}>
      <Text variant="secondary">{t(`reminders.kinds.${kind}.when`)}</Text>
      <form.AppField name="time">
        {(field) => <field.TimeField label={t('reminders.time')} help={t('reminders.timesNote')} />}
      </form.AppField>
      <SubmitButton form={form} label={t('common.save')} />
    </Sheet>
  );
}

interface ReminderTimesProps {
  settings: ReminderSettings;
  onChange: (settings: ReminderSettings) => void;
}

export function ReminderTimes({ settings, onChange }: ReminderTimesProps): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<ReminderKind>();
  const change = (kind: ReminderKind, choice: Partial<ReminderSettings[ReminderKind]>): void =>
    onChange({ ...settings, [kind]: { ...settings[kind], ...choice } });
  return (
    <>
      <RowGroup title={t('reminders.times')}>
        {REMINDER_KINDS.map((kind) => (
          <Row
            key={kind}
            icon={KIND_ICONS[kind]}
            title={t(`reminders.kinds.${kind}.title`)}
            subtitle={t(`reminders.kinds.${kind}.when`)}
            trailing={
              <Text variant="rowTitle" color="deepBlue">
                {settings[kind].time}
              </Text>
            }
            onPress={() => setEditing(kind)}
            control={
              <Toggle
                label={t(`reminders.kinds.${kind}.title`)}
                value={settings[kind].on}
                onChange={(on) => change(kind, { on })}
              />
            }
          />
        ))}
      </RowGroup>
      {editing && (
        <TimeSheet
          kind={editing}
          time={settings[editing].time}
          onSave={(time) => change(editing, { time })}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
