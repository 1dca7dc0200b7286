import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { isGoingBack, undoBrowserBack } from './backButton';

/** While there is a step before this one, going back opens it in place of leaving the page. */
export function usePreviousStep(open: (() => void) | undefined): void {
  const navigation = useNavigation();
  usePreventRemove(Boolean(open), ({ data: { action } }) => {
    if (!isGoingBack(action)) return navigation.dispatch(action);
    undoBrowserBack(action);
    open?.();
  });
}
