import type {BrokerLoad, ClusterAnalysis} from '../../domain/cluster/analysisTypes';
import {getRackCount} from '../../domain/cluster/brokers';
import {hasTypedCountsOnly} from '../../domain/cluster/clusterModel';
import {formatCount} from '../formatting';

/** What a figure leaves out, assumes or estimates. A figure with a gap is never green. */
export type Caveat = {text: string; isGap: boolean};

/** `describe` receives the count with its noun, as in "3 topics". */
function createCaveats(
  count: number,
  noun: string,
  isGap: boolean,
  describe: (countText: string) => string,
): Caveat[] {
  return count === 0 ? [] : [{text: describe(formatCount(count, noun)), isGap}];
}

function listTopicGap(count: number, describe: (countText: string) => string): Caveat[] {
  return createCaveats(count, 'topic', true, describe);
}

function listBrokerGap(
  {brokers}: ClusterAnalysis,
  isOmitted: (load: BrokerLoad) => boolean,
  describe: (countText: string) => string,
): Caveat[] {
  return createCaveats(brokers.filter(isOmitted).length, 'broker', true, describe);
}

export function hasGap(caveats: readonly Caveat[]): boolean {
  return caveats.some(caveat => caveat.isGap);
}

/** These apply to every figure. */
function listTopicCaveats({coverage, topics: topicUsages}: ClusterAnalysis): Caveat[] {
  if (topicUsages.length === 0) {
    return [{text: 'No topic is known on these brokers yet.', isGap: true}];
  }
  return listTopicGap(
    coverage.noReplicationCount,
    topics => `Leaves out ${topics} without a replication factor.`,
  );
}

/** These apply to every figure of a single broker. */
export function listPlacementCaveats(analysis: ClusterAnalysis): Caveat[] {
  const {coverage, model, unlistedBrokerCount} = analysis;
  return [
    ...listTopicCaveats(analysis),
    ...createCaveats(
      unlistedBrokerCount,
      'broker',
      true,
      brokers => `Leaves out ${brokers} with replicas but no entry in the broker list.`,
    ),
    ...(hasTypedCountsOnly(model.cluster)
      ? [
          {
            text: 'Estimated for an even spread over the brokers that you entered.',
            isGap: false,
          },
        ]
      : listTopicGap(
          coverage.unplacedCount,
          topics => `Assumes an even spread for ${topics} without placement.`,
        )),
  ];
}

function listSizeCaveats(analysis: ClusterAnalysis): Caveat[] {
  const {noSizeCount, estimatedSizeCount, upperBoundCount, partlyMeasuredCount} = analysis.coverage;
  return [
    ...listTopicGap(
      noSizeCount,
      topics => `Disk leaves out ${topics} without a size, or a rate and a retention limit.`,
    ),
    ...listBrokerGap(
      analysis,
      load => load.diskBytes === null,
      brokers => `The disk limit is not checked on ${brokers} without a disk size.`,
    ),
    ...createCaveats(
      estimatedSizeCount - upperBoundCount,
      'topic',
      false,
      topics => `Estimates the size of ${topics} from mean rate and retention.`,
    ),
    ...createCaveats(
      upperBoundCount,
      'topic',
      false,
      topics => `Sizes ${topics} at peak rate, which is an upper bound.`,
    ),
    ...createCaveats(
      partlyMeasuredCount,
      'topic',
      false,
      topics => `Estimates unmeasured replicas of ${topics} from those on other brokers.`,
    ),
  ];
}

function listTrafficCaveats(analysis: ClusterAnalysis): Caveat[] {
  return [
    ...listTopicGap(
      analysis.coverage.noPeakCount,
      topics => `Network leaves out ${topics} without a peak rate.`,
    ),
    ...listTopicGap(
      analysis.coverage.noReaderCount,
      topics => `Network leaves out the consumers of ${topics} without a group or bytes out.`,
    ),
    ...listBrokerGap(
      analysis,
      load => load.networkBytesPerSecond === null,
      brokers => `Network is not checked on ${brokers} without a network limit.`,
    ),
  ];
}

export function listDiskCaveats(analysis: ClusterAnalysis): Caveat[] {
  return [
    ...listPlacementCaveats(analysis),
    ...listSizeCaveats(analysis),
    ...listTopicGap(
      analysis.coverage.noForecastCount,
      topics =>
        `The forecast leaves out the growth of ${topics} without a mean rate or a retention.`,
    ),
    ...listTopicGap(
      analysis.measuredAtMs === null ? 0 : analysis.coverage.estimatedSizeCount,
      topics => `The forecast leaves out ${topics} without a measured size.`,
    ),
  ];
}

export function listLeaderCaveats(analysis: ClusterAnalysis): Caveat[] {
  return [
    ...listPlacementCaveats(analysis),
    ...listTopicGap(
      analysis.coverage.noLeaderCount,
      topics => `Assumes that every running replica of ${topics} is in sync.`,
    ),
  ];
}

export function listNetworkCaveats(analysis: ClusterAnalysis): Caveat[] {
  return [
    ...listLeaderCaveats(analysis),
    ...listTrafficCaveats(analysis),
    {text: 'Network is estimated with every topic at its peak.', isGap: false},
  ];
}

export function listGrowthCaveats(analysis: ClusterAnalysis): Caveat[] {
  const {noForecastCount, unboundedCount} = analysis.coverage;
  return [
    ...listTopicCaveats(analysis),
    ...listSizeCaveats(analysis),
    ...listTopicGap(
      unboundedCount,
      topics => `Leaves out the future data of ${topics} with unlimited retention.`,
    ),
    ...listTopicGap(
      noForecastCount,
      topics => `Scales the measured size of ${topics} without a mean rate or a retention.`,
    ),
    ...listTrafficCaveats(analysis),
    ...listBrokerGap(
      analysis,
      load => load.broker.isFenced,
      brokers => `Counts on the return of ${brokers}, now not running.`,
    ),
    {
      text: 'Estimated for balanced brokers, with every topic at its peak. CPU is not modelled.',
      isGap: false,
    },
  ];
}

/** These apply to the partitions that a failure stops. */
export function listAvailabilityCaveats(analysis: ClusterAnalysis): Caveat[] {
  const {topics, cluster} = analysis.model;
  // Redpanda needs a majority of the replicas, and has no such setting.
  const unknownMinimumCount =
    cluster.platform === 'redpanda'
      ? 0
      : topics.filter(topic => topic.minInSyncReplicas === null).length;
  return [
    ...(getRackCount(cluster) > 1
      ? listBrokerGap(
          analysis,
          load => load.broker.rack === null,
          brokers => `Rack failures leave out ${brokers} without a rack.`,
        )
      : [
          {
            text: 'Losing a zone is not checked, because fewer than two racks are known.',
            isGap: false,
          },
        ]),
    ...listTopicGap(
      unknownMinimumCount,
      topicsText => `Assumes Kafka's default min.insync.replicas of 1 for ${topicsText}.`,
    ),
    ...listLeaderCaveats(analysis),
  ];
}

export function mergeCaveats(...lists: Caveat[][]): Caveat[] {
  return Array.from(new Map(lists.flat().map(caveat => [caveat.text, caveat])).values());
}

export function listFailureCaveats(analysis: ClusterAnalysis): Caveat[] {
  return mergeCaveats(listAvailabilityCaveats(analysis), listNetworkCaveats(analysis));
}

export function listBrokerCaveats(analysis: ClusterAnalysis): Caveat[] {
  return mergeCaveats(listDiskCaveats(analysis), listNetworkCaveats(analysis));
}
