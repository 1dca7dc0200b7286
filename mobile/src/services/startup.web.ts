import { i18n } from '@/locales';

import { afterHome } from './afterHome';

/** Long enough for the first screen to have loaded what it needs. */
const PRECACHE_AFTER_MS = 3000;

function describePage(): void {
  document.documentElement.lang = i18n.language;
  document.title = i18n.t('app.name');
}
describePage();
i18n.on('languageChanged', describePage);

// Browsers have service workers only on https and localhost.
if (!__DEV__ && 'serviceWorker' in navigator) {
  afterHome(PRECACHE_AFTER_MS, () => {
    // Offline it fails, and the next start tries again.
    void Promise.allSettled([navigator.serviceWorker.register('/service-worker.js')]);
  });
}
