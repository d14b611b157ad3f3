import type { Generated } from 'kysely';

/** What a logged change is about. `subject` is that product's or store's id, and 0 for the synonyms. */
export type ChangeKind = 'product' | 'storeStatus' | 'storeName' | 'synonyms';

export interface SearchChangesTable {
  /** A rising number on SQLite, the writing transaction's id on PostgreSQL. */
  stamp: number;
  kind: ChangeKind;
  subject: number;
}

export interface SynonymsTable {
  id: Generated<number>;
  /** A JSON array of the words or phrases that mean the same. */
  phrases: string;
}

export type SearchTables = { searchChanges: SearchChangesTable; synonyms: SynonymsTable };

/** Written by triggers alone, so a backup leaves them out and a restore leaves them be. */
export const DERIVED_SEARCH_TABLES: (keyof SearchTables)[] = ['searchChanges'];
