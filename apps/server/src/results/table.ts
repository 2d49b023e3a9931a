import { readFile, stat } from 'node:fs/promises';
import Papa from 'papaparse';
import { InputError } from './inputError';
import { requireWithinLimit } from './limits';
import { readWorkbook } from './workbook';

export interface Sheet {
  name: string;
  /** Trimmed text. Blank rows stay, so that a row's number is the one in a spreadsheet. */
  rows: string[][];
}

const DELIMITERS = [',', ';', '\t'];

async function readBytes(path: string): Promise<Buffer> {
  requireWithinLimit((await stat(path)).size / 1e6, 'MB');
  return readFile(path);
}

export async function readText(path: string): Promise<string> {
  return new TextDecoder().decode(await readBytes(path));
}

/** Asked only of text that is kept, so that a garbled runner's name does no harm. */
export function requireUtf8(text: string): void {
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new InputError('This is not UTF-8 text. Save it as UTF-8 ("CSV UTF-8" in Excel).');
  }
}

function countOf(character: string, text: string): number {
  let count = 0;
  for (let at = text.indexOf(character); at >= 0; at = text.indexOf(character, at + 1)) count++;
  return count;
}

/** Papa Parse's own guess rests on the first ten rows, where a title misleads it. */
function commonestDelimiter(text: string): string {
  const unquoted = text.slice(0, 100_000).replace(/"[^"\n]*"/g, '');
  return DELIMITERS.reduce((a, b) => (countOf(b, unquoted) > countOf(a, unquoted) ? b : a));
}

export function parseCsv(fileText: string): string[][] {
  if (!fileText.trim()) throw new InputError('This file is empty.');
  requireUtf8(fileText.slice(0, 2));
  requireWithinLimit(Math.max(countOf('\n', fileText), countOf('\r', fileText)), 'rows');
  const delimiter = commonestDelimiter(fileText);
  requireWithinLimit(countOf(delimiter, fileText), 'cells');

  const text = fileText.replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    transform: (cell) => cell.trim(),
  });
  if (errors[0]) {
    throw new InputError(`Row ${(errors[0].row ?? 0) + 1} has a stray quotation mark. Remove it.`);
  }
  return data;
}

export async function readSheets(path: string): Promise<Sheet[]> {
  if (/\.(xls|ods|pdf|numbers)$/i.test(path)) throw new InputError('Save it as CSV or XLSX first.');
  if (!/\.xlsx$/i.test(path)) return [{ name: '', rows: parseCsv(await readText(path)) }];
  const sheets = await readWorkbook(await readBytes(path));
  for (const { rows } of sheets) requireWithinLimit(rows.length, 'rows');
  return sheets;
}

/** A separator inside an unquoted cell pushes the rest of the row under the wrong headings. */
export function requireWithinHeader(cells: string[], width: number, rowNumber: number): void {
  if (!cells.slice(width).some(Boolean)) return;
  throw new InputError(
    `Row ${rowNumber} has more cells than the header. Put quotes around any cell that holds the separator.`,
  );
}
