import {runPasses, visitItems} from '../../../tasks/passes';
import {scaleProgress} from '../../../tasks/runTask';
import type {IncrementalTask} from '../../../tasks/runTask';
import {LocalSearch, SHORT_CHAIN_LENGTH} from './LocalSearch';
import {isNearEmpty} from './model';
import type {PartitionNode, PlacementModel} from './model';
import {MoveSampler} from './MoveSampler';
import {RandomSource} from './RandomSource';

/** A search stops at a plan that copies at most this multiple of the lower bound. */
export const SUFFICIENT_RATIO = 1.004;

const ROUND_COUNT = 24;

// The search goes on for this long while it has no valid placement, or while its plan is above
// `TOLERABLE_RATIO` times the lower bound and one partition is a large share of the plan.
const MAX_ROUND_COUNT = 72;
const TOLERABLE_RATIO = 1.1;
const LARGE_PARTITION_SHARE = 0.05;

/** Lets the rounds after `ROUND_COUNT` exchange one large partition for many small ones. */
const LONG_CHAIN_LENGTH = 60;

/** A round tries this many chains of moves for each partition, up to the maximum. */
const CHAINS_PER_PARTITION = 15;
const MAX_CHAINS_PER_ROUND = 1_000;

/** The thresholds that rounds start with, in turn, as shares of the largest partition's size. */
const START_THRESHOLD_SHARES = [0.003, 0.03, 0.3, 1.5];

/** Below this many partitions, even the near-empty ones are worth trying. */
const SMALL_CLUSTER_PARTITION_COUNT = 30;

/**
 * Removes the remaining violations and needless copies by local search, and returns false if it
 * finds no valid placement. No plan copies less than `lowerBound`.
 */
export function* improvePlacement(
  model: PlacementModel,
  partitions: readonly PartitionNode[],
  lowerBound: number,
): IncrementalTask<boolean> {
  const random = new RandomSource();
  const sampler = new MoveSampler(model, random);
  const search = new LocalSearch(model, sampler, random, partitions);

  const largestSize = partitions[0]?.size ?? 0;

  function getTolerableSize(roundCount: number): number {
    if (roundCount < ROUND_COUNT) {
      return lowerBound * SUFFICIENT_RATIO;
    }
    const hasLargePartition = largestSize > model.copiedSize * LARGE_PARTITION_SHARE;
    return hasLargePartition ? lowerBound * TOLERABLE_RATIO : Infinity;
  }

  function isSufficient(roundCount: number): boolean {
    return search.hasValidPlacement() && model.copiedSize <= getTolerableSize(roundCount);
  }

  if (isSufficient(0)) {
    return true;
  }
  const isSmallCluster = partitions.length < SMALL_CLUSTER_PARTITION_COUNT;
  const indexing = visitItems(partitions, partition => {
    if (isSmallCluster || !isNearEmpty(model, partition)) {
      sampler.addPartition(partition);
    }
  });
  yield* scaleProgress(indexing, 0, 0);

  const chainsPerRound = Math.min(
    MAX_CHAINS_PER_ROUND,
    (partitions.length + 1) * CHAINS_PER_PARTITION,
  );
  for (let round = 0; round < MAX_ROUND_COUNT && !isSufficient(round); round += 1) {
    const startThreshold =
      largestSize * (START_THRESHOLD_SHARES[round % START_THRESHOLD_SHARES.length] ?? 0);
    const maxChainLength = round < ROUND_COUNT ? SHORT_CHAIN_LENGTH : LONG_CHAIN_LENGTH;
    let chainCount = 0;
    const task = runPasses([
      () => {
        chainCount += 1;
        const remainingShare = 1 - chainCount / chainsPerRound;
        search.tryChain(
          startThreshold * remainingShare * remainingShare * remainingShare,
          maxChainLength,
        );
        return 1 - remainingShare;
      },
    ]);
    yield* scaleProgress(task, round / MAX_ROUND_COUNT, (round + 1) / MAX_ROUND_COUNT);
    search.restoreBest();
  }
  return search.hasValidPlacement();
}
