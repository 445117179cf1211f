import {visitItems} from '../../../tasks/passes';
import type {IncrementalTask} from '../../../tasks/runTask';
import {sumBy} from '../../sumBy';
import type {LoadDemand} from './loadLimits';
import {getViolation} from './model';
import type {BrokerNode, PlacementModel} from './model';

// No valid plan copies less than any of these bounds.

/** Copies must fill every deficit, and supply the part of `minLoad` that `brokers` cannot keep. */
export function calculateLoadBound(brokers: readonly BrokerNode[], minLoad: number): number {
  return Math.max(
    sumBy(brokers, broker => Math.max(0, broker.minLoad - broker.initialLoad)),
    minLoad - sumBy(brokers, broker => Math.min(broker.initialLoad, broker.maxLoad)),
  );
}

/**
 * Sums what must be copied into each rack. A partition that needs every rack is copied into one
 * that lacks it, and within one when it leaves the only broker that has it there.
 */
export function* calculateRackBound(
  model: PlacementModel,
  {rackBounds}: LoadDemand,
): IncrementalTask<number> {
  const racks = rackBounds.map(({rack, minLoad}) => ({rack, minLoad, missingSize: 0}));
  const soleLoads = new Map<BrokerNode, number>();
  yield* visitItems(model.partitions, ({initialReplicas, minRackCount, size}) => {
    for (const entry of minRackCount === model.racks.length ? racks : []) {
      const [broker, otherBroker] = initialReplicas.filter(
        replica => replica.rack === entry.rack && !replica.isRemoved,
      );
      if (broker === undefined) {
        entry.missingSize += size;
      } else if (otherBroker === undefined) {
        soleLoads.set(broker, (soleLoads.get(broker) ?? 0) + size);
      }
    }
  });
  return sumBy(racks, ({rack, minLoad, missingSize}) =>
    Math.max(
      calculateLoadBound(rack.brokers, minLoad),
      missingSize +
        sumBy(rack.brokers, broker => Math.max(0, (soleLoads.get(broker) ?? 0) - broker.maxLoad)),
    ),
  );
}

/** A search stops at a plan that copies at most this multiple of the lower bound. */
export const SUFFICIENT_RATIO = 1.004;

/**
 * Returns the highest bound, where `requiredSize` is what the replica rules force. It leaves out the
 * rack bound, which visits every partition, if the plan in `model` is already valid and cheap enough.
 */
export function* calculateLowerBound(
  model: PlacementModel,
  demand: LoadDemand,
  requiredSize: number,
): IncrementalTask<number> {
  const bound = Math.max(requiredSize, calculateLoadBound(model.destinations, demand.totalLoad));
  if (getViolation(model) === 0 && model.copiedSize <= bound * SUFFICIENT_RATIO) {
    return bound;
  }
  return Math.max(bound, yield* calculateRackBound(model, demand));
}
