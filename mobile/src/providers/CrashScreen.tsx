import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, MessageView } from '@/components/common';
import { DesignProvider } from '@/components/layout';
import { palette, space } from '@/constants';
import { reportCrash, restartApp } from '@/services/crashes/reporter';

/** Replaces the whole app, with its providers, after a screen has thrown. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => reportCrash(error), [error]);
  return (
    <DesignProvider>
      <ScrollView contentContainerStyle={styles.page}>
        <MessageView
          icon="bandage-outline"
          title={t('records.crash.title')}
          message={t('records.crash.text')}
          action={{ label: t('app.notFound.action'), onPress: restartApp }}
        />
        <Button compact variant="quiet" label={t('common.retry')} onPress={() => void retry()} />
      </ScrollView>
    </DesignProvider>
  );
}

const styles = StyleSheet.create({
  page: {
    backgroundColor: palette.white,
    flexGrow: 1,
    paddingHorizontal: space.gutter,
    paddingVertical: 2 * space.air,
  },
});
