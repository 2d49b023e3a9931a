import { MS_PER_DAY } from '@pace/core/time/instant';
import { Unzip, UnzipInflate } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { InputError } from './inputError';
import { requireWithinLimit } from './limits';
import type { Sheet } from './table';
import { formatSeconds } from './seconds';

const MAX_UNPACKED_MB = 250;
/** Small, because a byte can unpack to a thousand. */
const CHUNK_BYTES = 16_384;
/** Day 0 of Excel's two date systems. A duration is stored as a date just after it. */
const EPOCHS_MS = [Date.UTC(1899, 11, 30), Date.UTC(1904, 0, 1)];
const FILLED_CELL = /\sr=["']([A-Z]+)(\d+)["'][^/>]{0,100}>/g;
const LONGEST_DURATION_MS = 365 * MS_PER_DAY;

/** The parser fills the whole grid up to the furthest cell, however few cells there are. */
function createGridGuard(): (xml: Uint8Array) => void {
  let [rows, columns, tail] = [0, 0, ''];
  return (xml) => {
    const text = tail + Buffer.from(xml).toString('latin1');
    tail = text.slice(-200);
    for (const [, letters = '', row] of text.matchAll(FILLED_CELL)) {
      const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
      columns = Math.max(columns, column);
      rows = Math.max(rows, Number(row));
    }
    requireWithinLimit(rows, 'rows');
    requireWithinLimit(rows * columns, 'cells');
  };
}

/** Counts the bytes that really come out, since the sizes that an archive states can be false. */
function requireModestSize(archive: Buffer): void {
  let unpackedBytes = 0;
  const requireRoomFor = (bytes: number): void => {
    if (unpackedBytes + bytes <= MAX_UNPACKED_MB * 1e6) return;
    throw new InputError(`This workbook unpacks to over ${MAX_UNPACKED_MB} MB. Save it as CSV.`);
  };
  const unzip = new Unzip((entry) => {
    requireRoomFor(entry.originalSize ?? 0);
    const guardGrid = createGridGuard();
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      requireRoomFor(chunk.length);
      unpackedBytes += chunk.length;
      guardGrid(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < archive.length; at += CHUNK_BYTES) {
    unzip.push(archive.subarray(at, at + CHUNK_BYTES), at + CHUNK_BYTES >= archive.length);
  }
}

function toText(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? '').trim();
  const ms = Math.round(cell.getTime() / 1000) * 1000;
  const epochMs = EPOCHS_MS.find((epoch) => Math.abs(ms - epoch) < LONGEST_DURATION_MS);
  if (epochMs !== undefined) return formatSeconds((ms - epochMs) / 1000);
  return new Date(ms).toISOString().slice(0, 19);
}

export async function readWorkbook(archive: Buffer): Promise<Sheet[]> {
  try {
    requireModestSize(archive);
    const sheets = await readExcelFile(archive);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((cells) => cells.map(toText)),
    }));
  } catch (cause) {
    if (cause instanceof InputError) throw cause;
    throw new InputError('This is not a readable workbook. Save it again as XLSX or CSV.', {
      cause,
    });
  }
}
