import type { Migration } from '../db/schema-builder';

export const createSupportTables: Migration = async () => undefined;
