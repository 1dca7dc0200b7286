import {
  createDisplay,
  getCheckinSecret,
  listDisplays,
  newDisplaySchema,
  type ReceptionDisplay,
  revokeDisplay,
} from '@vetpractice/contract/checkin';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, PillButton, QueryView, Row, RowGroup, Text } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { Page, Split } from '@/components/layout';
import { confirm } from '@/components/modal';
import { useFormat, useRead, useStaffPractice, useWrite } from '@/hooks';
import { signOut } from '@/services/signOut';

import { CodePoster } from '../components/display/CodePoster';
import { displayToken } from '../services/displayToken';

async function becomeDisplay(token: string): Promise<void> {
  await displayToken.keep(token);
  await signOut();
  router.replace('/display');
}

function NewDisplay({ practiceId }: { practiceId: string }): ReactElement {
  const { t } = useTranslation();
  const create = useWrite(createDisplay, { refresh: false });
  const form = useSchemaForm({
    schema: newDisplaySchema,
    defaultValues: { name: t('checkin.displays.usualName') as string },
    submit: ({ name }) => create.run({ body: { practiceId, name } }),
    onSaved: ({ token }) => void becomeDisplay(token),
    warnOnLeave: false,
  });
  return (
    <Card variant="group" title={t('checkin.displays.newTitle')}>
      <Text variant="secondary">{t('checkin.displays.newText')}</Text>
      <form.AppField name="name">
        {(field) => <field.TextField label={t('checkin.displays.name')} />}
      </form.AppField>
      <SubmitButton form={form} icon="tv-outline" label={t('checkin.displays.start')} />
    </Card>
  );
}

function DisplayRow({ id, name, createdAt }: ReceptionDisplay): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const revoke = useWrite(revokeDisplay);
  const label = t('checkin.displays.revoke');
  async function ask(): Promise<void> {
    const title = t('checkin.displays.revokeTitle', { name });
    const message = t('checkin.displays.revokeText');
    if (await confirm({ title, message, confirmLabel: label, destructive: true })) {
      await revoke.run({ params: { id } });
    }
  }
  return (
    <Row
      icon="tv-outline"
      title={name}
      subtitle={t('checkin.displays.since', { when: format.stamp(createdAt) })}
      trailing={
        <PillButton
          outlined
          label={label}
          accessibilityLabel={`${label}: ${name}`}
          onPress={() => void ask()}
        />
      }
    />
  );
}

export function DisplaysScreen(): ReactElement {
  const { t } = useTranslation();
  const practice = useStaffPractice();
  const secret = useRead(getCheckinSecret, { params: { id: practice.id } }, { persist: false });
  const displays = useRead(listDisplays, { query: { practiceId: practice.id } });
  const todaysCode = (
    <Card variant="cream">
      <QueryView query={secret}>
        {(reply) => <CodePoster practice={{ ...practice, ...reply }} qrSize={220} />}
      </QueryView>
    </Card>
  );
  return (
    <Page title={t('checkin.displays.title')}>
      <Split side={todaysCode}>
        <NewDisplay practiceId={practice.id} />
        <QueryView query={displays}>
          {({ items }) =>
            items.length > 0 && (
              <RowGroup title={t('checkin.displays.running')}>
                {items.map((display) => (
                  <DisplayRow key={display.id} {...display} />
                ))}
              </RowGroup>
            )
          }
        </QueryView>
      </Split>
    </Page>
  );
}
