import { CsvError, parse, type Options } from 'csv-parse/sync';
import { FaultyList } from '../faults';
import { HEADER_WITHIN_ROWS, likeliestHeader, type ChosenHeadings } from './columns';
import { MAX_CELLS, MAX_ROWS, refuseOver, type Sheet, type SheetRow } from './sheet';

const SEPARATORS = [',', ';', '\t', '|'];
const LINE_BREAK = /\r\n|\n|\r/g;
const HEADER_WITHIN_CHARACTERS = 50_000;

// Quotes are relaxed because an inch mark, as in 1/2" vana, is seldom escaped.
const LENIENT: Options = { relax_quotes: true, relax_column_count: true, record_delimiter: ['\r\n', '\n', '\r'] };

function decode(bytes: Buffer, encoding: string): string {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    throw new Error(
      `The file is not ${encoding.toUpperCase()} text. For a CSV from Turkish Excel add --encoding windows-1254; ` +
        'for its "Unicode Text", --encoding utf-16le.',
    );
  }
}

/** Counts without building the list of matches, and no further than any limit needs. */
function countOf(pattern: RegExp, text: string): number {
  let count = 0;
  for (pattern.lastIndex = 0; count <= MAX_CELLS && pattern.test(text);) count++;
  return count;
}

function splitRows(text: string, delimiter: string, options: Options = {}): SheetRow[] {
  let next = 1;
  return parse(text, { ...LENIENT, delimiter, ...options }).map((cells) => {
    const line = next;
    next += cells.reduce((lines, cell) => lines + countOf(LINE_BREAK, cell), 1);
    return { line, cells };
  });
}

/** The separator under which the top of the file names the most columns. */
function separatorOf(text: string, chosen: ChosenHeadings): string {
  const top = text.slice(0, HEADER_WITHIN_CHARACTERS);
  const known = SEPARATORS.map((separator) => {
    const rows = splitRows(top, separator, { to: HEADER_WITHIN_ROWS, skip_records_with_error: true });
    return likeliestHeader(rows, chosen).known;
  });
  return SEPARATORS[known.indexOf(Math.max(...known))] ?? ',';
}

export function readTextFile(bytes: Buffer, encoding: string, chosen: ChosenHeadings): Sheet {
  const text = decode(bytes, encoding);
  refuseOver(MAX_ROWS, countOf(LINE_BREAK, text), 'rows');
  const separator = separatorOf(text, chosen);
  refuseOver(MAX_CELLS, countOf(new RegExp(`[${separator}]`, 'g'), text), 'cells');
  try {
    return { rows: splitRows(text, separator, { ltrim: true }), separator };
  } catch (error) {
    if (!(error instanceof CsvError && error.code === 'CSV_QUOTE_NOT_CLOSED')) throw error;
    const line = splitRows(`${text}"`, separator, { ltrim: true }).at(-1)?.line ?? 1;
    throw new FaultyList([{ line, cause: 'a quotation mark opens a cell and is never closed' }]);
  }
}
