import type { Sharing } from '@pace/client/platform/device';

const PRINT_FRAME_ID = 'print-frame';
/** Safari reads the file only once its user has agreed to the download. */
const DOWNLOAD_LIFETIME_MS = 60_000;

async function copyLink(url: string): Promise<'copied'> {
  try {
    await navigator.clipboard.writeText(url);
    return 'copied';
  } catch (cause) {
    throw new Error('This browser would not copy the link. Select it and copy it.', { cause });
  }
}

export const browserSharing: Sharing = {
  async shareLink({ url, message }) {
    if (!('share' in navigator)) return copyLink(url);
    try {
      await navigator.share({ url, text: message });
      return 'shared';
    } catch (error) {
      const isDismissed = error instanceof DOMException && error.name === 'AbortError';
      return isDismissed ? 'dismissed' : copyLink(url);
    }
  },

  async shareCsv({ fileName, text }) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
  },

  /** The paper's size travels in the page's own style sheet. */
  async sharePdf({ fileName, html }) {
    // Phones go on reading the frame after `print` returns, so it stays until the next job.
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });

    // "Save as PDF" names the file after the tab.
    const tabTitle = document.title;
    document.title = fileName.replace(/\.pdf$/, '');
    frame.contentWindow?.print();
    document.title = tabTitle;
  },
};
