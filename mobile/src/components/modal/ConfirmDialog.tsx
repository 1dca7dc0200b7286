import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { corner, floatShadow, measure, palette, space } from '@/constants';
import { onSignOut } from '@/services/session';

import { Button, Text } from '../common';
import { Scrim } from './Scrim';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useOpenQuestion = create<{ open?: Question & { answer: (yes: boolean) => void } }>(
  () => ({}),
);

// It may name a patient, and would stay open over Welcome.
onSignOut(() => useOpenQuestion.getState().open?.answer(false));

/** Asks in a dialog, and resolves to whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  useOpenQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useOpenQuestion.setState({ open: undefined });
      resolve(yes);
    };
    useOpenQuestion.setState({ open: { ...question, answer } });
  });
}

export function ConfirmDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { open } = useOpenQuestion();
  if (!open) return null;
  return (
    <Scrim label={open.title} onClose={() => open.answer(false)}>
      <ScrollView contentContainerStyle={styles.centre}>
        <View style={styles.dialog}>
          <Text variant="cardTitle" heading={2} centered>
            {open.title}
          </Text>
          {Boolean(open.message) && (
            <Text variant="secondary" centered>
              {open.message}
            </Text>
          )}
          <View style={styles.buttons}>
            <Button
              variant="outline"
              label={open.cancelLabel ?? t('common.cancel')}
              onPress={() => open.answer(false)}
              style={styles.button}
            />
            <Button
              variant={open.destructive ? 'danger' : 'primary'}
              label={open.confirmLabel}
              onPress={() => open.answer(true)}
              style={styles.button}
            />
          </View>
        </View>
      </ScrollView>
    </Scrim>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', padding: space.gutter },
  dialog: {
    backgroundColor: palette.white,
    borderRadius: corner.sheet,
    boxShadow: floatShadow,
    gap: space.sm,
    maxWidth: measure.dialog,
    padding: space.gutter,
    paddingTop: space.section,
    width: '100%',
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, marginTop: space.lg },
  button: { flexBasis: 140, flexGrow: 1 },
});
