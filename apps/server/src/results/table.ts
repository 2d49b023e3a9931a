import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';

export async function readText(path: string): Promise<string> {
  return new TextDecoder().decode(await readFile(path));
}

export async function readRows(path: string): Promise<string[][]> {
  return Papa.parse<string[]>(await readText(path), { skipEmptyLines: 'greedy' }).data;
}
