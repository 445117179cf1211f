import {groupByKey} from '../groupByKey';
import {calculateGroupRate, isAtCapacity} from './measureMembers';
import type {GroupRate, MemberMeasurement} from './measureMembers';
import {SLOW_RATE_RATIO} from './thresholds';

/** Named members that are connected through the topics that they share. */
export type MemberSet = {members: MemberMeasurement[]; groupRate: GroupRate | null};

export function listMemberSets(allMembers: readonly MemberMeasurement[]): MemberSet[] {
  const namedMembers = allMembers.filter(({member}) => member !== null);
  const pairsByTopicName = groupByKey(
    namedMembers.flatMap(member => member.readings.map(({topicName}) => ({member, topicName}))),
    pair => pair.topicName,
  );
  const unvisitedMembers = new Set(namedMembers);
  const memberSets: MemberSet[] = [];
  for (const firstMember of namedMembers) {
    if (!unvisitedMembers.delete(firstMember)) {
      continue;
    }
    // Breadth-first search: `members` is also the queue.
    const members = [firstMember];
    for (const {readings} of members) {
      for (const {topicName} of readings) {
        for (const {member} of pairsByTopicName.get(topicName) ?? []) {
          if (unvisitedMembers.delete(member)) {
            members.push(member);
          }
        }
        pairsByTopicName.delete(topicName);
      }
    }
    memberSets.push({members, groupRate: calculateGroupRate(members)});
  }
  return memberSets;
}

/** Returns the rate of each member that is slow compared with the others on its topics. */
export function findSlowMemberRates(memberSets: readonly MemberSet[]): Map<string, number> {
  const ratesById = new Map<string, number>();
  for (const {members, groupRate} of memberSets) {
    const minRate = (groupRate?.rate ?? 0) * SLOW_RATE_RATIO;
    for (const {member, rates} of members) {
      if (member && rates && isAtCapacity(rates) && rates.consumeRate < minRate) {
        ratesById.set(member.id, rates.consumeRate);
      }
    }
  }
  return ratesById;
}
