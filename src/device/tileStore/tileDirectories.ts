import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import manifest from '../../../assets/tiles/manifest.json';

/** Holds one directory for each installed version of the pack. */
export const TILE_ROOT_DIRECTORY = `${DocumentDirectoryPath}/tiles`;

export function getTileSetDirectory(tileSetName: string): string {
  return `${TILE_ROOT_DIRECTORY}/${manifest.version}/${tileSetName}`;
}
