import type { CategoryId } from '@toptan/contract/categories';
import { listingFields, storeName } from '@toptan/contract/listing';
import { InvalidArgumentError } from 'commander';
import { wholeNumberArgument } from '../cli/arguments';
import { report, type Commands, type OperatorConsole } from '../cli/console';
import { argumentOf } from '../cli/schema-argument';
import { describeReport } from './describe-report';
import { FaultyList } from './faults';
import type { ImportOptions, Progress } from './import-file';
import { CATEGORY_CHOICES, categoryNamed } from './list/category-names';
import { COLUMNS, type ChosenHeadings } from './list/columns';
import type { DecimalMark } from './list/numbers';

function given<Value>(value: Value | undefined, advice: string): Value {
  if (value === undefined) throw new InvalidArgumentError(advice);
  return value;
}

const storeArgument = argumentOf(storeName, 'Give a store name.');

const categoryArgument = (name: string): CategoryId => given(categoryNamed(name), `Give one of ${CATEGORY_CHOICES}.`);

const stockArgument = (typed: string): number =>
  given(listingFields.stock.safeParse(wholeNumberArgument(typed)).data, 'It is too large.');

const decimalArgument = (name: string): DecimalMark =>
  given(name === 'comma' ? ',' : name === 'point' ? '.' : undefined, 'Give comma or point.');

function columnArgument(typed: string, chosen: ChosenHeadings = {}): ChosenHeadings {
  const column = given(
    COLUMNS.find((name) => typed.startsWith(`${name}=`)),
    `Give NAME=HEADING, where NAME is one of ${COLUMNS.join(', ')}.`,
  );
  return { ...chosen, [column]: typed.slice(column.length + 1) };
}

/** A line a second at most, so a short import prints none. */
function progressNotes(io: OperatorConsole): Progress {
  let last = performance.now();
  return (step, done, total) => {
    if (performance.now() - last < 1000) return;
    last = performance.now();
    io.note(`${step}: ${done.toLocaleString('en')} of ${total.toLocaleString('en')}`);
  };
}

export const importCommands: Commands = (program, io) => {
  program
    .command('import')
    .description('load a catalogue or a price list: check all of it, then add and update its products')
    .argument('<file>', 'a CSV or .xlsx file with a row per variant')
    .option('--store <name>', 'the store whose list this is', storeArgument)
    .option('--create-stores', 'create missing stores, active and with default shipping')
    .option('--category <name>', 'the category of new products for which the list gives none', categoryArgument)
    .option('--stock <count>', 'the stock of new variants for which the list gives none (default: 0)', stockArgument)
    .option('--dry-run', 'check the list and tell what would change, but write nothing')
    .option('--encoding <name>', 'of a CSV file, such as windows-1254 (default: utf-8)')
    .option('--sheet <name>', 'the sheet to read, where a workbook holds several lists')
    .option('--decimal <mark>', 'comma or point, where the prices leave it open what 1.250 means', decimalArgument)
    .option('--column <name=heading>', 'read a column from this heading, such as price="Bayi Fiyatı"', columnArgument)
    .action(async (file: string, options: ImportOptions) => {
      const { importFile } = await import('./import-file');
      try {
        const done = await importFile(await io.market(), file, options, progressNotes(io));
        report(io, done, describeReport(done));
      } catch (error) {
        if (error instanceof FaultyList && io.wantsJson()) report(io, { faults: error.faults }, '');
        throw error;
      }
    });
};
