export const sellingRefusals = {} as const;
