import {formatCount} from '../../../presentation/formatting';
import {mergeParsedBrokers} from '../../cluster/clusterParts';
import type {ParsedRecords} from '../../types';

/**
 * Names what `parsed` imports besides topic and group rows. Brokers say enough where there is a
 * broker list, and topic rows include their placement and retention.
 */
export function listAcceptedLabels(parsed: ParsedRecords, placedTopicCount: number): string[] {
  const {brokers = [], brokerDefaults, topics} = parsed;
  if (brokers.length > 0) {
    const brokersText = formatCount(mergeParsedBrokers(brokers).length, 'broker');
    const hasOnlyLogDirs = brokers.every(({isMeasured}) => isMeasured !== undefined);
    return [hasOnlyLogDirs ? `sizes from ${brokersText}` : brokersText];
  }
  if (topics.length > 0) {
    return [];
  }
  return [
    ...(placedTopicCount > 0 ? [`placement for ${formatCount(placedTopicCount, 'topic')}`] : []),
    ...(brokerDefaults === undefined ? [] : ['the default retention']),
  ];
}
