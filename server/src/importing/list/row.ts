import type { CategoryId } from '@toptan/contract/categories';
import { listingFields, storeName } from '@toptan/contract/listing';
import type { z } from 'zod';
import { BadLine, quoted } from '../faults';
import type { ListedRow } from '../listed';
import { CATEGORY_CHOICES, categoryNamed } from './category-names';
import type { Column, Header } from './columns';
import { readCount, readPrice, type DecimalMark } from './numbers';
import { isBlank, type Cell, type SheetRow } from './sheet';

const FORMULA_ERROR =
  /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|YOK|BAŞV!|DEĞER!|AD\?|SAYI(\/0)?!|BOŞ!|ERROR.*|#{2,})$/;
/** Turkish letters that some program has read in the wrong encoding and saved again. */
const GARBLED = /\uFFFD|Ã[§¶¼‡–œ]|Ä[±°Ÿž]|Å[Ÿž]|[a-z][ýþð][a-z]/;
const CONTROL = /[^\P{Cc}\t\r\n]/u;
const MAX_CELL_LENGTH = 5000;
const NOTHING = /^([-–—]+|n\/a|null)$/i;
/** A spreadsheet keeps a code as text with a leading apostrophe, or as the formula ="0123". */
const KEPT_AS_TEXT = /^'(\d.*)|^="(.*)"$/;
const EXPONENT = /^\d([.,]\d+)?E\+\d+$|^\d[.,]\d+E\d\d$/i;
const LIRA = /^(TL|TRY|TRL|₺|Türk Lirası)$/i;

/** What a cell has to say, as text or as a workbook's number. */
type Value = string | number | undefined;

function valueOf(column: Column, cell: Cell | undefined): Value {
  if (typeof cell === 'number') return cell;
  if (isBlank(cell)) return undefined;
  if (cell instanceof Date)
    throw new BadLine(`the spreadsheet has turned the ${column} into a date. Format it as text`);
  const text = String(cell)
    .replace(/^\u200B+|\u200B$/g, '')
    .trim();
  if (text.length > MAX_CELL_LENGTH) throw new BadLine(`the ${column} is over ${MAX_CELL_LENGTH} characters long`);
  if (CONTROL.test(text)) throw new BadLine(`the ${column} holds an invisible control character`);
  if (FORMULA_ERROR.test(text)) throw new BadLine(`the ${column} is the spreadsheet error ${text}`);
  if (GARBLED.test(text)) throw new BadLine(`the ${column} ${quoted(text)} has letters garbled by a wrong encoding`);
  return text === '' || NOTHING.test(text) ? undefined : text;
}

function checked<Field>(name: string, rule: z.ZodType<Field>, value: Field | undefined): Field | undefined {
  if (value === undefined) return undefined;
  const result = rule.safeParse(value);
  if (result.success) return result.data;
  const issue = result.error.issues[0];
  if (issue?.code !== 'too_big') throw new BadLine(`the ${name} is wrong: ${issue?.message}`);
  if (typeof value === 'string') throw new BadLine(`the ${name} is over ${issue.maximum} characters long`);
  throw new BadLine(`the ${name} is above ${name === 'price' ? Number(issue.maximum) / 100 : issue.maximum}`);
}

function readCode(name: string, cell: Value): string | undefined {
  if (cell === undefined) return undefined;
  const code = String(cell).replace(KEPT_AS_TEXT, '$1$2');
  // A spreadsheet keeps 15 digits of a number, and puts zeros for the rest.
  if (EXPONENT.test(code) || (typeof cell === 'number' && cell >= 1e15)) {
    throw new BadLine(`a spreadsheet has cut the ${name} to ${code}. Format the column as text and enter it again`);
  }
  // Data tools write the whole number 1001 as 1001.0.
  return code.replace(/^(\d+)\.0$/, '$1') || undefined;
}

