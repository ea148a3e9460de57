export function keepShell(): void {
  // Browsers offer service workers only over HTTPS and on localhost. Without one, the app needs the network to open.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const register = (): void =>
    void navigator.serviceWorker.register('/app/service-worker.js').catch(() => {});
  if (document.readyState === 'complete') register();
  else addEventListener('load', register);
}
