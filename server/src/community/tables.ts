import type { Generated } from 'kysely';

export interface ReviewsTable {
  id: Generated<number>;
  productId: number;
  /** Null once the account is deleted. */
  userId: number | null;
  orderLineId: number;
  stars: number;
  text: string;
  /** By the operator. A hidden review counts in no rating. */
  hidden: Generated<0 | 1>;
  createdAt: number;
}

export interface QuestionsTable {
  id: Generated<number>;
  productId: number;
  /** The product's store, repeated here so that a store's questions are one range of an index. */
  storeId: number;
  /** Null once the account is deleted. */
  userId: number | null;
  text: string;
  answer: string | null;
  answeredAt: number | null;
  hidden: Generated<0 | 1>;
  createdAt: number;
}

export type CommunityTables = { reviews: ReviewsTable; questions: QuestionsTable };
