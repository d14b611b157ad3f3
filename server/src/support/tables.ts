import type { SupportMessage, SupportStatus } from '@toptan/contract/support';
import type { Generated } from 'kysely';

export interface SupportRequestsTable {
  id: Generated<number>;
  /** Null for a guest's request, which always has an order. */
  userId: number | null;
  orderId: number | null;
  subject: string;
  status: SupportStatus;
  createdAt: number;
  updatedAt: number;
}

export interface SupportMessagesTable {
  id: Generated<number>;
  requestId: number;
  author: SupportMessage['from'];
  text: string;
  at: number;
}

export type SupportTables = { supportRequests: SupportRequestsTable; supportMessages: SupportMessagesTable };
