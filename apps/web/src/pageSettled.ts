const QUIET_MS = 1500;

/** Resolves once the page has stopped loading its own files, and a weak signal has room for more. */
export function pageSettled(): Promise<void> {
  return new Promise((resolve) => {
    const observer = new PerformanceObserver((loaded) => {
      if (!loaded.getEntries().some(({ name }) => name.includes('/assets/'))) return;
      clearTimeout(quiet);
      quiet = setTimeout(settle, QUIET_MS);
    });
    const settle = (): void => {
      observer.disconnect();
      resolve();
    };
    let quiet = setTimeout(settle, QUIET_MS);
    observer.observe({ type: 'resource' });
  });
}
