/** Growth that starts at time 0. `durationSeconds` can be `Infinity`. */
export type GrowthPeriod = {bytesPerSecond: number; durationSeconds: number};

/** Returns the seconds until `periods` together have added `freeBytes`, or null if they never do. */
export function findSecondsUntilFull(
  freeBytes: number,
  periods: readonly GrowthPeriod[],
): number | null {
  if (freeBytes <= 0) {
    return 0;
  }
  // The sum is concave, so Newton's method approaches from below and ends on the crossing's segment.
  let seconds = 0;
  let previousActiveCount = -1;
  for (;;) {
    let remainingBytes = freeBytes;
    let activeRate = 0;
    let activeCount = 0;
    for (const {bytesPerSecond, durationSeconds} of periods) {
      if (durationSeconds >= seconds) {
        activeRate += bytesPerSecond;
        activeCount += 1;
      } else {
        remainingBytes -= bytesPerSecond * durationSeconds;
      }
    }
    if (activeRate === 0) {
      return null;
    }
    if (activeCount === previousActiveCount) {
      return seconds;
    }
    previousActiveCount = activeCount;
    seconds = Math.max(seconds, remainingBytes / activeRate);
  }
}
