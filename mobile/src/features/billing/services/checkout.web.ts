import type { OnlineMethod } from '@vetpractice/contract/billing';

export const RETURN_TO: 'app' | 'web' = 'web';

export function worksOnDevice(method: OnlineMethod): boolean {
  return method !== 'apple_pay' || 'ApplePaySession' in window;
}

/**
 * Browsers block a window that opens after a request, so this tab goes to the checkout and is led
 * back. Resolves only if Back restores the page as it was left.
 */
export function openCheckout(url: string, _method: OnlineMethod): Promise<void> {
  return new Promise((resolve) => {
    window.addEventListener('pageshow', () => resolve(), { once: true });
    window.location.assign(url);
  });
}
