import { DAY, dayOf, startOfDay } from '@toptan/contract/calendar';
import { formatLira, toLira, type Kurus } from '@toptan/contract/money';
import { voucher as voucherTerms } from '@toptan/contract/voucher';
import { day } from '@toptan/contract/wire';
import { Option } from 'commander';
import { z } from 'zod';
import { storeNamed } from '../catalogue/stores';
import { liraArgument, wholeNumberArgument } from '../cli/arguments';
import { report, type Commands } from '../cli/console';
import { pageOption, reportPage, tableOf, type Columns } from '../cli/lists';
import { argumentOf } from '../cli/schema-argument';
import { percentage } from '../payments/settings';
import { disableVoucher, issueVoucher, listVouchers, type NewVoucher } from './issuing';
import type { VoucherRecord } from './vouchers';

const flag = z.codec(z.boolean(), z.literal([0, 1]), { decode: (on) => (on ? 1 : 0), encode: Boolean });
const voucherRecord = voucherTerms.extend({ uses: z.int().nullable(), disabled: flag });

const COLUMNS: Columns<z.output<typeof voucherRecord>> = {
  Code: (voucher) => voucher.code,
  Kind: (voucher) => voucher.kind,
  Value: ({ type, value }) => (type === 'percent' ? `${toLira(value)}%` : formatLira(value, 'en')),
  Left: ({ balance, usesLeft, uses }) => (balance === null ? `${usesLeft} of ${uses} uses` : formatLira(balance, 'en')),
  'Min. spend': (voucher) => formatLira(voucher.minSpend, 'en'),
  Store: (voucher) => voucher.storeName ?? 'any',
  Until: (voucher) => (voucher.disabled ? 'disabled' : dayOf(voucher.validUntil)),
};

interface IssueOptions {
  percent?: number;
  amount?: Kurus;
  gift?: Kurus;
  minSpend?: Kurus;
  store?: string;
  uses?: number;
  until?: string;
}

function worthOf({ percent, amount, gift }: IssueOptions): Pick<NewVoucher, 'kind' | 'type' | 'value'> {
  if (percent !== undefined) return { kind: 'coupon', type: 'percent', value: percent };
  if (amount !== undefined) return { kind: 'coupon', type: 'fixed', value: amount };
  if (gift !== undefined) return { kind: 'gift', type: 'fixed', value: gift };
  throw new Error('Give one of --percent, --amount and --gift.');
}

export const voucherCommands: Commands = (program, io) => {
  const show = (voucher: VoucherRecord): void => report(io, voucherRecord.encode(voucher), tableOf([voucher], COLUMNS));
  const vouchers = program.command('voucher').description('issue coupons and gift vouchers');

  vouchers
    .command('issue')
    .description('create a coupon or a gift voucher')
    .argument('[code]', 'what buyers type (default: a random code)')
    .addOption(
      new Option('--percent <number>', 'a coupon for this share of the items')
        .argParser(argumentOf(percentage))
        .conflicts(['amount', 'gift']),
    )
    .addOption(new Option('--amount <lira>', 'a coupon for this amount').argParser(liraArgument).conflicts('gift'))
    .addOption(
      new Option('--gift <lira>', 'a gift voucher with this balance').argParser(liraArgument).conflicts('uses'),
    )
    .option('--uses <count>', 'how many orders may use the coupon (default: 1)', wholeNumberArgument)
    .option('--min-spend <lira>', 'the least that the items must come to', liraArgument)
    .option('--store <name>', "only for this store's items, and funded by it")
    .option('--until <day>', 'its last day, as 2027-01-31 (default: in a year)', argumentOf(day))
    .action(async (code: string | undefined, options: IssueOptions) => {
      const { minSpend, uses, store, until } = options;
      const market = await io.market();
      const storeId = store === undefined ? null : (await storeNamed(market.db, store)).id;
      const validUntil = until === undefined ? undefined : startOfDay(until) + DAY - 1;
      show(await issueVoucher(market, { ...worthOf(options), code, minSpend, uses, storeId, validUntil }));
    });

  vouchers
    .command('list')
    .description('list vouchers, newest first')
    .addOption(pageOption())
    .action(async ({ page }: { page: number }) => {
      reportPage(io, await listVouchers((await io.market()).db, page), voucherRecord, COLUMNS);
    });

  vouchers
    .command('disable')
    .description('stop a code from being used in new orders')
    .argument('<code>')
    .action(async (code: string) => show(await disableVoucher((await io.market()).db, code)));
};
