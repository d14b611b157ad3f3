import type { Address } from '@toptan/contract/contact';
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

/** A member has at most one: a new code replaces the last. */
export interface ResetCodesTable {
  userId: number;
  codeDigest: string;
  expiresAt: number;
}

export interface SellerInvitationsTable {
  codeDigest: string;
  storeId: number;
  expiresAt: number;
}

export interface AddressesTable extends Address {
  id: Generated<number>;
  userId: number;
}

export interface FavouritesTable {
  userId: number;
  productId: number;
  createdAt: number;
}

export type AccountTables = {
  users: UsersTable;
  sessions: SessionsTable;
  resetCodes: ResetCodesTable;
  sellerInvitations: SellerInvitationsTable;
  addresses: AddressesTable;
  favourites: FavouritesTable;
};
