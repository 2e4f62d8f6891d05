import { randomInt, randomUUID } from 'node:crypto';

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

function createBarcode(): string {
  const digits = [2, ...Array.from({ length: 11 }, () => randomInt(10))];
  const sum = digits.reduce(
    (total, digit, index) => total + digit * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return [...digits, (10 - (sum % 10)) % 10].join('');
}

/** Valid EAN-13 codes from the range for in-store use, which no product has. */
export const BARCODES = {
  deposit: createBarcode(),
  noDeposit: createBarcode(),
  longText: createBarcode(),
  community: createBarcode(),
  unknown: createBarcode(),
};
