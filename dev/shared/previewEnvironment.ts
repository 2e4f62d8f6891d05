import type { EmulatorPorts } from './devPorts';

/** What the preview server tells its pages at /environment.json. */
export interface PreviewEnvironment {
  projectId: string;
  emulatorHost: string;
  ports: EmulatorPorts & { preview: number; mailApi: number };
  /** Compiles without development checks, as a release does, which renders faster. */
  isReleaseMode?: boolean;
}
