import {groupByKey} from '../groupByKey';
import {hasCaughtUp} from '../snapshots/commitTiming';
import {matchesAssignor} from '../snapshots/inferAssignor';
import {isAtCapacity} from '../snapshots/measureMembers';
import type {MemberMeasurement, MemberRates} from '../snapshots/measureMembers';
import {countUnreadMessages} from '../snapshots/measureTopic';
import {exceedsTraffic, MIN_BACKLOG_SECONDS, TRANSACTION_MARKER_LAG} from '../snapshots/thresholds';
import {sumBy} from '../sumBy';
import {countUsableConsumers} from './assignors';
import type {TopicRuns} from './assignors';
import {
  applyLowerBoundRate,
  createLoad,
  createShares,
  listStalledLoads,
  markAsKeepingUp,
  markAsUnknown,
} from './consumerLoad';
import {isOverTarget} from './drainFormula';
import {getPoolRate, getRateScale, hasLowerBoundRate, indexSlowRates} from './planRates';
import type {RecoveryPlan} from './recoveryPlan';
import type {ConsumerLoad, ConsumerShares} from './recoveryTypes';
import type {Observation, Workload} from './workload';

/** One member's load at its measured rate, and at the rate that the group's values give it. */
type LoadCandidates = {measuredLoad: ConsumerLoad; assumedLoad: ConsumerLoad};

/** True when `plan` leaves every partition with the consumer that the snapshot shows. */
export function keepsObservedAssignment(
  {observation, currentPlan}: Workload,
  plan: RecoveryPlan,
  topics: TopicRuns,
): boolean {
  if (observation === null || plan.partitionCounts.size > 0) {
    return false;
  }
  const {members, namedMemberCount, pools} = observation;
  if (namedMemberCount === 0) {
    return (
      currentPlan.consumerCount !== 0 &&
      members.some(({rates}) => rates !== null) &&
      plan.consumerCount === currentPlan.consumerCount &&
      plan.perConsumerRate === currentPlan.perConsumerRate &&
      plan.assignor === currentPlan.assignor
    );
  }
  const consumerCount = plan.consumerCount ?? namedMemberCount;
  // Tool output omits idle members, so a higher count can mean the same assignment.
  const hasOnlyIdleAdditions =
    pools.length === 0 &&
    consumerCount > namedMemberCount &&
    namedMemberCount >= countUsableConsumers(topics, plan.assignor);
  // The count is kept, and not measured, while the output shows only some of the members.
  const isKeptCount =
    consumerCount === currentPlan.consumerCount &&
    (members.length > namedMemberCount || topics.some(runs => runs.some(run => !run.owner)));
  return (
    (consumerCount === namedMemberCount || hasOnlyIdleAdditions || isKeptCount) &&
    (plan.assignor === currentPlan.assignor || matchesAssignor(members, plan.assignor))
  );
}

/** Compares lags only, so it also works for snapshots whose interval is unknown. */
function hasGrownLag({readings}: MemberMeasurement, produceRate: number): boolean {
  const growth = sumBy(
    readings,
    ({row, earlierRow}) => earlierRow && countUnreadMessages(row) - countUnreadMessages(earlierRow),
  );
  return exceedsTraffic(growth, produceRate, MIN_BACKLOG_SECONDS);
}

/** After an offset reset the lag has grown, but no rate shows how fast the member reads it. */
function selectUnmeasuredLoad(
  owner: MemberMeasurement,
  assumedLoad: ConsumerLoad,
  isRateLowerBound: boolean,
): ConsumerLoad {
  const isUnconfirmed = isRateLowerBound || assumedLoad.drain?.kind === 'drains';
  return isUnconfirmed && hasGrownLag(owner, assumedLoad.produceRate)
    ? {...markAsUnknown(assumedLoad), needsSnapshot: true}
    : assumedLoad;
}

/** A backlog that grew is never shown as draining, nor one that fell as growing. */
function selectRebalancedLoad({measuredLoad, assumedLoad}: LoadCandidates): ConsumerLoad {
  if (measuredLoad.drain?.kind === assumedLoad.drain?.kind) {
    return assumedLoad;
  }
  return assumedLoad.drain?.kind === 'drains' ? markAsUnknown(assumedLoad) : measuredLoad;
}

function selectMeasuredLoad(
  rates: MemberRates,
  candidates: LoadCandidates,
  isCaughtUp: boolean,
  targetSeconds: number,
): ConsumerLoad {
  const {measuredLoad, assumedLoad} = candidates;
  if (rates.mayBeCaughtUp) {
    const isCommitLag = rates.isWithinCommitLag && isOverTarget(measuredLoad.drain, targetSeconds);
    const load = isCaughtUp || isCommitLag ? markAsKeepingUp(measuredLoad) : measuredLoad;
    return {...load, needsSnapshot: !rates.isRepresentative};
  }
  if (rates.consumeRate === 0 || (rates.hasPossibleStall && !rates.isBacklogged)) {
    // A possible stall: its next commit decides.
    return {...markAsUnknown(assumedLoad), needsSnapshot: true};
  }
  return rates.isRepresentative
    ? measuredLoad
    : {...selectRebalancedLoad(candidates), needsSnapshot: true};
}

