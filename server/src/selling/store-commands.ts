import { formatIban, iban } from '@toptan/contract/iban';
import { storeName } from '@toptan/contract/listing';
import { formatLira, money, type Kurus } from '@toptan/contract/money';
import { id } from '@toptan/contract/wire';
import type { Command } from 'commander';
import { z } from 'zod';
import type { Store } from '../catalogue/stores';
import { liraArgument } from '../cli/arguments';
import { report, type Commands } from '../cli/console';
import { reportList, tableOf, type Columns } from '../cli/lists';
import { argumentOf } from '../cli/schema-argument';
import { changeStore, createStore, listStores, type StoreTerms } from './stores';

const storeRecord = z.object({
  id,
  name: z.string(),
  status: z.string(),
  shippingFee: money,
  freeShippingThreshold: money,
  payoutIban: z.string().nullable(),
});

const COLUMNS: Columns<z.output<typeof storeRecord>> = {
  Id: (store) => store.id,
  Store: (store) => store.name,
  Status: (store) => store.status,
  Shipping: (store) => formatLira(store.shippingFee, 'en'),
  'Free from': (store) => formatLira(store.freeShippingThreshold, 'en'),
  'Payout IBAN': (store) => store.payoutIban && formatIban(store.payoutIban),
};

const nameArgument = argumentOf(storeName, `Give a name of 1 to ${storeName.maxLength} characters.`);

interface TermOptions {
  shippingFee?: Kurus;
  freeShippingFrom?: Kurus;
  iban?: string;
}

const withTermOptions = (command: Command): Command =>
  command
    .option('--shipping-fee <lira>', 'the fee for one shipment', liraArgument)
    .option('--free-shipping-from <lira>', 'the subtotal from which shipping is free', liraArgument)
    .option('--iban <iban>', 'where payouts go', argumentOf(iban));

/** Holds only the terms that were given, so that the others keep their value. */
const termsOf = (options: TermOptions): StoreTerms => ({
  ...(options.shippingFee !== undefined && { shippingFee: options.shippingFee }),
  ...(options.freeShippingFrom !== undefined && { freeShippingThreshold: options.freeShippingFrom }),
  ...(options.iban !== undefined && { payoutIban: options.iban }),
});

export const storeCommands: Commands = (program, io) => {
  const stores = program.command('store').description('open stores and set their terms');
  const show = (store: Store): void => report(io, storeRecord.encode(store), tableOf([store], COLUMNS));

  withTermOptions(stores.command('create'))
    .description('create a store, pending until it is approved')
    .argument('<name>', "the store's name", nameArgument)
    .action(async (name: string, options: TermOptions) =>
      show(await createStore(await io.market(), name, termsOf(options))),
    );

  for (const [verb, status, description] of [
    ['approve', 'active', "put a pending or suspended store's products on sale"],
    ['suspend', 'suspended', "take a store's products off sale; its paid orders can still be shipped"],
  ] as const) {
    stores
      .command(verb)
      .description(description)
      .argument('<name>', "the store's name")
      .action(async (name: string) => show(await changeStore((await io.market()).db, name, { status })));
  }

  withTermOptions(stores.command('set'))
    .description("change a store's name, shipping terms or IBAN")
    .argument('<name>', "the store's name")
    .option('--name <name>', 'a new name', nameArgument)
    .action(async (name: string, options: TermOptions & { name?: string }, command: Command) => {
      if (Object.keys(options).length === 0) command.error('Say what to change. --help lists the options.');
      show(await changeStore((await io.market()).db, name, { ...termsOf(options), name: options.name }));
    });

  stores
    .command('list')
    .description('list every store')
    .action(async () => reportList(io, await listStores((await io.market()).db), storeRecord, COLUMNS));
};
