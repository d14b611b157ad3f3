export const MAX_FILE_BYTES = 200 * 1024 * 1024;
export const MAX_ROWS = 1_500_000;
export const MAX_CELLS = 20_000_000;
export const MAX_COLUMNS = 1000;

/** A workbook's cells have types; in a text file every cell is a string. */
export type Cell = string | number | boolean | Date | null;

export interface SheetRow {
  /** Where the row starts, counted from 1 as an editor or a spreadsheet shows it. */
  line: number;
  cells: Cell[];
}

export interface Sheet {
  rows: SheetRow[];
  /** What parts the cells of a text file. */
  separator?: string;
}

export const isBlank = (cell: Cell | undefined): boolean => String(cell ?? '').trim() === '';

export function refuseOver(limit: number, count: number, things: 'rows' | 'cells'): void {
  if (count > limit) throw new Error(`The list has over ${limit.toLocaleString('en')} ${things}. Split it.`);
}
