import { z } from 'zod';
import type { SourceArea } from './sourceArea.types';
import { numericColumnSchema, readCsvRows } from './sourceFiles';

const TOWN_PART_TYPE = 'część miasta';
const SINGLE_BUILDING_TYPES = new Set([
  'leśniczówka',
  'schronisko turystyczne',
  'inny obiekt',
]);
/** A public area label must not give away a street. */
const STREET_LIKE_NAME = /^(?:ulica|ul\.|aleja|plac)\s/i;

const localityRowSchema = z.object({
  name: z.string().min(1),
  type: z.string(),
  lat: numericColumnSchema,
  lng: numericColumnSchema,
  population: z.coerce.number(),
  parent_name: z.string(),
  gmina_teryt: z.string(),
  gmina: z.string(),
  voivodeship: z.string().min(1),
});

/** Reads exports of PRNG, the state register of place names. */
export async function readLocalityFiles(
  filePaths: string[],
): Promise<SourceArea[]> {
  const rows: z.infer<typeof localityRowSchema>[] = [];
  for (const filePath of filePaths) {
    await readCsvRows(filePath, localityRowSchema, row => rows.push(row));
  }
  const populations = new Map(
    rows
      .filter(row => row.parent_name === '')
      .map(row => [`${row.gmina_teryt} ${row.name}`, row.population]),
  );

  return rows
    .filter(
      row =>
        !SINGLE_BUILDING_TYPES.has(row.type) &&
        !STREET_LIKE_NAME.test(row.name),
    )
    .map(row => {
      const locality = row.parent_name || row.name;
      const isTownPart = row.parent_name !== '' && row.type === TOWN_PART_TYPE;
      return {
        area: {
          locality,
          neighbourhood: isTownPart ? row.name : null,
          gmina: row.gmina,
          voivodeship: row.voivodeship,
          population: populations.get(`${row.gmina_teryt} ${locality}`) ?? 0,
        },
        coordinates: { lat: row.lat, lng: row.lng },
        gminaCode: row.gmina_teryt,
        isVillagePart: row.parent_name !== '' && !isTownPart,
      };
    });
}
