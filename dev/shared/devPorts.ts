/** The ports of `npm run dev`. The test suite picks unused ports instead. */
export const DEV_PORTS = {
  metro: 8081,
  preview: 8090,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 2525,
  mailApi: 8025,
};

export type EmulatorPorts = Record<'auth' | 'firestore' | 'functions', number>;
