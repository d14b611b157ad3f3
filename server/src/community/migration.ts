import type { Migration } from '../db/schema-builder';

export const createCommunityTables: Migration = async () => undefined;
