import { z } from 'zod';
import { address } from './contact';
import { defineRoute } from './route';
import { done, id, idParams } from './wire';

export const MAX_ADDRESSES = 50;

export const savedAddress = address.extend({ id });
export type SavedAddress = z.output<typeof savedAddress>;

export const addressesRoute = defineRoute({
  method: 'GET',
  url: '/addresses',
  schema: { summary: 'Saved addresses, newest first', response: { 200: z.array(savedAddress) } },
});

export const addAddressRoute = defineRoute({
  method: 'POST',
  url: '/addresses',
  schema: { summary: 'Save an address, unless it is saved already', body: address, response: { 200: savedAddress } },
});

export const editAddressRoute = defineRoute({
  method: 'PUT',
  url: '/addresses/:id',
  schema: { summary: 'Change a saved address', params: idParams, body: address, response: { 200: savedAddress } },
});

export const removeAddressRoute = defineRoute({
  method: 'DELETE',
  url: '/addresses/:id',
  schema: { summary: 'Remove a saved address', params: idParams, response: { 200: done } },
});
