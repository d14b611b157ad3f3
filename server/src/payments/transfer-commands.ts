import { formatLira, money, toLira, type Kurus } from '@toptan/contract/money';
import { instant } from '@toptan/contract/wire';
import { z } from 'zod';
import { liraArgument } from '../cli/arguments';
import { report, type Commands } from '../cli/console';
import { pageOption, reportPage, type Columns } from '../cli/lists';
import { formatTime } from '../cli/time';
import { confirmTransfer, listAwaitedTransfers, type TransferOptions, type TransferOutcome } from './transfers';

const awaitedTransfer = z.object({
  reference: z.string(),
  number: z.string(),
  contactName: z.string(),
  total: money,
  received: money.nullable(),
  expiresAt: instant,
});

const TRANSFER_COLUMNS: Columns<z.output<typeof awaitedTransfer>> = {
  Reference: (transfer) => transfer.reference,
  Order: (transfer) => transfer.number,
  Buyer: (transfer) => transfer.contactName,
  Total: (transfer) => formatLira(transfer.total, 'en'),
  Received: (transfer) => transfer.received && formatLira(transfer.received, 'en'),
  Deadline: (transfer) => formatTime(transfer.expiresAt),
};

function describeOutcome({ number, paymentState, amountDue, owedBack }: TransferOutcome): string {
  if (paymentState === 'pending')
    return `Recorded, but order ${number} is not confirmed: ${formatLira(amountDue, 'en')} is still due.`;
  const state = paymentState === 'paid' ? 'is paid' : 'is no longer open';
  return `Order ${number} ${state}.${owedBack > 0 ? ` A refund of ${formatLira(owedBack, 'en')} is owed.` : ''}`;
}

export const transferCommands: Commands = (program, io) => {
  const transfers = program.command('transfer').description('confirm payments by bank transfer');

  transfers
    .command('list')
    .description('list the orders that wait for a transfer, nearest deadline first')
    .addOption(pageOption())
    .action(async ({ page }: { page: number }) => {
      reportPage(io, await listAwaitedTransfers((await io.market()).db, page), awaitedTransfer, TRANSFER_COLUMNS);
    });

  transfers
    .command('confirm')
    .description('record a transfer from the bank statement')
    .argument('<reference>', "the code in the transfer's description")
    .argument('<amount>', 'the lira that arrived', liraArgument)
    .option('--another', 'this is a further transfer for an order that already has one')
    .option('--differs', 'the amount that arrived is not the one expected')
    .action(async (reference: string, amount: Kurus, options: TransferOptions) => {
      const outcome = await confirmTransfer(await io.market(), reference, amount, options);
      const inLira = { amountDue: toLira(outcome.amountDue), owedBack: toLira(outcome.owedBack) };
      report(io, { ...outcome, ...inLira }, describeOutcome(outcome));
    });
};
