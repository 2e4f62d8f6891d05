import type { ColorScheme } from '../../src/device/map/tileLayers';

const light = {
  land: '#F3F1EC',
  abroad: '#E8E5DE',
  park: '#D9E8CF',
  forest: '#E1EBD7',
  water: '#BCD9EE',
  building: '#E6E2DA',
  rail: '#D3CFC7',
  path: '#FBFAF8',
  road: '#FFFFFF',
  roadCasing: '#DCD7CC',
  highway: '#FCE6C4',
  highwayCasing: '#EBD0A5',
  countryHighway: '#EFC083',
  countryMajorRoad: '#CFC8B9',
  countryMinorRoad: '#D9D3C6',
  border: '#B3ADA2',
  label: '#6B6A66',
  townLabel: '#3F3E3B',
};

export type Palette = typeof light;

const dark: Palette = {
  land: '#232426',
  abroad: '#1B1C1E',
  park: '#26332A',
  forest: '#252E28',
  water: '#1C2F3F',
  building: '#2D2E31',
  rail: '#36383C',
  path: '#303235',
  road: '#3D3F43',
  roadCasing: '#232426',
  highway: '#554C40',
  highwayCasing: '#232426',
  countryHighway: '#6A5A44',
  countryMajorRoad: '#46484D',
  countryMinorRoad: '#383A3E',
  border: '#62656B',
  label: '#A3A5AA',
  townLabel: '#D6D7DA',
};

export const PALETTES: Record<ColorScheme, Palette> = { light, dark };
