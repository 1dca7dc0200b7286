import type { OnlineMethod } from '@vetpractice/contract/billing';
import { dismissBrowser, openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

export const RETURN_TO: 'app' | 'web' = 'app';

/** Each wallet works only in its maker's browser. */
export function worksOnDevice(method: OnlineMethod): boolean {
  return method !== (Platform.OS === 'ios' ? 'google_pay' : 'apple_pay');
}

/** Resolves once the owner is back in the app, whether or not they paid. */
export async function openCheckout(url: string, method: OnlineMethod): Promise<void> {
  if (method !== 'apple_pay') {
    await openAuthSessionAsync(url, 'vetpractice://invoice');
    return;
  }
  // Apple Pay needs the full in-app Safari, which a link back to the app does not close.
  const link = Linking.addEventListener('url', () => void dismissBrowser());
  await openBrowserAsync(url).finally(() => link.remove());
}
