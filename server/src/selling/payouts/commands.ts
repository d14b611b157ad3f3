import { DAY, startOfDay } from '@toptan/contract/calendar';
import { formatIban } from '@toptan/contract/iban';
import { formatLira } from '@toptan/contract/money';
import { day } from '@toptan/contract/wire';
import { storeNamed } from '../../catalogue/stores';
import { wholeNumberArgument } from '../../cli/arguments';
import { printable, report, type Commands } from '../../cli/console';
import { pageOption, reportList, reportPage, tableOf, type Columns } from '../../cli/lists';
import { argumentOf } from '../../cli/schema-argument';
import type { Db } from '../../db/connect';
import { generatePayouts, readBalances } from './generating';
import { listPayouts, markPayoutPaid, payoutRecord, scheduledPayouts, type PayoutRecord } from './ledger';

const COLUMNS: Columns<PayoutRecord> = {
  Id: (payout) => payout.id,
  Store: (payout) => payout.store,
  Delivered: (payout) => `${payout.periodStart} – ${payout.periodEnd}`,
  Gross: (payout) => formatLira(payout.gross, 'en'),
  Commission: (payout) => formatLira(payout.commission, 'en'),
  Refunds: (payout) => formatLira(payout.refunds, 'en'),
  Net: (payout) => formatLira(payout.net, 'en'),
  Status: (payout) => payout.status,
  IBAN: (payout) => (payout.iban ? formatIban(payout.iban) : 'not set'),
};

const storeIdOf = async (db: Db, name: string | undefined): Promise<number | undefined> =>
  name === undefined ? undefined : (await storeNamed(db, name)).id;

export const payoutCommands: Commands = (program, io) => {
  const payouts = program.command('payout').description('pay stores what they have earned');

  payouts
    .command('generate')
    .description('schedule payouts for delivered shipments that are in none yet')
    .option('--store <name>', 'only for one store')
    .option(
      '--until <day>',
      'only what was delivered up to this day, as 2027-01-31',
      argumentOf(day, 'Give a day such as 2027-01-31.'),
    )
    .action(async ({ store, until }: { store?: string; until?: string }) => {
      const market = await io.market();
      const storeId = await storeIdOf(market.db, store);
      const deliveredBefore = until === undefined ? undefined : startOfDay(until) + DAY;
      const ids = new Set(await generatePayouts(market, { storeId, deliveredBefore }));
      const made = (await scheduledPayouts(market.db)).filter((payout) => ids.has(payout.id));
      reportList(io, made.reverse(), payoutRecord, COLUMNS);
      for (const balance of await readBalances(market.db)) {
        if (balance.net > 0) continue;
        const debt = formatLira(-balance.net, 'en');
        io.note(printable(`${balance.store} is paid again once new deliveries cover ${debt} of refunds.`));
      }
    });

  payouts
    .command('list')
    .description('list payouts, newest first')
    .option('--store <name>', 'only those of one store')
    .option('--scheduled', 'only those still to be paid')
    .addOption(pageOption())
    .action(async ({ store, ...filter }: { store?: string; scheduled?: true; page: number }) => {
      const { db } = await io.market();
      reportPage(io, await listPayouts(db, { ...filter, storeId: await storeIdOf(db, store) }), payoutRecord, COLUMNS);
    });

  payouts
    .command('mark-paid')
    .description('record that a payout was sent')
    .argument('<id>', "the payout's id", wholeNumberArgument)
    .action(async (id: number) => {
      const payout = await markPayoutPaid(await io.market(), id);
      report(io, payoutRecord.encode(payout), tableOf([payout], COLUMNS));
    });
};
