import { randomUUID } from 'node:crypto';
import { buildBarcode } from '../../../test/factories/buildProduct';

const RUN_ID = randomUUID().slice(0, 8);

/** The id of an account, package or machine that only this process uses. */
export function getId(name: string): string {
  return `${name}-${RUN_ID}`;
}

/** The old town of Wrocław, which has street tiles and no demo data. */
export const CENTER = { lat: 51.1098, lng: 17.0375 };

/** A point `northMeters` and `eastMeters` from `CENTER`. */
export function getPoint(
  northMeters: number,
  eastMeters: number,
): [lat: number, lng: number] {
  return [CENTER.lat + northMeters / 111_200, CENTER.lng + eastMeters / 69_800];
}

/** Random EAN-13 codes, which the registry does not hold before this process adds them. */
export const BARCODES = {
  deposit: buildBarcode(),
  noDeposit: buildBarcode(),
  longText: buildBarcode(),
  community: buildBarcode(),
  unknown: buildBarcode(),
};
