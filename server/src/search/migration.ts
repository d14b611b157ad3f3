import type { Migration } from '../db/schema-builder';

export const createSearchTables: Migration = async () => undefined;
