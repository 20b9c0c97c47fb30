/** Follows the system clock until `setTime` or `advanceTime` fixes the time. */
export function createFakeClock() {
  let fixedTimeMs: number | null = null;
  const getTimeMs = () => fixedTimeMs ?? Date.now();

  return {
    getCurrentTime: () => new Date(getTimeMs()),
    setTime: (time: Date | string) => {
      fixedTimeMs = new Date(time).getTime();
    },
    advanceTime: (durationMs: number) => {
      fixedTimeMs = getTimeMs() + durationMs;
    },
  };
}