/** After a jump of its commits, a member is on time only at its confirmed rate. */
function selectJumpedLoad(
  rates: MemberRates,
  measuredLoad: ConsumerLoad,
  confirmedLoad: ConsumerLoad,
  targetSeconds: number,
): ConsumerLoad {
  if (!isOverTarget(confirmedLoad.drain, targetSeconds)) {
    const load = rates.isBacklogged ? confirmedLoad : markAsKeepingUp(confirmedLoad);
    return {...load, needsSnapshot: rates.wasRebalanced};
  }
  const isLateEitherWay = !rates.mayBeCaughtUp && isOverTarget(measuredLoad.drain, targetSeconds);
  return isLateEitherWay ? measuredLoad : {...markAsUnknown(measuredLoad), needsSnapshot: true};
}

/** Returns the load of each member under the observed assignment, at its own measured rate. */
export function listObservedLoads(
  workload: Workload,
  observation: Observation,
  plan: RecoveryPlan,
  topics: TopicRuns,
): ConsumerLoad[] {
  const {currentPlan, group, targetSeconds} = workload;
  const rateScale = getRateScale(workload, plan);
  const slowRatesById = indexSlowRates(workload, plan);
  const replacedIds = new Set(
    plan.replacesSlowConsumers ? group.slowMembers.map(({id}) => id) : [],
  );
  const isEdited = observation.isLagEdited || observation.isProduceRateEdited;
  const addsLoad = rateScale < 1 || (plan.produceRate ?? 0) > (currentPlan.produceRate ?? Infinity);
  const hasNamedMembers = observation.namedMemberCount > 0;

  function createMemberLoad(owner: MemberMeasurement, shares: ConsumerShares): ConsumerLoad {
    const {member, rates, readings} = owner;
    const pool = observation.pools.find(item => item.topicNames.has(readings[0]?.topicName ?? ''));
    const assumedRate =
      member && (slowRatesById.get(member.id) ?? getPoolRate(pool, workload, plan));
    const assumedLoad = createLoad(shares, assumedRate, member);
    if (member !== null && replacedIds.has(member.id)) {
      return assumedLoad;
    }
    if (rates === null) {
      return selectUnmeasuredLoad(owner, assumedLoad, hasLowerBoundRate(pool, workload, plan));
    }
    const measuredRate = rates.consumeRate * rateScale;
    const measuredLoad = createLoad(shares, measuredRate, member);
    if (!rates.mayBeCaughtUp && readings.some(reading => reading.hasAddedMembers)) {
      // The rate mixes the time before and after the new members, and no rate per member replaces it.
      const isLate = isOverTarget(measuredLoad.drain, targetSeconds);
      return {...(isLate ? markAsUnknown(measuredLoad) : measuredLoad), needsSnapshot: true};
    }
    if (rates.confirmedRate !== null) {
      const confirmedLoad = createLoad(shares, rates.confirmedRate * rateScale, member);
      return selectJumpedLoad(rates, measuredLoad, confirmedLoad, targetSeconds);
    }
    if ((isEdited || addsLoad) && !isAtCapacity(rates) && rates.mayBeCaughtUp) {
      // What it consumed while it kept up does not limit it under more load.
      const load = createLoad(shares, Math.max(measuredRate, assumedRate ?? 0), member);
      return assumedRate === null || hasLowerBoundRate(pool, workload, plan)
        ? applyLowerBoundRate(load, targetSeconds)
        : load;
    }
    const isCaughtUp = hasCaughtUp(owner, observation.commitSeconds);
    const load = selectMeasuredLoad(rates, {measuredLoad, assumedLoad}, isCaughtUp, targetSeconds);
    return observation.fallingBehindMembers.has(owner) ? {...load, needsSnapshot: true} : load;
  }

  const runs = topics.flat();
  const loads = listStalledLoads(runs);
  groupByKey(runs, run => (run.isStalled ? null : run.owner)).forEach((ownedRuns, owner) => {
    if (owner !== null) {
      const load = createMemberLoad(owner, createShares(ownedRuns));
      const hasMessages = load.produceRate > 0 || load.lag > TRANSACTION_MARKER_LAG;
      const isUnassigned = owner.member === null && hasNamedMembers;
      if (isUnassigned) {
        loads.push(hasMessages ? {...load, needsSnapshot: true} : markAsKeepingUp(load));
      } else {
        loads.push(load);
      }
    }
  });
  return loads;
}
