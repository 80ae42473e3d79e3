/** Installing fetches every screen, which must not compete with the first one. */
const AFTER_START_UP_MS = 1000;

/**
 * Installs the service worker, which keeps the app for offline use, and has it look for a new release whenever the
 * page comes back into view. The page never reloads itself, since that could lose what is being typed: a release
 * that has been fetched runs from the next time the app is opened.
 */
export function keepUpToDate(): void {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;

  const check = () => {
    if (document.visibilityState !== 'visible') return;
    navigator.serviceWorker
      .register('/sw.js')
      .then((registration) => registration.update())
      // Out of reach for now: the next check tries again.
      .catch(() => {});
  };
  window.addEventListener('load', () => setTimeout(check, AFTER_START_UP_MS));
  window.addEventListener('online', check);
  document.addEventListener('visibilitychange', check);
}
