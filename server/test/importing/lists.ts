import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import writeXlsxFile from 'write-excel-file/node';
import { scratchFolder } from '../support/database';
import { addStore } from '../support/seed';
import { startServer } from '../support/server';

/** A marketplace with the store Örs, and ways to import lists into it and see what it then holds. */
export async function startImporting(options = {}) {
  const server = await startServer(options);
  const store = await addStore(server, { name: 'Örs' });
  const folder = scratchFolder();

  function write(content, name = 'list.csv') {
    writeFileSync(join(folder, name), Array.isArray(content) ? content.join('\n') : content);
    return join(folder, name);
  }

  async function importFile(file, ...flags) {
    const { code, out, err } = await server.cli('import', file, '--json', ...flags);
    return { code, err, ...(out && JSON.parse(out)) };
  }

  return {
    ...server,
    store,
    folder,
    write,
    importFile,
    /** Imports the lines of a text file for Örs. */
    load: (content, ...flags) => importFile(write(content), '--store', 'Örs', ...flags),
    async loadWorkbook(sheets, ...flags) {
      const file = join(folder, 'list.xlsx');
      const content = Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }));
      await writeXlsxFile(content).toFile(file);
      return importFile(file, '--store', 'Örs', ...flags);
    },
    /** A row per variant, with its product's columns. */
    catalogue: () =>
      server.db
        .selectFrom('variants')
        .innerJoin('products', 'products.id', 'variants.productId')
        .selectAll('products')
        .select(['variants.id as variantId', 'optionLabel', 'price', 'stock', 'archived'])
        .select('variants.barcode as variantBarcode')
        .orderBy('variants.id')
        .execute(),
    /** From here on, any write to the catalogue fails. */
    async forbidWrites() {
      const { db, engine } = server.market;
      const onPostgres = engine === 'postgres';
      const guard = `create function forbid() returns trigger language plpgsql as $$ begin raise 'written'; end $$`;
      if (onPostgres) await sql.raw(guard).execute(db);
      const action = onPostgres ? 'execute function forbid()' : `begin select raise(abort, 'written'); end`;
      for (const table of ['stores', 'products', 'variants']) {
        for (const verb of ['insert', 'update']) {
          await sql.raw(`create trigger no_${verb}_${table} before ${verb} on ${table} ${action}`).execute(db);
        }
      }
    },
  };
}
