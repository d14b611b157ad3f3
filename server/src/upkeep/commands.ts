import { resolve } from 'node:path';
import { report, type Commands } from '../cli/console';

export const upkeepCommands: Commands = (program, io) => {
  program
    .command('check')
    .description('prove that stock, vouchers, payments, refunds and payouts add up')
    .action(async () => {
      const [{ auditOrders }, { auditSelling }] = await Promise.all([
        import('../orders/audit'),
        import('../selling/audit'),
      ]);
      const { db } = await io.market();
      const faults = [...(await auditOrders(db)), ...(await auditSelling(db))];
      report(io, { faults }, faults.join('\n') || 'Stock, vouchers, payments, refunds and payouts add up.');
      if (faults.length > 0) throw new Error(`The books do not add up. Faults: ${faults.length}`);
    });

  program
    .command('backup')
    .description('save the database and the photos; the server may be running')
    .argument('<folder>', 'a new or empty folder')
    .action(async (typed: string) => {
      const { backUp } = await import('./backup');
      const folder = resolve(typed);
      const saved = await backUp(await io.market(), folder);
      report(io, { folder, ...saved }, `Saved the database and ${saved.photoFiles} photo files in ${folder}`);
    });

  program
    .command('restore')
    .description('fill an empty marketplace from a backup, on either database')
    .argument('<folder>', 'a folder that "toptan backup" made')
    .action(async (folder: string) => {
      const { restore } = await import('./restore');
      const restored = await restore(await io.market(), resolve(folder));
      report(io, restored, `Restored the database and ${restored.photoFiles} photo files.`);
    });

  program
    .command('photo')
    .description('look after the photo folder')
    .command('prune')
    .description('count the photo files that no product uses, leaving out those uploaded in the last week')
    .option('--delete', 'delete them')
    .action(async ({ delete: deleted = false }: { delete?: boolean }) => {
      const { prunePhotos } = await import('../photos/prune');
      const { files, bytes } = await prunePhotos(await io.market(), deleted);
      const unused = `${files} unused photo files (${(bytes / 2 ** 20).toFixed(1)} MB)`;
      const advice = files > 0 ? ' Add --delete to delete them.' : '';
      report(io, { files, bytes, deleted }, deleted ? `Deleted ${unused}.` : `Found ${unused}.${advice}`);
    });
};
