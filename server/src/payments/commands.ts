import { formatLira, money, toLira, type Kurus } from '@toptan/contract/money';
import { paymentMethod, refundReason } from '@toptan/contract/order';
import { id, instant } from '@toptan/contract/wire';
import { Option } from 'commander';
import { z } from 'zod';
import { liraArgument, wholeNumberArgument } from '../cli/arguments';
import { report, type Commands } from '../cli/console';
import { pageOption, reportPage, tableOf, type Columns } from '../cli/lists';
import { formatTime } from '../cli/time';
import type { SettleOptions } from './refunds';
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

const refundRecord = z.object({
  id,
  number: z.string(),
  reference: z.string(),
  contactName: z.string(),
  paymentMethod,
  shipmentId: id.nullable(),
  amount: money,
  reason: refundReason,
  createdAt: instant,
  sentAt: instant.nullable(),
  settledAt: instant.nullable(),
});

const REFUND_COLUMNS: Columns<z.output<typeof refundRecord>> = {
  Id: (refund) => refund.id,
  Order: (refund) => refund.number,
  Buyer: (refund) => refund.contactName,
  'Paid by': (refund) => `${refund.paymentMethod} ${refund.reference}`,
  Amount: (refund) => formatLira(refund.amount, 'en'),
  Reason: (refund) => refund.reason,
  Status: ({ settledAt, sentAt }) => (settledAt ? 'settled' : sentAt ? 'sent, outcome unknown' : 'owed'),
};

export const refundCommands: Commands = (program, io) => {
  const refunds = program.command('refund').description('give buyers their money back');

  refunds
    .command('list')
    .description('list the refunds owed, oldest first')
    .option('--all', 'settled ones too, newest first')
    .addOption(pageOption())
    .action(async ({ all, page }: { all?: true; page: number }) => {
      const { listAllRefunds, listRefundsOwed } = await import('./refunds');
      const list = all ? listAllRefunds : listRefundsOwed;
      reportPage(io, await list((await io.market()).db, page), refundRecord, REFUND_COLUMNS);
    });

  refunds
    .command('settle')
    .description('send a refund to its card, or record that you sent a transfer back')
    .argument('<id>', "the refund's id", wholeNumberArgument)
    .addOption(
      new Option('--by-hand', "record a card refund that is already in the bank's records").conflicts('resend'),
    )
    .option('--resend', "send again a card refund that got no answer and is not in the bank's records")
    .action(async (refundId: number, options: SettleOptions) => {
      const { settleRefund } = await import('./refunds');
      const refund = await settleRefund(await io.market(), refundId, options);
      report(io, refundRecord.encode(refund), tableOf([refund], REFUND_COLUMNS));
    });
};
