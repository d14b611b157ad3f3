export type SellingTables = Record<never, never>;
