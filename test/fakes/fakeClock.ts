export function createFakeClock(startTime: number) {
  const clock = {
    now: startTime,
    advance(durationMs: number) {
      clock.now += durationMs;
    },
    set(time: number) {
      clock.now = time;
    },
  };
  return clock;
}
