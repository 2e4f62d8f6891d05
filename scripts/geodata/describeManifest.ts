import type { Manifest } from '../../functions/src/geocoding/data/dataFiles';

export function describeManifest({
  localityCount,
  streetCount,
  addressCount,
}: Manifest): string {
  return streetCount === 0
    ? `The gazetteer has ${localityCount} localities and the border, but no streets. To add them: npm run geodata:build -- <directory> (see docs/gazetteer.md).`
    : `The gazetteer has ${localityCount} localities, ${streetCount} streets and ${addressCount} addresses.`;
}
