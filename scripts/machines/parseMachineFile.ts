import type { MachineKind } from '@kapsel/domain/machines';
import type { Gazetteer } from '../../functions/src/geocoding/gazetteer.types';
import { groupBy } from '../shared/groupBy';
import { readTable } from '../shared/readTable';
import type { ParsedFile } from '../shared/runImport';
import { parseRows, type SourceRow } from '../shared/sourceRow';
import { classifyFeature } from './classifyFeature';
import { COLUMNS } from './columns';
import { type ImportedMachine, parseMachine } from './parseMachine';
import { readJsonRows } from './readJsonRows';

const NOT_A_RETURN_POINT = 'not a return point';
const SMALL_SHOP = 'small shop (pass --include-small-shops to import these)';

export interface MachineFileOptions {
  /** The kind of a row that does not state one. */
  defaultKind: MachineKind;
  includesSmallShops: boolean;
}

function readRows(text: string) {
  if (/^\s*(\{|\[\s*[{\]])/.test(text)) {
    return readJsonRows(text);
  }
  const rows = readTable(text, { lat: COLUMNS.lat, lng: COLUMNS.lng });
  return { rows, isOsmData: false };
}

export function parseMachineFile(
  text: string,
  gazetteer: Gazetteer,
  { defaultKind, includesSmallShops }: MachineFileOptions,
): ParsedFile<ImportedMachine> {
  const { rows, isOsmData } = readRows(text);

  function getSkipReason({ fields, syntaxError }: SourceRow): string | null {
    const featureClass = classifyFeature(fields);
    if (syntaxError) {
      return null;
    }
    if (featureClass === 'smallShop') {
      return includesSmallShops ? null : SMALL_SHOP;
    }
    // A list without tags is a list of return points, which raw OSM data is not.
    const isOther =
      featureClass === 'other' ||
      (featureClass === 'unclassified' && isOsmData);
    return isOther ? NOT_A_RETURN_POINT : null;
  }

  const rowsBySkipReason = groupBy(rows, getSkipReason);
  const { parsedRows, rejections } = parseRows(
    rowsBySkipReason.get(null) ?? [],
    fields => parseMachine(fields, gazetteer, defaultKind),
  );
  // A shop that is listed with both kinds has a machine.
  const items = [
    ...groupBy(
      parsedRows.map(row => row.value),
      machine => machine.id,
    ).values(),
  ].map(copies => copies.find(({ kind }) => kind === 'rvm') ?? copies[0]!);
  return {
    items,
    rejections,
    skippedCounts: {
      [NOT_A_RETURN_POINT]:
        rowsBySkipReason.get(NOT_A_RETURN_POINT)?.length ?? 0,
      [SMALL_SHOP]: rowsBySkipReason.get(SMALL_SHOP)?.length ?? 0,
      'same name and position as another row': parsedRows.length - items.length,
    },
  };
}
