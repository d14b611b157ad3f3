import {
  addAddressRoute,
  addressesRoute,
  editAddressRoute,
  removeAddressRoute,
  type SavedAddress,
} from '@toptan/contract/addresses';
import type { Address } from '@toptan/contract/contact';
import { callRoute } from '../client';

export const fetchSavedAddresses = (signal?: AbortSignal): Promise<SavedAddress[]> =>
  callRoute(addressesRoute, { signal });

/** Adds an address, or with `id` changes that one. */
export const saveAddress = (body: Address, id?: number): Promise<SavedAddress> =>
  id === undefined ? callRoute(addAddressRoute, { body }) : callRoute(editAddressRoute, { params: { id }, body });

export const dropAddress = (id: number): Promise<unknown> => callRoute(removeAddressRoute, { params: { id } });
