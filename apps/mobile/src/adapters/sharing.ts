import type { Clock, Sharing } from '@pace/client/platform/device';
import { fromByteArray } from 'base64-js';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { createPdfMaker } from './pdf';

/** Before version 10, Android knows no extension for `text/csv`. iOS goes by the file's name. */
const CSV_TYPE = 'text/comma-separated-values';

async function shareFile(fileName: string, type: string, base64: string): Promise<void> {
  await Share.open({
    url: `data:${type};base64,${base64}`,
    type,
    // Android adds the type's extension by itself.
    filename: Platform.OS === 'android' ? fileName.replace(/\.\w+$/, '') : fileName,
    // The library's FileProvider covers the internal cache, but not its default, the external one.
    useInternalStorage: true,
    failOnCancel: false,
  });
}

export function createPhoneSharing(clock: Clock): Sharing {
  const makePdf = createPdfMaker(clock);
  return {
    async shareLink({ url, message }) {
      const { success } = await Share.open({ url, message, failOnCancel: false });
      return success ? 'shared' : 'dismissed';
    },
    shareCsv: ({ fileName, text }) =>
      shareFile(fileName, CSV_TYPE, fromByteArray(new TextEncoder().encode(text))),
    sharePdf: async ({ fileName, html, paper }) =>
      shareFile(fileName, 'application/pdf', await makePdf(html, paper)),
  };
}
