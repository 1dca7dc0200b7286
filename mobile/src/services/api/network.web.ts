// NetInfo listens to `navigator.connection` in Chromium, which does not tell every change.
export function onNetworkChange(listener: (connected: boolean) => void): () => void {
  const report = (): void => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
