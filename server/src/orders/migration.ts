import type { Migration } from '../db/schema-builder';

export const createOrderTables: Migration = async () => undefined;
