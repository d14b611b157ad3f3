import { email, phone } from '@toptan/contract/contact';
import { Option } from 'commander';
import { voucherCommands } from '../cart/commands';
import { storeNamed } from '../catalogue/stores';
import { report, type Commands, type OperatorConsole } from '../cli/console';
import { argumentOf } from '../cli/schema-argument';
import type { Db } from '../db/connect';
import { refundCommands } from '../payments/refund-commands';
import { transferCommands } from '../payments/transfer-commands';
import { found } from '../refusal';
import { tidyCode } from '../tokens';
import { findOrderByCode } from './access';
import { cancelOrder } from './cancelling';
import { reportOrder } from './order-report';
import { shipmentCommands } from './shipment-commands';
import { cancelUnpaidOrders, findUnpaidOrders } from './unpaid';

/** The operator may also name an order by its payment's reference, which opens nothing for anyone else. */
async function orderIdOf(db: Db, code: string): Promise<number> {
  const byReference = db.selectFrom('orders').select('id').where('reference', '=', tidyCode(code));
  return found((await findOrderByCode(db, code)) ?? (await byReference.executeTakeFirst()), `order: ${code}`).id;
}

interface BulkOptions {
  unpaid?: true;
  email?: string;
  phone?: string;
  store?: string;
  networkOf?: string;
  all?: true;
  dryRun?: true;
}

async function cancelInBulk(io: OperatorConsole, { store, networkOf, dryRun, ...options }: BulkOptions): Promise<void> {
  if (!options.unpaid || !(options.email ?? options.phone ?? store ?? networkOf ?? options.all)) {
    throw new Error("Give an order's number, or --unpaid with --email, --phone, --store, --network-of or --all.");
  }
  const market = await io.market();
  const chosen = await findUnpaidOrders(market.db, {
    ...options,
    storeId: store === undefined ? undefined : (await storeNamed(market.db, store)).id,
    sameNetworkAs: networkOf === undefined ? undefined : await orderIdOf(market.db, networkOf),
  });
  const numbers = (dryRun ? chosen : await cancelUnpaidOrders(market, chosen, 'operator')).map((order) => order.number);
  const summary = `Unpaid orders ${dryRun ? 'that would be ' : ''}cancelled: ${numbers.length}.`;
  report(io, { numbers, dryRun: dryRun === true }, [...numbers, summary].join('\n'));
}

const wholeOrderCommands: Commands = (program, io) => {
  const orders = program.command('order').description('look at and cancel orders');
  const CODE = "the order's number, tracking code or payment reference";

  orders
    .command('show')
    .description('print an order with its shipments and refunds')
    .argument('<number>', CODE)
    .action(async (code: string) => reportOrder(io, await orderIdOf((await io.market()).db, code)));

  orders
    .command('cancel')
    .description('cancel an order of which nothing has shipped, or many unpaid ones')
    .argument('[number]', CODE)
    .option('--unpaid', 'cancel the unpaid orders that the options below choose')
    .option('--email <address>', 'those with this e-mail', argumentOf(email))
    .option('--phone <number>', 'those with this phone', argumentOf(phone))
    .option('--store <name>', "those that hold this store's stock")
    .option('--network-of <number>', 'those from the same network address as this unpaid order')
    .addOption(new Option('--all', 'every unpaid order').conflicts(['email', 'phone', 'store', 'networkOf']))
    .option('--dry-run', 'only list them')
    .action(async (code: string | undefined, options: BulkOptions) => {
      if (code === undefined) return cancelInBulk(io, options);
      if (Object.keys(options).length > 0) throw new Error("Give an order's number or options, not both.");
      const market = await io.market();
      const id = await orderIdOf(market.db, code);
      await cancelOrder(market, id, 'operator');
      await reportOrder(io, id);
    });
};

export const orderCommands: Commands = (program, io) => {
  for (const commands of [wholeOrderCommands, shipmentCommands, transferCommands, refundCommands, voucherCommands]) {
    commands(program, io);
  }
};
