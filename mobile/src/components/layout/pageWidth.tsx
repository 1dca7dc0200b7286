import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';

import { measure } from '@/constants';

import { useFontScale } from '../common/fontScale';

const UsesWidth = createContext(false);

/** The pages inside use a wide screen's width; all others stay a centred column. */
export function WidePages({ children }: { children: ReactNode }): ReactElement {
  return <UsesWidth value>{children}</UsesWidth>;
}

/** Whether this page has room for things side by side. */
export function useIsWide(): boolean {
  const width = useWindowDimensions().width / useFontScale();
  return use(UsesWidth) && width >= measure.wideFrom;
}

export function useColumnStyle(narrow = false): ViewStyle {
  const maxWidth = use(UsesWidth) && !narrow ? measure.desk : measure.column;
  return { alignSelf: 'center', maxWidth, width: '100%' };
}
