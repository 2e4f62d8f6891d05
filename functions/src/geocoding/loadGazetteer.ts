import { GAZETTEER_DIRECTORY } from '../gazetteerDirectory';
import type { Gazetteer } from './gazetteer.types';
import { openGazetteer } from './openGazetteer';

let gazetteer: Gazetteer | undefined;

/** The gazetteer that is bundled with the functions, opened once a process. */
export async function loadGazetteer(): Promise<Gazetteer> {
  gazetteer ??= openGazetteer(GAZETTEER_DIRECTORY);
  return gazetteer;
}
