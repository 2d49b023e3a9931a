import type { Unsubscribe } from '@pace/client/platform/device';

/** A line above the app, for trouble that only a browser can have. */
export function showNotice(text: string): Unsubscribe {
  const line = document.createElement('p');
  line.textContent = text;
  document.getElementById('notice')?.append(line);
  return () => line.remove();
}
