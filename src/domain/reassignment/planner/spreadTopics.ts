import {runPasses} from '../../../tasks/passes';
import {scaleProgress} from '../../../tasks/runTask';
import type {IncrementalTask} from '../../../tasks/runTask';
import {sumBy} from '../../sumBy';
import {ExchangeSampler} from './ExchangeSampler';
import {SUFFICIENT_RATIO} from './improvePlacement';
import type {LoadDemand} from './loadLimits';
import {calculateRackBound} from './lowerBound';
import {isNearEmpty} from './model';
import type {PartitionNode, PlacementModel} from './model';
import {RandomSource} from './RandomSource';
import {SpreadSearch} from './SpreadSearch';
import {calculateTotalSkew, listNewBrokers} from './topicSpread';

/** The share of all data that may lie outside an even spread of its topic. */
const MAX_SKEW_SHARE = 0.0499;

/** An even spread may cost this multiple of the lower bound. */
const MAX_SPREAD_RATIO = 1.0995;

/** In a larger cluster, the search is too short to add to the spread that the sweeps reach. */
const MAX_PARTITION_COUNT = 10_000;

/** A further round starts only while the skew is above its limit. */
const MAX_ROUND_COUNT = 5;
const STEPS_PER_PARTITION = 1_000;
const MAX_STEPS_PER_ROUND = 150_000;

// A move's temperature is this share of the geometric mean of its size and the plan's, so that
// large partitions still move when small ones have settled.
const START_TEMPERATURE = 0.01;
const END_TEMPERATURE = 0.0002;

/**
 * Spreads topics over new brokers by simulated annealing, and keeps the placement in `model` valid.
 * No plan copies less than `clusterBound`.
 */
export function* spreadTopics(
  model: PlacementModel,
  partitions: readonly PartitionNode[],
  demand: LoadDemand,
  clusterBound: number,
): IncrementalTask<void> {
  const fillsNewBrokers = listNewBrokers(model).some(broker => broker.minLoad > 0);
  if (!fillsNewBrokers || partitions.length > MAX_PARTITION_COUNT) {
    return;
  }
  const skew = yield* scaleProgress(calculateTotalSkew(model), 0, 0);
  const maxSkew = sumBy(model.destinations, broker => broker.load) * MAX_SKEW_SHARE;
  if (skew <= maxSkew) {
    return;
  }
  const rackBound = yield* scaleProgress(calculateRackBound(model, demand), 0, 0);
  const lowerBound = Math.max(clusterBound, rackBound);
  const maxCopiedSize = Math.max(lowerBound * MAX_SPREAD_RATIO, model.copiedSize);
  const search = new SpreadSearch(model, partitions, {maxSkew, maxCopiedSize}, skew);
  const random = new RandomSource();
  const candidates = partitions.filter(partition => !isNearEmpty(model, partition));
  const sampler = new ExchangeSampler(model, candidates, random);
  const stepCount = Math.min(MAX_STEPS_PER_ROUND, partitions.length * STEPS_PER_PARTITION);

  function runRound(): IncrementalTask<void> {
    let step = 0;
    return runPasses([
      () => {
        step += 1;
        const progress = step / stepCount;
        const exchange = sampler.drawExchange();
        if (exchange !== null) {
          const temperature =
            START_TEMPERATURE *
            (END_TEMPERATURE / START_TEMPERATURE) ** progress *
            Math.sqrt(exchange.move.partition.size * maxCopiedSize);
          search.tryExchange(exchange, -temperature * Math.log(random.drawFraction()));
        }
        return search.getEvenCopiedSize() <= lowerBound * SUFFICIENT_RATIO ? 1 : progress;
      },
    ]);
  }

  for (
    let round = 0;
    round < MAX_ROUND_COUNT && search.getEvenCopiedSize() === Infinity;
    round += 1
  ) {
    yield* scaleProgress(runRound(), round / MAX_ROUND_COUNT, (round + 1) / MAX_ROUND_COUNT);
    search.resetWeights();
  }
  search.restoreBest();
}
