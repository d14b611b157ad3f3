import type { Command } from 'commander';
import { wholeNumberArgument } from '../cli/arguments';
import { report, type Commands, type OperatorConsole } from '../cli/console';
import { pageOption, reportPage, type Columns } from '../cli/lists';
import type { Db } from '../db/connect';
import { setProductHidden } from '../selling/products/editing';
import { listWritings, writing, type Writing } from './moderation';
import { setQuestionHidden } from './questions';
import { setReviewHidden } from './reviews';

type Hide = (db: Db, id: number, hidden: 0 | 1) => Promise<void>;

function addHiding(parent: Command, io: OperatorConsole, setHidden: Hide): void {
  const noun = parent.name();
  for (const [verb, hidden, description] of [
    ['hide', 1, `keep a ${noun} from buyers`],
    ['unhide', 0, `show a hidden ${noun} again`],
  ] as const) {
    parent
      .command(verb)
      .description(description)
      .argument('<id>', `the ${noun}'s id`, wholeNumberArgument)
      .action(async (id: number) => {
        await setHidden((await io.market()).db, id, hidden);
        report(io, { id: String(id), hidden: hidden === 1 }, `The ${noun} ${id} is ${hidden ? '' : 'not '}hidden.`);
      });
  }
}

function addListing(
  parent: Command,
  io: OperatorConsole,
  table: 'reviews' | 'questions',
  more: Columns<Writing>,
): void {
  parent
    .command('list')
    .description(`list ${table}, newest first`)
    .option('--product <id>', 'only those of one product', wholeNumberArgument)
    .addOption(pageOption())
    .action(async ({ product, page }: { product?: number; page: number }) => {
      reportPage(io, await listWritings((await io.market()).db, table, { productId: product, page }), writing, {
        Id: (row) => row.id,
        Product: (row) => `${row.productId} ${excerpt(row.product)}`,
        Text: (row) => excerpt(row.text),
        ...more,
        Hidden: (row) => (row.hidden ? 'yes' : ''),
      });
    });
}

const EXCERPT_LENGTH = 48;

/** Keeps a table as narrow as a terminal. `--json` has the whole text. */
function excerpt(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  return line.length > EXCERPT_LENGTH ? `${line.slice(0, EXCERPT_LENGTH - 1)}…` : line;
}

export const communityCommands: Commands = (program, io) => {
  addHiding(program.command('product').description('take products off sale, over their sellers'), io, setProductHidden);

  const review = program.command('review').description('read and hide reviews');
  addListing(review, io, 'reviews', { Stars: (row) => row.stars ?? null });
  addHiding(review, io, setReviewHidden);

  const question = program.command('question').description('read and hide questions with their answers');
  addListing(question, io, 'questions', { Answer: (row) => excerpt(row.answer ?? '') });
  addHiding(question, io, setQuestionHidden);
};
