import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { i18n } from '@/locales';

import { undoBrowserBack } from '../layout/backButton';
import { confirm } from '../modal';
import { useUnloadWarning } from './useUnloadWarning';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('common.leave.title'),
    message: i18n.t('common.leave.message'),
    cancelLabel: i18n.t('common.leave.stay'),
    confirmLabel: i18n.t('common.leave.discard'),
    destructive: true,
  });
}

/** Asks before the screen is left while it holds unsaved input. */
export function useLeaveWarning(unsaved: boolean): void {
  const navigation = useNavigation();
  useUnloadWarning(unsaved);
  usePreventRemove(unsaved, ({ data }) => {
    undoBrowserBack(data.action);
    void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });
}