/** 8 690504 012345, 8.690.504.012.345 and 8690504012345,00 are a spreadsheet's ways to show one barcode. */
const plainBarcode = (code: string | undefined): string | undefined =>
  code && /^[\d\s.,]{8,}$/.test(code) && code.replace(/\D/g, '').length <= 16
    ? code.replace(/[.,]00?$/, '').replace(/\D/g, '')
    : code;

function readCategory(name: string | undefined): CategoryId | undefined {
  const id = name === undefined ? undefined : categoryNamed(name);
  if (name === undefined || id) return id;
  throw new BadLine(`the category ${quoted(name)} is none of ${CATEGORY_CHOICES}`);
}

/** Line breaks, tabs and the no-break spaces of text pasted from the web all become a space. */
const oneLine = (value: Value): string | undefined => value?.toString().replace(/ ?[^\S ]\s*/g, ' ');

const photoNames = (value: Value): string[] | undefined =>
  value
    ?.toString()
    .split(/[|;\r\n]|(?<=\.[a-z]{3,4}),/i)
    .map((name) => name.trim())
    .filter(Boolean);

/** Makes the function that reads and checks a row under this header. What a row leaves empty is undefined. */
export function rowReader({ places }: Header, decimalMark?: DecimalMark): (row: SheetRow) => ListedRow {
  const value = (column: Column, cells: Cell[]): Value => {
    const place = places[column];
    return place === undefined ? undefined : valueOf(column, cells[place]);
  };
  /** For a column whose few values repeat down the list: each is read once. */
  function repeating<Result>(column: Column, read: (value: Value) => Result): (cells: Cell[]) => Result | undefined {
    const place = places[column];
    const known = new Map<Cell | undefined, Result>();
    return (cells) => {
      if (place === undefined) return undefined;
      if (!known.has(cells[place])) known.set(cells[place], read(value(column, cells)));
      return known.get(cells[place]);
    };
  }
  const count = (column: Column, rule: z.ZodType<number>): ((cells: Cell[]) => number | undefined) =>
    repeating(column, (cell) =>
      cell === undefined ? cell : checked(column, rule, readCount(column, cell, decimalMark)),
    );

  const storeIn = repeating('store', (name) => checked('store', storeName, oneLine(name)));
  const brandIn = repeating('brand', (name) => checked('brand', listingFields.brand, oneLine(name)));
  const categoryIn = repeating('category', (name) => readCategory(name?.toString()));
  const optionParts = [repeating('option', oneLine), repeating('colour', oneLine), repeating('size', oneLine)];
  const stockIn = count('stock', listingFields.stock);
  const dispatchDaysIn = count('dispatch_days', listingFields.dispatchDays);

  return ({ line, cells }) => {
    const [price, currency] = [value('price', cells), value('currency', cells)?.toString()];
    if (price === undefined) throw new BadLine('the price is empty');
    if (currency && !LIRA.test(currency)) throw new BadLine(`the price is in ${quoted(currency)}, not in lira`);
    const kurus = readPrice(price, decimalMark);
    checked('price', listingFields.price, kurus);
    const option = optionParts
      .map((partIn) => partIn(cells))
      .filter(Boolean)
      .join(' / ');
    const description = value('description', cells)?.toString().replace(/\r\n?/g, '\n');

    return {
      line,
      store: storeIn(cells),
      sku: checked('sku', listingFields.sku, readCode('sku', value('sku', cells))),
      title: checked('title', listingFields.title, oneLine(value('title', cells))),
      brand: brandIn(cells),
      categoryId: categoryIn(cells),
      description: checked('description', listingFields.description, description),
      dispatchDays: dispatchDaysIn(cells),
      photos: photoNames(value('photos', cells)),
      optionLabel: checked('option', listingFields.optionLabel, option || undefined),
      price: kurus,
      stock: stockIn(cells),
      barcode: checked('barcode', listingFields.barcode, plainBarcode(readCode('barcode', value('barcode', cells)))),
    };
  };
}
