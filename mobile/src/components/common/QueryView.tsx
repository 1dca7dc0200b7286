import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { errorText, hasCode } from '@/services/api';

import { Callout } from './Callout';
import { Icon } from './Icon';
import { MessageView, WaitView } from './StateViews';
import { Text } from './Text';

/** What `useRead` and `usePages` have in common. */
export interface ReadState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

/** In place of a read that has no data: still loading, offline or failed. */
export function NoDataView({ query }: { query: ReadState }): ReactElement {
  const { t } = useTranslation();
  if (!query.error) return <WaitView />;
  const offline = hasCode(query.error, 'offline');
  return (
    <MessageView
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(offline ? 'common.offlineTitle' : 'common.failedTitle')}
      message={offline ? t('common.offlineMessage') : errorText(query.error)}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}

function UpdatedStamp({ at }: { at: string | number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  return (
    <View style={styles.stamp}>
      <Icon name={online ? 'sync-outline' : 'cloud-offline-outline'} size={14} color="grey" />
      <Text variant="caption">{t('common.lastUpdated', { when: format.stamp(at) })}</Text>
    </View>
  );
}

interface FreshnessProps {
  query: ReadState;
  /** Shows the last-updated stamp always, not only when the data may be old. */
  stamped?: boolean;
}

/** Stands above data that could not be refreshed. */
export function Freshness({ query, stamped }: FreshnessProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  if (query.data === undefined || !query.dataUpdatedAt) return null;
  if (query.error && !hasCode(query.error, 'offline')) {
    return (
      <Callout
        tone="attention"
        title={t('common.refreshFailed')}
        message={t('common.lastUpdated', { when: format.stamp(query.dataUpdatedAt) })}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return stamped || !online || query.error ? <UpdatedStamp at={query.dataUpdatedAt} /> : null;
}

interface QueryViewProps<Data> extends FreshnessProps {
  query: ReadState<Data>;
  children: (data: Data) => ReactNode;
}

/** A read's loading, offline and failed states around whatever shows its data. */
export function QueryView<Data>({ query, stamped, children }: QueryViewProps<Data>): ReactElement {
  if (query.data === undefined) return <NoDataView query={query} />;
  return (
    <>
      <Freshness query={query} stamped={stamped} />
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  stamp: { alignItems: 'center', flexDirection: 'row', gap: space.xs, justifyContent: 'center' },
});
