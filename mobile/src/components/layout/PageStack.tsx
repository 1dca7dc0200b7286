import { Stack } from 'expo-router';

const OPTIONS = { headerShown: false };

/** A stack of the routes below a layout. Each page draws its own top bar. */
export function PageStack(): React.JSX.Element {
  return <Stack screenOptions={OPTIONS} />;
}
