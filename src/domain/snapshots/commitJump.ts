import type {ConsumerGroup} from '../schemas';
import {sumBy} from '../sumBy';
import {commitsWithoutMembers, measureGroup} from './measureGroup';
import type {GroupMeasurement} from './measureGroup';
import {hasCommitJump, measureMembers, resemblesSkipToLatest} from './measureMembers';
import type {MemberMeasurement} from './measureMembers';

// An offset reset moves commits as fast consumers do. Only the next interval tells them apart.

/** Without members, commits above this multiple of the traffic need a second interval. */
const MAX_MEMBERLESS_RATE_RATIO = 5;

function listBackloggedMembers(group: ConsumerGroup): MemberMeasurement[] {
  return measureMembers(measureGroup(group)?.readings ?? []).filter(({rates, readings}) =>
    rates === null ? readings.some(({stall}) => stall?.isConfirmed) : !rates.mayBeCaughtUp,
  );
}

/** Kafka's tools reset only a group without members, so no member id outlives such a reset. */
function hasRestarted({readings}: GroupMeasurement): boolean {
  const memberIds = new Set(readings.flatMap(({row}) => row.member?.id ?? []));
  return (
    memberIds.size > 0 &&
    readings.every(({earlierRow}) => !earlierRow?.member || !memberIds.has(earlierRow.member.id))
  );
}

/** The reset of a stopped group looks like a very fast job that commits without members. */
function resemblesStoppedReset(measurement: GroupMeasurement): boolean {
  const produceRate = sumBy(measurement.readings, reading => reading.produceRate);
  const consumeRate = sumBy(measurement.readings, reading => reading.consumeRate);
  return (
    produceRate > 0 &&
    consumeRate > produceRate * MAX_MEMBERLESS_RATE_RATIO &&
    commitsWithoutMembers(measurement)
  );
}

/**
 * Returns the members whose commits show no sign of a reset. A member keeps its id when it skips
 * to latest by itself, as `auto.offset.reset` does by default once its offset has expired.
 */
function listUnaffectedMembers(
  measurement: GroupMeasurement,
  members: readonly MemberMeasurement[],
): MemberMeasurement[] {
  return hasRestarted(measurement) || resemblesStoppedReset(measurement)
    ? []
    : members.filter(({rates}) => rates !== null && !resemblesSkipToLatest(rates));
}

/**
 * Returns the highest rate that is known to be real if one of `members` exceeds it, else undefined.
 * It comes from the interval that `storedGroup` has, or without one from the other members.
 */
export function findConfirmedRate(
  storedGroup: ConsumerGroup,
  measurement: GroupMeasurement | null,
  members: readonly MemberMeasurement[],
): number | undefined {
  function hasJumpAbove(rate: number): boolean {
    return members.some(({rates}) => rates !== null && hasCommitJump(rates, rate));
  }
  if (measurement === null || !hasJumpAbove(0)) {
    return undefined;
  }
  const earlierMembers = listBackloggedMembers(storedGroup);
  const referenceMembers =
    earlierMembers.length > 0 ? earlierMembers : listUnaffectedMembers(measurement, members);
  // Without member ids, rates are by partition, and a rate per consumer does not compare.
  const storedRate = members.some(({member}) => member) ? storedGroup.perConsumerRate : null;
  const confirmedRate = referenceMembers.reduce(
    (max, {rates}) => Math.max(max, rates?.consumeRate ?? 0),
    storedRate ?? 0,
  );
  return hasJumpAbove(confirmedRate) ? confirmedRate : undefined;
}
