import {sumBy} from '../../sumBy';
import type {PlannerGoal} from '../types';
import {accumulateViolation} from './model';
import type {BrokerNode, PlacementModel, RackNode} from './model';

/** The least and the most that the rack rule lets the destinations in `rack` hold together. */
export type RackBounds = {rack: RackNode; minLoad: number; maxLoad: number};

/** What the destinations must hold once the goal is reached. */
export type LoadDemand = {totalLoad: number; rackBounds: RackBounds[]};

const BISECTION_STEP_COUNT = 100;

/** Keeps a product such as 0.29 × 100 from rounding to the wrong integer. */
const ROUNDING_TOLERANCE = 1e-6;

function roundDown(load: number): number {
  return Math.floor(load + ROUNDING_TOLERANCE);
}

function roundUp(load: number): number {
  return Math.ceil(load - ROUNDING_TOLERANCE);
}

/** Partitions with the same replica and rack counts, and the sum of their sizes. */
type PartitionClass = {targetFactor: number; minRackCount: number; size: number};

function listPartitionClasses({partitions, racks}: PlacementModel): PartitionClass[] {
  const classesByKey = new Map<number, PartitionClass>();
  for (const {targetFactor, minRackCount, size} of partitions) {
    const key = targetFactor * (racks.length + 1) + minRackCount;
    const partitionClass = classesByKey.get(key);
    if (partitionClass === undefined) {
      classesByKey.set(key, {targetFactor, minRackCount, size});
    } else {
      partitionClass.size += size;
    }
  }
  return Array.from(classesByKey.values());
}

/** Returns what the destinations among `brokers` hold beyond the partitions on `brokers`. */
function sumLoadAdjustment(brokers: readonly BrokerNode[]): number {
  return sumBy(brokers, ({input, load, fixedLoad}) => fixedLoad - (input.isFenced ? load : 0));
}

export function calculateLoadDemand(model: PlacementModel): LoadDemand {
  const classes = listPartitionClasses(model);
  const remainingBrokers = model.brokers.filter(broker => !broker.isRemoved);

  function calculateRackBounds(rack: RackNode): RackBounds {
    const brokers = remainingBrokers.filter(broker => broker.rack === rack);
    const otherBrokerCount = remainingBrokers.length - brokers.length;
    let minLoad = sumLoadAdjustment(brokers);
    let maxLoad = minLoad;
    for (const {targetFactor, minRackCount, size} of classes) {
      const needsEveryRack = minRackCount === model.racks.length;
      minLoad += size * Math.max(needsEveryRack ? 1 : 0, targetFactor - otherBrokerCount);
      maxLoad += size * Math.min(brokers.length, targetFactor - minRackCount + 1);
    }
    return {rack, minLoad: Math.max(0, minLoad), maxLoad};
  }

  return {
    totalLoad:
      sumBy(classes, ({size, targetFactor}) => size * targetFactor) +
      sumLoadAdjustment(remainingBrokers),
    rackBounds: model.racks.filter(rack => rack.brokers.length > 0).map(calculateRackBounds),
  };
}

function clampRackLoad({rack, minLoad, maxLoad}: RackBounds, utilization: number): number {
  return Math.min(Math.max(utilization * rack.capacity, minLoad), maxLoad);
}

/** Returns the utilization at which the racks, each within its bounds, hold `totalLoad`. */
function findCommonUtilization({totalLoad, rackBounds}: LoadDemand): number {
  let lower = 0;
  let upper = Math.max(...rackBounds.map(({rack, maxLoad}) => maxLoad / rack.capacity));
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const middle = (lower + upper) / 2;
    if (sumBy(rackBounds, bounds => clampRackLoad(bounds, middle)) < totalLoad) {
      lower = middle;
    } else {
      upper = middle;
    }
  }
  return upper;
}

/** Without disk sizes, a broker's capacity is the mean load, so a tolerance is a share of that. */
function assignCapacities(model: PlacementModel, goal: PlannerGoal, totalLoad: number): void {
  const hasDisks =
    model.hasSizes && model.destinations.every(({input}) => input.diskBytes !== null);
  const meanLoad = Math.max(1, totalLoad / model.destinations.length);
  for (const broker of model.destinations) {
    const diskBytes = hasDisks ? broker.input.diskBytes : null;
    broker.capacity = diskBytes ?? meanLoad;
    broker.diskLimit =
      diskBytes === null ? Infinity : roundDown(diskBytes * goal.maxDiskUtilization);
    broker.maxLoad = goal.relievesDisks
      ? broker.diskLimit
      : Math.max(broker.diskLimit, broker.load);
    broker.rack.capacity += broker.capacity;
  }
}

function restrictToTolerance(broker: BrokerNode, targetLoad: number, tolerance: number): void {
  const margin = tolerance * broker.capacity;
  // The range always includes the integers next to the target, which matters for replica counts.
  const minLoad = Math.min(roundUp(targetLoad - margin), roundDown(targetLoad));
  const maxLoad = Math.max(roundDown(targetLoad + margin), roundUp(targetLoad));
  broker.maxLoad = Math.min(broker.maxLoad, maxLoad);
  broker.minLoad = Math.min(broker.maxLoad, Math.max(0, minLoad));
  broker.referenceLoad = targetLoad;
}

/** Sets each broker's capacity and its range of valid final loads, which no plan changes. */
export function assignLoadLimits(
  model: PlacementModel,
  goal: PlannerGoal,
  demand: LoadDemand,
): void {
  assignCapacities(model, goal, demand.totalLoad);
  const utilization = findCommonUtilization(demand);
  for (const bounds of demand.rackBounds) {
    const rackUtilization = clampRackLoad(bounds, utilization) / bounds.rack.capacity;
    for (const broker of bounds.rack.brokers) {
      const targetLoad = rackUtilization * broker.capacity;
      if (goal.balanceTolerance !== null) {
        restrictToTolerance(broker, targetLoad, goal.balanceTolerance);
      }
      broker.evenShare =
        demand.totalLoad > 0 ? targetLoad / demand.totalLoad : 1 / model.destinations.length;
      broker.deviation = (broker.load - broker.referenceLoad) / broker.capacity;
    }
  }
  for (const broker of model.brokers) {
    if (broker.isRemoved) {
      broker.maxLoad = 0;
    }
    accumulateViolation(model, broker, 1);
  }
}
