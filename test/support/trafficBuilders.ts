/** Returns 24 hourly means: `dayRate` from 08:00 to 20:00 and `nightRate` otherwise. */
export function buildHourlyMeans(dayRate = 3_000, nightRate = 1_000) {
  return Array.from({length: 24}, (_, hour) => (hour >= 8 && hour < 20 ? dayRate : nightRate));
}

/** Returns a week of one measure, whose peak and mean are those of `hourlyMeans`. */
export function buildTrafficSummary(hourlyMeans = buildHourlyMeans(), overrides = {}) {
  const knownMeans = hourlyMeans.filter(mean => mean !== null);
  return {
    peak: Math.max(...knownMeans),
    mean: knownMeans.reduce((sum, mean) => sum + mean, 0) / knownMeans.length,
    hourlyMeans,
    timeZone: 'UTC',
    periodStart: '2027-01-01T00:00:00.000Z',
    periodEnd: '2027-01-08T00:00:00.000Z',
    stepSeconds: 900,
    ...overrides,
  };
}

/** Each entry of `measures` is a summary, or a number for a constant rate. */
export function buildTraffic(measures) {
  const summaries = Object.entries(measures).map(([measure, value]) => [
    measure,
    typeof value === 'number' ? buildTrafficSummary(buildHourlyMeans(value, value)) : value,
  ]);
  return {bytesIn: null, bytesOut: null, messagesIn: null, ...Object.fromEntries(summaries)};
}
