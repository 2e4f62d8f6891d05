import type { EmulatorPorts } from '../../dev/shared/devPorts';

/** The one project that the Functions emulator serves. */
export const TEST_PROJECT_ID = 'demo-kapsel-test';

export function getTestPorts(): EmulatorPorts & {
  smtp: number;
  mailApi: number;
  streamProxy: number;
} {
  const ports = process.env.TEST_SERVICE_PORTS;
  if (!ports) {
    throw new Error(
      'TEST_SERVICE_PORTS is not set. Run this test with: npm test -- <path>',
    );
  }
  return JSON.parse(ports);
}
