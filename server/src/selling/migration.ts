import type { Migration } from '../db/schema-builder';

export const createSellingTables: Migration = async () => undefined;
