import { email } from '@toptan/contract/contact';
import { instant } from '@toptan/contract/wire';
import { storeNamed } from '../catalogue/stores';
import { report, table, type Commands, type OperatorConsole } from '../cli/console';
import { argumentOf } from '../cli/schema-argument';
import { formatTime } from '../cli/time';
import type { OneTimeCode } from './one-time-codes';
import { inviteSeller, listSellers, revokeSeller, withdrawInvitations } from './sellers';

/** The code stands alone on standard output, so that a script can take it. */
function reportCode(io: OperatorConsole, { code, expiresAt }: OneTimeCode, use: string): void {
  report(io, { code, expiresAt: instant.encode(expiresAt) }, code);
  if (!io.wantsJson()) io.note(`${use} It works once, until ${formatTime(expiresAt)}.`);
}

export const accountCommands: Commands = (program, io) => {
  program
    .command('user')
    .description("help with members' accounts")
    .command('reset-code')
    .description('print a one-time code with which a member sets a new password')
    .argument('<email>', "the member's e-mail address", argumentOf(email))
    .action(async (address: string) => {
      const { issueResetCode } = await import('./password-reset');
      const code = await issueResetCode(await io.market(), address);
      reportCode(io, code, 'Whoever has this code gets the account, so make sure who is asking.');
    });

  const seller = program.command('seller').description('decide who runs a store');

  seller
    .command('invite')
    .description('print a one-time code that makes the member who redeems it a seller of a store')
    .requiredOption('--store <name>', 'the store')
    .action(async (options: { store: string }) => {
      const market = await io.market();
      const store = await storeNamed(market.db, options.store);
      reportCode(io, await inviteSeller(market, store.id), `Redeem it in the app's Account to sell for ${store.name}.`);
    });

  seller
    .command('revoke')
    .description('make a seller an ordinary member again')
    .argument('<email>', "the seller's e-mail address", argumentOf(email))
    .action(async (address: string) => {
      await revokeSeller((await io.market()).db, address);
      report(io, { email: address, role: 'buyer' }, `${address} is no longer a seller.`);
    });

  seller
    .command('uninvite')
    .description("withdraw a store's unused invitation codes")
    .requiredOption('--store <name>', 'the store')
    .action(async (options: { store: string }) => {
      const market = await io.market();
      const withdrawn = await withdrawInvitations(market, (await storeNamed(market.db, options.store)).id);
      report(io, { withdrawn }, `Codes withdrawn: ${withdrawn}.`);
    });

  seller
    .command('list')
    .description('list the sellers of every store')
    .action(async () => {
      const sellers = await listSellers((await io.market()).db);
      const rows = sellers.map((row) => [row.store, row.name, row.email]);
      report(io, sellers, table(['Store', 'Name', 'E-mail'], rows));
    });
};
