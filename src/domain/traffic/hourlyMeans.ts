import {HOURS_PER_DAY} from '../schemas';

/** More digits would only make each stored topic larger. */
const SIGNIFICANT_DIGIT_COUNT = 6;

/** Returns the mean of `values` in each hour of the day. `getHour` receives a value's index. */
export function calculateHourlyMeans(
  values: readonly number[],
  getHour: (index: number) => number,
): (number | null)[] {
  const totals = Array.from({length: HOURS_PER_DAY}, () => ({sum: 0, count: 0}));
  values.forEach((value, index) => {
    const total = totals[getHour(index)];
    if (total !== undefined) {
      total.sum += value;
      total.count += 1;
    }
  });
  return totals.map(({sum, count}) =>
    count === 0 ? null : Number((sum / count).toPrecision(SIGNIFICANT_DIGIT_COUNT)),
  );
}
