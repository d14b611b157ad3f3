import { formatLira, money } from '@toptan/contract/money';
import { id as rowId } from '@toptan/contract/wire';
import { z } from 'zod';
import { wholeNumberArgument } from '../cli/arguments';
import { report, type Commands } from '../cli/console';
import { pageOption, reportPage } from '../cli/lists';
import type { Marketplace } from '../marketplace';
import { cancelShipment, refundShipment } from './cancelling';
import { reportOrder } from './order-report';
import { deliverShipment, holdShipment, listHeldShipments, readShipment } from './shipments';

const heldShipment = z.object({ id: rowId, number: z.string(), storeName: z.string(), total: money });

export const shipmentCommands: Commands = (program, io) => {
  const shipments = program.command('shipment').description("act on one store's part of an order");
  const ID = ['<id>', "the shipment's id, from `order show`", wholeNumberArgument] as const;

  const addMove = (
    name: string,
    description: string,
    move: (market: Marketplace, id: number) => Promise<void>,
  ): void => {
    shipments
      .command(name)
      .description(description)
      .argument(...ID)
      .action(async (id: number) => {
        const market = await io.market();
        await move(market, id);
        await reportOrder(io, (await readShipment(market.db, id)).orderId);
      });
  };
  addMove('deliver', 'mark a shipped shipment as delivered', deliverShipment);
  addMove('cancel', 'cancel a paid shipment before it ships, and owe its refund', (market, id) =>
    cancelShipment(market, id, 'operator'),
  );
  addMove('refund', 'owe the buyer a refund for a shipment that has shipped', refundShipment);

  shipments
    .command('hold')
    .description('keep a shipped shipment out of payouts')
    .argument(...ID)
    .option('--release', 'end the hold')
    .action(async (id: number, { release }: { release?: true }) => {
      await holdShipment(await io.market(), id, !release);
      report(
        io,
        { id: String(id), held: !release },
        `Shipment ${id} is ${release ? 'no longer ' : ''}held out of payouts.`,
      );
    });

  shipments
    .command('held')
    .description('list the shipments that are held out of payouts')
    .addOption(pageOption())
    .action(async ({ page }: { page: number }) => {
      reportPage(io, await listHeldShipments((await io.market()).db, page), heldShipment, {
        Id: (shipment) => shipment.id,
        Order: (shipment) => shipment.number,
        Store: (shipment) => shipment.storeName,
        Total: (shipment) => formatLira(shipment.total, 'en'),
      });
    });
};
