import { useWindowDimensions } from 'react-native';

import { useFontScale } from './fontScale';

/** In a window this many points wide at the usual text size, long words break beside a picture. */
const CRAMPED_BELOW = 260;

/** Whether text is so large for this window that it needs each line to itself. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useFontScale() < CRAMPED_BELOW;
}
