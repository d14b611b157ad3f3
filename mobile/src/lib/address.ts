import type { Profile } from '@toptan/contract/account';
import { formatPhone, type Address } from '@toptan/contract/contact';

export const addressLine = ({ street, district, province }: Address): string => `${street}, ${district}, ${province}`;

/** An address as its form shows it. Without one, the form starts with what is known of the member. */
export const typedAddress = (address: Address | undefined, member?: Profile): Address => ({
  recipient: address?.recipient ?? member?.name ?? '',
  phone: formatPhone(address?.phone ?? member?.phone ?? ''),
  province: address?.province ?? '',
  district: address?.district ?? '',
  street: address?.street ?? '',
});

export const isSameAddress = (a: Address, b: Address): boolean =>
  a.recipient === b.recipient && a.phone === b.phone && addressLine(a) === addressLine(b);
