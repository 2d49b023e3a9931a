import type { Clock } from '@pace/client/platform/device';
import { PAGE_MARGIN_POINTS, PAPER_POINTS } from '@pace/core/export/paper';
import type { Paper } from '@pace/core/export/types';
import { Mutex } from 'async-mutex';
import { generatePDF } from 'react-native-html-to-pdf';

/** On iOS a page that fails to load never answers. */
const TIMEOUT_MS = 30_000;
const FAILURE = 'The PDF could not be made. Try again, or export a CSV.';

async function render(html: string, paper: Paper): Promise<string> {
  const { base64 } = await generatePDF({
    html,
    ...PAPER_POINTS[paper],
    // Android adds random digits to the name, so the bytes are shared under the real one instead.
    fileName: 'export',
    base64: true,
    // These are for iOS, whose paper is cream by default. Android follows the page's style sheet.
    padding: PAGE_MARGIN_POINTS,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
  if (!base64) throw new Error('The PDF is empty.');
  return base64;
}

/** The maker gives base64, one job at a time: the native module remembers only its latest caller. */
export function createPdfMaker(clock: Clock): (html: string, paper: Paper) => Promise<string> {
  const mutex = new Mutex();
  const renderInTime = (html: string, paper: Paper): Promise<string> =>
    new Promise((resolve, reject) => {
      const fail = (cause?: unknown): void => reject(new Error(FAILURE, { cause }));
      const cancelTimer = clock.after(TIMEOUT_MS, fail);
      void render(html, paper).then(resolve, fail).finally(cancelTimer);
    });
  return (html, paper) => mutex.runExclusive(() => renderInTime(html, paper));
}
