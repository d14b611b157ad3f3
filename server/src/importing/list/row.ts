import type { CategoryId } from '@toptan/contract/categories';
import { listingFields, storeName } from '@toptan/contract/listing';
import type { z } from 'zod';
import { BadLine, quoted } from '../faults';
import type { ListedRow } from '../listed';
import { CATEGORY_CHOICES, categoryNamed } from './category-names';
import type { Column, Header } from './columns';
import { readCount, readPrice, type DecimalMark } from './numbers';
import { isBlank, type SheetRow } from './sheet';

const FORMULA_ERROR =
  /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|YOK|BAŞV!|DEĞER!|AD\?|SAYI(\/0)?!|BOŞ!|ERROR.*|#{2,})$/;
/** Turkish letters that some program has read in the wrong encoding and saved again. */
const GARBLED = /\uFFFD|Ã[§¶¼‡–œ]|Ä[±°Ÿž]|Å[Ÿž]|[a-z][ýþð][a-z]/;
const CONTROL = /(?![\t\r\n])\p{Cc}/u;
const MAX_CELL_LENGTH = 5000;
const NOTHING = /^([-–—]+|n\/a|null)$/i;
/** A spreadsheet keeps a code as text with a leading apostrophe, or as the formula ="0123". */
const KEPT_AS_TEXT = /^'(\d.*)|^="(.*)"$/;
const EXPONENT = /^\d([.,]\d+)?E\+\d+$|^\d[.,]\d+E\d\d$/i;
const LIRA = /^(TL|TRY|TRL|₺|Türk Lirası)$/i;

/** A cell that has something to say, as text or as a workbook's number. */
function valueOf(column: Column, { cells }: SheetRow, { places }: Header): string | number | undefined {
  const cell = cells[places[column] ?? -1];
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

function checked<Value>(name: string, rule: z.ZodType<Value>, value: Value | undefined): Value | undefined {
  if (value === undefined) return undefined;
  const result = rule.safeParse(value);
  if (result.success) return result.data;
  const issue = result.error.issues[0];
  if (issue?.code !== 'too_big') throw new BadLine(`the ${name} is wrong: ${issue?.message}`);
  if (typeof value === 'string') throw new BadLine(`the ${name} is over ${issue.maximum} characters long`);
  throw new BadLine(`the ${name} is above ${name === 'price' ? Number(issue.maximum) / 100 : issue.maximum}`);
}

function readCode(name: string, cell: string | number | undefined): string | undefined {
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

/** Reads and checks one row. What the row leaves empty is undefined. */
export function readRow(row: SheetRow, header: Header, decimalMark?: DecimalMark): ListedRow {
  const value = (column: Column): string | number | undefined => valueOf(column, row, header);
  const text = (column: Column): string | undefined => value(column)?.toString();
  const oneLine = (column: Column): string | undefined => text(column)?.replace(/ ?[\r\n\t]\s*/g, ' ');
  const count = (column: Column, rule: z.ZodType<number>): number | undefined => {
    const cell = value(column);
    return cell === undefined ? undefined : checked(column, rule, readCount(column, cell, decimalMark));
  };

  const [price, currency] = [value('price'), text('currency')];
  if (price === undefined) throw new BadLine('the price is empty');
  if (currency && !LIRA.test(currency)) throw new BadLine(`the price is in ${quoted(currency)}, not in lira`);
  const kurus = readPrice(price, decimalMark);
  checked('price', listingFields.price, kurus);
  const option = [oneLine('option'), oneLine('colour'), oneLine('size')].filter(Boolean).join(' / ');

  return {
    line: row.line,
    store: checked('store', storeName, oneLine('store')),
    sku: checked('sku', listingFields.sku, readCode('sku', value('sku'))),
    title: checked('title', listingFields.title, oneLine('title')),
    brand: checked('brand', listingFields.brand, oneLine('brand')),
    categoryId: readCategory(text('category')),
    description: checked('description', listingFields.description, text('description')?.replace(/\r\n?/g, '\n')),
    dispatchDays: count('dispatch_days', listingFields.dispatchDays),
    photos: text('photos')
      ?.split(/[|;\r\n]|(?<=\.[a-z]{3,4}),/i)
      .map((name) => name.trim())
      .filter(Boolean),
    optionLabel: checked('option', listingFields.optionLabel, option || undefined),
    price: kurus,
    stock: count('stock', listingFields.stock),
    barcode: checked('barcode', listingFields.barcode, plainBarcode(readCode('barcode', value('barcode')))),
  };
}
