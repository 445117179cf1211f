import {groupByKey} from '../groupByKey';
import {findRangeConsumer} from '../recovery/assignors';
import {ASSIGNORS} from '../schemas';
import type {Assignor} from '../schemas';
import {compareCodeUnits} from '../text';
import type {MemberMeasurement} from './measureMembers';
import type {MemberSet} from './memberSets';

/** True when `assignor` gives `members` their partitions, for some order of the members. */
export function matchesAssignor(
  members: readonly MemberMeasurement[],
  assignor: Assignor,
): boolean {
  const readings = members.flatMap(member => member.readings);
  if (assignor === 'sticky') {
    const minCount = Math.floor(readings.length / members.length);
    return members.every(({readings: {length}}) => length === minCount || length === minCount + 1);
  }
  const topics = Array.from(groupByKey(readings, reading => reading.topicName)).sort(
    ([left], [right]) => compareCodeUnits(left, right),
  );
  const memberIdsByIndex = new Map<number, string | undefined>();
  let precedingCount = 0;
  for (const [, topicReadings] of topics) {
    for (const {row} of topicReadings) {
      const index =
        assignor === 'range'
          ? findRangeConsumer(row.partition, topicReadings.length, members.length)
          : (precedingCount + row.partition) % members.length;
      if ((memberIdsByIndex.get(index) ?? row.member?.id) !== row.member?.id) {
        return false;
      }
      memberIdsByIndex.set(index, row.member?.id);
    }
    precedingCount += topicReadings.length;
  }
  return memberIdsByIndex.size === members.length;
}

/** True when the assignment shows that the sets subscribe to different topics. */
export function hasSeparateSubscriptions(
  memberSets: readonly MemberSet[],
  assignor: Assignor,
): boolean {
  if (memberSets.length < 2 || memberSets.every(({members}) => members.length === 1)) {
    return false;
  }
  const allMembers = memberSets.flatMap(({members}) => members);
  return (
    !matchesAssignor(allMembers, assignor) &&
    !matchesAssignor(allMembers, 'roundrobin') &&
    memberSets.every(({members}) => matchesAssignor(members, assignor))
  );
}

/** Returns `storedAssignor` unless a complete observed assignment rules it out. */
export function inferAssignor(
  memberSets: readonly MemberSet[],
  storedAssignor: Assignor,
): Assignor {
  if (hasSeparateSubscriptions(memberSets, storedAssignor)) {
    return storedAssignor;
  }
  const members = memberSets.flatMap(memberSet => memberSet.members);
  const candidates = [storedAssignor, ...ASSIGNORS];
  return candidates.find(assignor => matchesAssignor(members, assignor)) ?? storedAssignor;
}
