import type { Generated } from 'kysely';

export interface UsersTable {
  id: Generated<number>;
  name: string;
  /** In lower case. */
  email: string;
  phone: string | null;
  passwordHash: string;
  /** Set for a seller. */
  storeId: number | null;
  createdAt: number;
}

export interface SessionsTable {
  tokenDigest: string;
  userId: number;
  createdAt: number;
}

export type AccountTables = { users: UsersTable; sessions: SessionsTable };
