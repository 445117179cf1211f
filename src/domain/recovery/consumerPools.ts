import type {Assignor} from '../schemas';
import {hasSeparateSubscriptions} from '../snapshots/inferAssignor';
import {calculateGroupRate} from '../snapshots/measureMembers';
import type {GroupRate, MemberMeasurement} from '../snapshots/measureMembers';
import type {MemberSet} from '../snapshots/memberSets';
import {SLOW_RATE_RATIO} from '../snapshots/thresholds';
import {sumBy} from '../sumBy';

/** Members that do the same work, on topics that no other pool reads. */
export type ConsumerPool = {
  members: MemberMeasurement[];
  topicNames: ReadonlySet<string>;
  groupRate: GroupRate | null;
};

function createPool(members: MemberMeasurement[]): ConsumerPool {
  const topicNames = new Set(members.flatMap(({readings}) => readings.map(item => item.topicName)));
  return {members, topicNames, groupRate: calculateGroupRate(members)};
}

function getRate({groupRate}: MemberSet): number {
  return groupRate?.rate ?? 0;
}

/** A set that is far slower at full speed does other work. A lower bound proves no difference. */
function groupByRate(memberSets: readonly MemberSet[]): MemberMeasurement[][] {
  const rateClasses: {topRate: number; members: MemberMeasurement[]}[] = [];
  for (const memberSet of memberSets
    .slice()
    .sort((left, right) => getRate(right) - getRate(left))) {
    const rate = getRate(memberSet);
    const lastClass = rateClasses[rateClasses.length - 1];
    const isCapacity = memberSet.groupRate?.isLowerBound === false;
    if (lastClass === undefined || (isCapacity && rate < lastClass.topRate * SLOW_RATE_RATIO)) {
      rateClasses.push({topRate: rate, members: memberSet.members.slice()});
    } else {
      memberSet.members.forEach(member => lastClass.members.push(member));
    }
  }
  return rateClasses.map(({members}) => members);
}

/** Returns no pool when any member could read any of the topics. */
export function listConsumerPools(
  memberSets: readonly MemberSet[],
  assignor: Assignor,
): ConsumerPool[] {
  const memberLists = hasSeparateSubscriptions(memberSets, assignor)
    ? memberSets.map(({members}) => members)
    : groupByRate(memberSets);
  return memberLists.length > 1 ? memberLists.map(createPool) : [];
}

/** Divides `consumerCount` in the present proportions of `pools`, one each before any gets two. */
export function apportionConsumers(
  pools: readonly ConsumerPool[],
  consumerCount: number,
): number[] {
  let remainingCount = consumerCount;
  let remainingWeight = sumBy(pools, pool => pool.members.length);
  return pools.map(({members}, index) => {
    const proportionalCount = Math.round((remainingCount * members.length) / remainingWeight);
    const availableCount = remainingCount - (pools.length - 1 - index);
    const count = Math.min(
      remainingCount,
      Math.max(1, Math.min(proportionalCount, availableCount)),
    );
    remainingCount -= count;
    remainingWeight -= members.length;
    return count;
  });
}
