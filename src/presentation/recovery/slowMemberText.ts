import {getPoolRate} from '../../domain/recovery/planRates';
import type {Workload} from '../../domain/recovery/workload';
import {formatMessageRate, formatNumber} from '../formatting';
import {formatMember} from './partitionText';

/** Returns "192.0.2.3 is at 50 of 500 msgs/s" for the slowest member, or null without a slow one. */
export function describeSlowestMember(workload: Workload): string | null {
  const [slowest] = workload.group.slowMembers
    .slice()
    .sort((left, right) => left.rate - right.rate);
  const {members = [], pools = []} = workload.observation ?? {};
  const owner = slowest && members.find(({member}) => member?.id === slowest.id);
  if (!slowest || !owner?.member) {
    return null;
  }
  const pool = pools.find(item => item.members.includes(owner));
  const peerRate = getPoolRate(pool, workload, workload.currentPlan) ?? 0;
  const rateText = slowest.rate >= 1 ? formatNumber(slowest.rate) : formatMessageRate(slowest.rate);
  return `${formatMember(owner.member)} is at ${rateText} of ${formatMessageRate(peerRate)}`;
}
