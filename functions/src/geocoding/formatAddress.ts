import type { Address } from './gazetteer.types';

/** "ul. Dobra 31", or "Zabagnie 12" in a village without streets. */
export function formatAddressLine(address: Address): string {
  const name = address.street ?? address.locality;
  return address.houseNumber === null ? name : `${name} ${address.houseNumber}`;
}

export function formatAddress(address: Address): string {
  const line = formatAddressLine(address);
  return address.street === null ? line : `${line}, ${address.locality}`;
}
