/** Keeps an expected `logger.error` out of the test output, and records it. */
export function spyOnErrorLog() {
  return jest
    .spyOn(jest.requireActual('firebase-functions/logger'), 'error')
    .mockReset()
    .mockImplementation(() => {});
}
