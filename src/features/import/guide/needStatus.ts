import {getGroupLag} from '../../../domain/workspace/subscriptions';
import type {ResidentData} from '../../../domain/workspace/workspaceData';
import type {ImportNeed} from '../../../importers/formats/types';
import {formatCount, formatNumber} from '../../../presentation/formatting';

export type NeedStatus = {need: ImportNeed; isLacking: boolean; text: string};

const MISSING_TEXT = 'Not imported';

/** `completeCount` of `totalCount` records have the data. */
function describeCoverage(
  need: ImportNeed,
  completeCount: number,
  totalCount: number,
  noun: string,
): NeedStatus {
  if (completeCount === 0) {
    return {need, isLacking: true, text: MISSING_TEXT};
  }
  const isLacking = completeCount < totalCount;
  const totalText = formatCount(totalCount, noun);
  return {
    need,
    isLacking,
    text: isLacking ? `${formatNumber(completeCount)} of ${totalText}` : totalText,
  };
}

function describeTraffic({topics}: ResidentData): NeedStatus {
  const createdTopics = topics.filter(topic => !topic.isPendingCreation);
  const measuredCount = createdTopics.filter(topic => topic.traffic !== null).length;
  return measuredCount === 0 && topics.some(topic => topic.peakMBps !== null)
    ? {need: 'traffic', isLacking: true, text: 'Peaks only'}
    : describeCoverage('traffic', measuredCount, createdTopics.length, 'topic');
}

function describeBrokers({clusters: [cluster]}: ResidentData): NeedStatus {
  const brokerCount = cluster?.brokers.length ?? 0;
  return cluster?.platform === 'confluentCloud'
    ? {need: 'brokers', isLacking: false, text: 'Not needed'}
    : describeCoverage('brokers', brokerCount, brokerCount, 'broker');
}

/** Returns what the workspace has of each need, in the order in which they are best imported. */
export function listNeedStatuses(data: ResidentData): NeedStatus[] {
  const {topics, groups} = data;
  return [
    describeCoverage('topics', topics.length, topics.length, 'topic'),
    describeCoverage(
      'lag',
      groups.filter(group => getGroupLag(group) !== null).length,
      groups.length,
      'group',
    ),
    describeTraffic(data),
    describeBrokers(data),
  ];
}
