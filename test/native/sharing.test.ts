import { afterEach, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { createSettableClock } from '../../dev/standIns/settableClock';
import { eventually } from '../acceptance/eventually';
import { provideNativeModule } from './support/nativeModules';

const sheet = provideNativeModule('RNShare', {
  open: jest.fn(async (_options: object) => ({ success: false, message: 'CANCELED' })),
  isBase64File: async () => false,
});
const printer = provideNativeModule('HtmlToPdf', {
  convert: jest.fn(async (_options: object) => ({ base64: 'JVBERi0=' })),
});

const CSV = { fileName: 'utmb-km.csv', text: '\uFEFFLa Flégère,−0:05\r\n' };
const CSV_URL = `data:text/comma-separated-values;base64,${Buffer.from(CSV.text).toString('base64')}`;
const PAGE = { fileName: 'utmb-km.pdf', html: '<p>UTMB</p>', paper: 'a4' } as const;

async function openSharing() {
  const clock = createSettableClock({ frozen: true });
  const { createPhoneSharing } = await import('../../apps/mobile/src/adapters/sharing');
  return { clock, ...createPhoneSharing(clock) };
}

afterEach(() => void jest.clearAllMocks());

test('closing the sheet is no error', async () => {
  const { shareLink } = await openSharing();
  expect(await shareLink({ url: 'https://pace.example.com', message: 'Follow me' })).toBe(
    'dismissed',
  );
});

test('a CSV goes as UTF-8, named as each system needs', async () => {
  const { shareCsv } = await openSharing();
  await shareCsv(CSV);
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  await shareCsv(CSV).finally(system.restore);

  expect(sheet.open.mock.calls.flat()).toMatchObject([
    { urls: [CSV_URL], filenames: ['utmb-km.csv'] },
    { url: CSV_URL, filename: 'utmb-km', useInternalStorage: true },
  ]);
});

test('a PDF that never comes gives up, and only then does the next one start', async () => {
  const { sharePdf, clock } = await openSharing();
  printer.convert.mockReturnValueOnce(new Promise(() => {}));
  const [stuck, next] = [sharePdf(PAGE), sharePdf({ ...PAGE, paper: 'letter' })];
  await eventually(async () => expect(printer.convert).toHaveBeenCalledTimes(1));

  clock.advance(30_000);
  await expect(stuck).rejects.toThrow('The PDF could not be made. Try again');
  await next;
  expect(printer.convert.mock.calls.flat()).toMatchObject([
    { width: 595, height: 842, padding: 34 },
    { width: 612, height: 792, padding: 34 },
  ]);
  expect(sheet.open.mock.calls.flat()).toMatchObject([
    { urls: ['data:application/pdf;base64,JVBERi0='], filenames: ['utmb-km.pdf'] },
  ]);
});
