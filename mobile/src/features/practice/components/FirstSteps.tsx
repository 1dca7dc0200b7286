import { listSlotTemplates } from '@vetpractice/contract/booking';
import { listDocumentTemplates } from '@vetpractice/contract/documents';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, RowGroup, Section, StatusPill } from '@/components/common';
import { measure } from '@/constants';
import { useRead, useStaffLink } from '@/hooks';

import { MENU_ICONS } from '../services/menu';

/** Leads the manager of a new practice through its set-up, until it has hours and its own documents. */
export function FirstSteps(): ReactElement | null {
  const { t } = useTranslation();
  const { manager, practice } = useStaffLink();
  const request = { query: { practiceId: practice.id } };
  const hours = useRead(listSlotTemplates, request, { enabled: manager }).data;
  const templates = useRead(listDocumentTemplates, request, { enabled: manager }).data;
  if (!manager || !hours || !templates) return null;

  const open = hours.items.length > 0;
  const reviewed = !templates.items.some(({ sample }) => sample);
  if (open && reviewed) return null;
  const steps = [
    { page: 'hours', done: open },
    { page: 'templates', done: reviewed },
    { page: 'practice', done: Boolean(practice.address && practice.taxNumber) },
    { page: 'team', done: false },
    { page: 'displays', done: false },
    { page: 'invite', done: false },
  ] as const;
  return (
    <View style={styles.column}>
      <Section title={t('practice.firstSteps')}>
        <RowGroup>
          {steps.map(({ page, done }) => (
            <Row
              key={page}
              icon={MENU_ICONS[page]}
              title={t(`practice.menu.${page}.title`)}
              subtitle={t(`practice.menu.${page}.hint`)}
              trailing={done && <StatusPill tone="good" label={t('common.done')} />}
              onPress={() => router.push(`/staff/${page}`)}
            />
          ))}
        </RowGroup>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', maxWidth: measure.column, width: '100%' },
});
