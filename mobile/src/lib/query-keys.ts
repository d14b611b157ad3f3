import type { QueryKey } from '@tanstack/react-query';

export const PRIVATE_SCOPE = 'private';
export const LIST_SCOPE = 'list';

/** Data of whoever is signed in. It leaves memory and storage when the session ends. */
export const privateKey = (...parts: unknown[]): QueryKey => [PRIVATE_SCOPE, ...parts];

/** A public list. Old ones are the first to go when storage is short. */
export const listKey = (...parts: unknown[]): QueryKey => [LIST_SCOPE, ...parts];

export const productKey = (id: number): QueryKey => ['product', id];
export const storeKey = (id: number): QueryKey => ['store', id];
export const orderKey = (id: number): QueryKey => privateKey('order', id);
export const orderListKey = (): QueryKey => privateKey('orders');
export const addressesKey = (): QueryKey => privateKey('addresses');
