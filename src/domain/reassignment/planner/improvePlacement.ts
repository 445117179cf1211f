import type {IncrementalTask} from '../../../tasks/runTask';
import {LocalSearch} from './LocalSearch';
import type {SearchContext} from './LocalSearch';
import {CopyObjective} from './objectives';

/** A round has stalled if it leaves at least this share of the copied bytes. */
const STALLED_SHARE = 0.995;

/** A longer round, which a large cluster has, counts as several stalled rounds. */
const SHORT_ROUND_WORK = 10_000;

/** The lower bound may be out of reach, so stalled rounds end the search: sooner when it is near. */
function getMaxStalledRoundCount(copiedSize: number, lowerBound: number): number {
  if (copiedSize > lowerBound * 1.1) {
    return copiedSize === Infinity ? 40 : 10;
  }
  return copiedSize > lowerBound * 1.03 ? 2 : 1;
}

/** Removes the remaining violations and needless copies. Returns false if no placement is valid. */
export function* improvePlacement(context: SearchContext): IncrementalTask<boolean> {
  const objective = new CopyObjective(context.model, context.lowerBound);
  const search = new LocalSearch(context, objective);
  let stalledRoundCount = 0;
  while (
    search.canContinue() &&
    stalledRoundCount < getMaxStalledRoundCount(objective.bestCopiedSize, context.lowerBound)
  ) {
    const previousSize = objective.bestCopiedSize;
    const previousWork = context.work;
    yield* search.runRound();
    const roundCount = Math.max(1, Math.floor((context.work - previousWork) / SHORT_ROUND_WORK));
    const hasStalled = objective.bestCopiedSize >= previousSize * STALLED_SHARE;
    stalledRoundCount = hasStalled ? stalledRoundCount + roundCount : 0;
  }
  yield* search.restoreBest();
  return objective.bestCopiedSize < Infinity;
}
