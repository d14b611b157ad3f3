import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { nameKey } from '@toptan/contract/text';
import { BadLine, checkLine, FaultyList, type Fault } from '../faults';
import type { ListedRow } from '../listed';
import { findHeader, type ChosenHeadings, type Header } from './columns';
import { decimalMarkOf, type DecimalMark } from './numbers';
import { rowReader } from './row';
import { isBlank, MAX_COLUMNS, MAX_FILE_BYTES, type Sheet, type SheetRow } from './sheet';
import { readTextFile } from './text-file';
import { readWorkbook } from './workbook';

export interface ReadingOptions {
  encoding?: string;
  sheet?: string;
  decimal?: DecimalMark;
  column?: ChosenHeadings;
}

export interface PriceList {
  rows: ListedRow[];
  faults: Fault[];
  ignoredColumns: string[];
  /** Lines below the header that hold a note or a total. */
  skippedLines: number[];
}

const OTHER_FORMATS = ['.xls', '.xlsb', '.ods', '.numbers', '.pdf', '.doc', '.docx', '.zip', '.gz'];
const TOTAL = /^((genel|ara) )?(toplam|(grand |sub)?total):?$/;

async function readSheet(file: string, { encoding = 'utf-8', sheet, column = {} }: ReadingOptions): Promise<Sheet> {
  const extension = extname(file).toLowerCase();
  if (OTHER_FORMATS.includes(extension)) throw new Error(`A ${extension} file can't be read. Save it as .xlsx or CSV.`);
  const facts = await stat(file).catch(() => undefined);
  if (!facts || facts.isDirectory()) throw new Error(`No such file: ${file}`);
  if (facts.size > MAX_FILE_BYTES) throw new Error(`The file is over ${MAX_FILE_BYTES / 2 ** 20} MB. Split it.`);
  const bytes = await readFile(file);
  return /^\.xls[xm]$/.test(extension) ? readWorkbook(bytes, sheet, column) : readTextFile(bytes, encoding, column);
}

/** A total, the header again, or a lone remark. A lone title or code is a product without a price, and so a fault. */
function isNote({ cells }: SheetRow, { cells: headings, places }: Header): boolean {
  const [price, title, sku] = [places.price, places.title, places.sku].map((place) => cells[place ?? -1]);
  if (price === headings[places.price ?? -1]) return true;
  const first = String(cells.find((cell) => !isBlank(cell)));
  if (first.length < 20 && TOTAL.test(nameKey(first))) return true;
  const isRemark = isBlank(title) && !/^\S+$/.test(String(sku ?? '').trim());
  return isRemark && isBlank(price) && cells.filter((cell) => !isBlank(cell)).length === 1;
}

/** A separator or a quotation mark inside a cell moves the cells after it, which would be read as the wrong columns. */
function refuseShiftedCells({ cells }: SheetRow, header: Header, separator: string): void {
  const width = header.cells.length;
  const price = header.places.price ?? -1;
  const priceLooksSplit = separator === ',' && /^[\d.]+,\d\d?$/.test(`${cells[price]},${cells[price + 1]}`);
  if (cells.length > width && (priceLooksSplit || !cells.slice(width).every(isBlank))) {
    throw new BadLine(`the row has more cells than the header. Put quotes around a value that holds "${separator}"`);
  }
  const holdsRows = (cell: unknown, place: number): boolean =>
    place !== header.places.description && /[\r\n]/.test(String(cell)) && String(cell).split(separator).length >= width;
  if (cells.some(holdsRows)) throw new BadLine('a quotation mark opens a cell that runs on into the next rows');
}

/** Reads a CSV file or a workbook. What is wrong with the whole file is thrown; with single lines, returned. */
export async function readPriceList(file: string, options: ReadingOptions): Promise<PriceList> {
  const { rows, separator } = await readSheet(file, options);
  const tooWide = rows.find((row) => row.cells.length > MAX_COLUMNS);
  if (tooWide) throw new FaultyList([{ line: tooWide.line, cause: `the row has over ${MAX_COLUMNS} cells` }]);
  const filled = rows.filter((row) => !row.cells.every(isBlank));
  if (filled.length === 0) throw new Error('The file is empty.');
  const header = findHeader(filled, options.column ?? {});
  const body = filled.filter((row) => row.line > header.line);
  const decimalMark = options.decimal ?? decimalMarkOf(body.map((row) => row.cells[header.places.price ?? -1]));

  const readRow = rowReader(header, decimalMark);
  const list: PriceList = { rows: [], faults: [], ignoredColumns: header.ignored, skippedLines: [] };
  for (const row of body) {
    checkLine(list.faults, row.line, () => {
      if (separator) refuseShiftedCells(row, header, separator);
      if (isNote(row, header)) list.skippedLines.push(row.line);
      else list.rows.push(readRow(row));
    });
  }
  if (list.rows.length + list.faults.length === 0) throw new Error('The list has a header but no products.');
  return list;
}
