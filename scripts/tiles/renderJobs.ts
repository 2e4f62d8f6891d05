import type { Geometry } from 'geojson';
import { CommandError } from '../shared/CommandError';
import { readCountryFeatures } from './countryFeatures';
import { listCountryLevels, listRegionLevels } from './coverage';
import { readCountryFile, type SourceFeature } from './geodataFiles';
import { readLocalityFeatures } from './localityFeatures';
import type { MapFeature } from './mapFeature';
import { readRegionFeatures } from './regionFeatures';
import { REGIONS } from './regions';
import type { RenderJob } from './renderJob';

function getGeometry(
  feature: SourceFeature | undefined,
  description: string,
): Geometry {
  if (!feature) {
    throw new CommandError(`The geodata has no border of ${description}.`);
  }
  return feature.geometry;
}

/** A region's own district names replace those of the national register. */
function mergeFeatures(
  country: MapFeature[],
  region: MapFeature[],
): MapFeature[] {
  const isDistrictName = ({ kind }: MapFeature) => kind === 'districtName';
  const sharedFeatures = region.some(isDistrictName)
    ? country.filter(feature => !isDistrictName(feature))
    : country;
  return [...sharedFeatures, ...region];
}

export function planRenderJobs(geodataDirectory: string): RenderJob[] {
  const [country] = readCountryFile(geodataDirectory, 'country');
  const gminas = readCountryFile(geodataDirectory, 'gminas');
  const countryFeatures = [
    ...readCountryFeatures(geodataDirectory),
    ...readLocalityFeatures(geodataDirectory),
  ];

  const regionJobs = REGIONS.map(region => {
    const gmina = gminas.find(
      ({ properties }) => properties.teryt === region.gminaTeryt,
    );
    return {
      name: region.name,
      levels: listRegionLevels(
        region,
        getGeometry(gmina, `gmina ${region.gminaTeryt}`),
      ),
      loadFeatures: async () =>
        mergeFeatures(
          countryFeatures,
          await readRegionFeatures(geodataDirectory, region),
        ),
    };
  });
  const countryJob = {
    name: 'Poland',
    levels: listCountryLevels(getGeometry(country, 'the country')),
    loadFeatures: async () => countryFeatures,
  };
  return [...regionJobs, countryJob];
}
