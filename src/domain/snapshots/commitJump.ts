import type {ConsumerGroup} from '../schemas';
import {measureGroup} from './measureGroup';
import {hasCommitJump, measureMembers, resemblesSkipToLatest} from './measureMembers';
import type {MemberMeasurement} from './measureMembers';

// An offset reset moves commits as fast consumers do. Only the next interval tells them apart.

function listBackloggedMembers(group: ConsumerGroup): MemberMeasurement[] {
  return measureMembers(measureGroup(group)?.readings ?? []).filter(({rates, readings}) =>
    rates === null ? readings.some(({stall}) => stall?.isConfirmed) : !rates.mayBeCaughtUp,
  );
}

/**
 * Returns the highest rate that is known to be real if one of `members` exceeds it, else undefined.
 * It comes from the interval that `storedGroup` has, or without one from the other members.
 */
export function findConfirmedRate(
  storedGroup: ConsumerGroup,
  members: readonly MemberMeasurement[],
): number | undefined {
  function hasJumpAbove(rate: number): boolean {
    return members.some(({rates}) => rates !== null && hasCommitJump(rates, rate));
  }
  if (!hasJumpAbove(0)) {
    return undefined;
  }
  const earlierMembers = listBackloggedMembers(storedGroup);
  const referenceMembers =
    earlierMembers.length > 0
      ? earlierMembers
      : members.filter(({rates}) => rates !== null && !resemblesSkipToLatest(rates));
  // Without member ids, rates are by partition, and a rate per consumer does not compare.
  const storedRate = members.some(({member}) => member) ? storedGroup.perConsumerRate : null;
  const confirmedRate = referenceMembers.reduce(
    (max, {rates}) => Math.max(max, rates?.consumeRate ?? 0),
    storedRate ?? 0,
  );
  return hasJumpAbove(confirmedRate) ? confirmedRate : undefined;
}
