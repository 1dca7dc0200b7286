// Crashlytics has no web version. The browser's console shows the error.

export function reportCrash(): void {}

export function restartApp(): void {
  window.location.assign('/');
}
