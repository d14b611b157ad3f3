/** Reads the `products.photos` column. */
export const photoNamesOf = (column: string): string[] => JSON.parse(column) as string[];
