import {scaleProgress} from '../../../tasks/runTask';
import type {IncrementalTask} from '../../../tasks/runTask';
import {sumBy} from '../../sumBy';
import {getSearchProgress, LocalSearch} from './LocalSearch';
import type {SearchContext} from './LocalSearch';
import {SpreadObjective} from './objectives';
import {calculateTotalSkew, listNewBrokers} from './topicSpread';

/** The share of all data that may lie outside an even spread of its topic. */
const MAX_SKEW_SHARE = 0.04999;

/** An even spread may cost this multiple of the lower bound. */
const MAX_SPREAD_RATIO = 1.0999;

/** In a larger cluster, the search is too short to add to the spread that the sweeps reach. */
const MAX_PARTITION_COUNT = 10_000;

/** A round has stalled if it leaves more than this share of the skew above the limit. */
const STALLED_SHARE = 0.9;

// After this much work in stalled rounds, the search goes on only if the skew is near its limit.
const MAX_STALLED_WORK = 60_000;
const NEAR_EXCESS_SHARE = 0.25;

/** Spreads topics over new brokers, and keeps the placement valid. */
export function* spreadTopics(context: SearchContext): IncrementalTask<void> {
  const {model, lowerBound} = context;
  const fillsNewBrokers = listNewBrokers(model).some(broker => broker.minLoad > 0);
  if (!fillsNewBrokers || model.partitions.length > MAX_PARTITION_COUNT) {
    return;
  }
  const progress = getSearchProgress(context.work);
  const skew = yield* scaleProgress(calculateTotalSkew(model), progress, progress);
  const maxSkew = sumBy(model.destinations, broker => broker.load) * MAX_SKEW_SHARE;
  const maxCopiedSize = Math.max(lowerBound * MAX_SPREAD_RATIO, model.copiedSize);
  const objective = new SpreadObjective(model, {maxSkew, maxCopiedSize, lowerBound}, skew);
  const search = new LocalSearch(context, objective);
  let workAtLastGain = context.work;
  while (objective.best.excessSkew > 0 && search.canContinue()) {
    const previousExcess = objective.best.excessSkew;
    if (
      context.work - workAtLastGain > MAX_STALLED_WORK &&
      previousExcess > maxSkew * NEAR_EXCESS_SHARE
    ) {
      break;
    }
    yield* search.runRound();
    if (objective.best.excessSkew <= previousExcess * STALLED_SHARE) {
      workAtLastGain = context.work;
    }
  }
  yield* search.restoreBest();
}
