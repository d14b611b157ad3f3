import { formatLira, money } from '@toptan/contract/money';
import { paymentMethod, refundReason } from '@toptan/contract/order';
import { id, instant } from '@toptan/contract/wire';
import { Option } from 'commander';
import { z } from 'zod';
import { wholeNumberArgument } from '../cli/arguments';
import { report, type Commands } from '../cli/console';
import { pageOption, reportPage, tableOf, type Columns } from '../cli/lists';
import { listAllRefunds, listRefundsOwed } from './refunds';
import type { SettleOptions } from './settling-refunds';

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
      const { settleRefund } = await import('./settling-refunds');
      const refund = await settleRefund(await io.market(), refundId, options);
      report(io, refundRecord.encode(refund), tableOf([refund], REFUND_COLUMNS));
    });
};
