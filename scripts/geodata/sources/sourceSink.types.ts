import type { AddPoint } from '../pointStore';
import type { Wall } from '../wall';

/** Receives the content of the source files as it is read. */
export interface SourceSink {
  addPoint: AddPoint;
  addWall: (wall: Wall) => void;
}
