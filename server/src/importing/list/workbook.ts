import { nameKey } from '@toptan/contract/text';
import readWorkbookSheets from 'read-excel-file/node';
import { quoted } from '../faults';
import { likeliestHeader, type ChosenHeadings } from './columns';
import { MAX_FILE_BYTES, MAX_ROWS, refuseOver, type Cell, type Sheet } from './sheet';

type NamedSheet = Sheet & { name: string };

/** Each entry in a zip file's directory opens with this, and states its unpacked size 24 bytes on. */
const ZIP_ENTRY = 'PK\x01\x02';

function unpackedSize(zip: Buffer): number {
  const end = zip.lastIndexOf('PK\x05\x06');
  if (end < 0 || end + 22 > zip.length) return 0;
  const directory = zip.subarray(Math.max(0, end - zip.readUInt32LE(end + 12)), end);
  let size = 0;
  for (
    let at = directory.indexOf(ZIP_ENTRY);
    at >= 0 && at + 28 <= directory.length;
    at = directory.indexOf(ZIP_ENTRY, at + 46)
  ) {
    size += directory.readUInt32LE(at + 24);
  }
  return size;
}

async function readSheets(bytes: Buffer): Promise<NamedSheet[]> {
  if (unpackedSize(bytes) > MAX_FILE_BYTES) {
    throw new Error(`The workbook is over ${MAX_FILE_BYTES / 2 ** 20} MB unpacked. Split it, or save it as CSV.`);
  }
  const sheets = await readWorkbookSheets(bytes).catch(() => {
    throw new Error('The file is not a readable .xlsx workbook. Save it again as .xlsx or CSV, without a password.');
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((cells, index) => ({ line: index + 1, cells: cells as Cell[] })),
  }));
}

const namesOf = (sheets: NamedSheet[]): string => sheets.map(({ name }) => quoted(name)).join(', ');

/** The sheet with that name, or else the one sheet that holds a list. */
export async function readWorkbook(bytes: Buffer, name: string | undefined, chosen: ChosenHeadings): Promise<Sheet> {
  const sheets = await readSheets(bytes);
  const lists = sheets.filter((sheet) =>
    name === undefined ? likeliestHeader(sheet.rows, chosen).known > 1 : nameKey(sheet.name) === nameKey(name),
  );
  if (lists.length > 1) throw new Error(`The sheets ${namesOf(lists)} each hold a list. Choose one with --sheet NAME.`);
  if (name !== undefined && lists.length === 0) {
    throw new Error(`The workbook has no sheet ${quoted(name)}, only ${namesOf(sheets)}.`);
  }
  const rows = (lists[0] ?? sheets[0])?.rows ?? [];
  refuseOver(MAX_ROWS, rows.length, 'rows');
  return { rows };
}
