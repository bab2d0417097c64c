import { useEffect, useState } from 'react';

const CHECK_INTERVAL_MS = 3_600_000;

/**
 * Installs the service worker that opens the app with no network. A new release waits until the
 * user agrees to reload, so that it never replaces the code under a half-filled form.
 */
export function useAppUpdate(): (() => void) | null {
  const [ready, setReady] = useState<ServiceWorker | null>(null);

  useEffect(() => {
    if (__DEV__ || !('serviceWorker' in navigator)) return;
    let timer: ReturnType<typeof setInterval> | undefined;
    const watch = (registration: ServiceWorkerRegistration): void => {
      const noteWaiting = (): void => {
        if (registration.active && registration.waiting) setReady(registration.waiting);
      };
      const followInstall = (): void =>
        registration.installing?.addEventListener('statechange', noteWaiting);
      registration.addEventListener('updatefound', followInstall);
      followInstall();
      noteWaiting();
      timer = setInterval(() => void registration.update().catch(() => {}), CHECK_INTERVAL_MS);
    };
    navigator.serviceWorker
      .register('/app/service-worker.js')
      .then(watch)
      .catch(() => {});
    // Asks the browser not to clear the queue when the disk runs low.
    void navigator.storage.persisted().then((kept) => kept || navigator.storage.persist());
    return () => clearInterval(timer);
  }, []);

  if (!ready) return null;
  return () => {
    // Another tab may have let it take over already.
    if (ready.state !== 'installed') return location.reload();
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    ready.postMessage({ type: 'SKIP_WAITING' });
  };
}
