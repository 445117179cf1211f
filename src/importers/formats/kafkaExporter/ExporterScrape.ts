import {ImportError} from '../../ImportError';
import {assertPartitionCount} from '../../importLimits';
import {clampLag} from '../../offsets/offsetRow';
import {assertPartitionNumber} from '../../offsets/SnapshotCollector';
import type {SnapshotCollector} from '../../offsets/SnapshotCollector';
import type {Capture} from '../../offsets/types';
import type {Line} from '../../text/scanLines';
import type {TopicCollector} from '../../topics/TopicCollector';
import {findClusterLabel} from './exporterSample';
import type {ExporterSample} from './exporterSample';

type TopicMetrics = {
  partitionCount: {value: number; line: Line} | null;
  /** The replica count of the lowest partition that has one. */
  replicas: {partition: number; value: number} | null;
  highestPartition: number;
  logEndOffsets: Map<number, number>;
};

type ConsumedPartition = {
  capture: Capture;
  topicName: string;
  partition: number;
  line: Line;
  currentOffset?: number;
  lag?: number;
};

/** Prometheus values are doubles, so an offset above 2^53 has lost its last digits. */
function formatOffset(value: number | undefined): string | null {
  return value !== undefined && value >= 0 && Number.isSafeInteger(value) ? String(value) : null;
}

/** For two series that differ in their value and in an extra label, such as `cluster`. */
function createConflictError(earlierLine: Line, line: Line, conflictText: string): ImportError {
  return new ImportError(
    'unreadable',
    `Lines ${earlierLine.lineNumber} and ${line.lineNumber} give ${conflictText}.`,
    'Import the metrics of one cluster at a time, from one exporter.',
  );
}

/** Joins the metrics of one scrape, which lists each metric for all partitions before the next. */
export class ExporterScrape {
  private readonly seriesTexts = new Set<string>();
  private readonly topicsByName = new Map<string, TopicMetrics>();
  private readonly capturesByGroupId = new Map<string, Capture>();
  private readonly consumedPartitionsByKey = new Map<string, ConsumedPartition>();

  constructor(private readonly snapshotCollector: SnapshotCollector) {}

  hasSeries(sample: ExporterSample): boolean {
    return this.seriesTexts.has(sample.seriesText);
  }

  /** Returns true when the scrape's other metrics give the same value as `sample`. */
  confirmsValue({metricName, groupId, topicName, partition, value}: ExporterSample): boolean {
    const topic = this.topicsByName.get(topicName ?? '');
    if (metricName === 'topic_partitions') {
      return topic !== undefined && value === topic.highestPartition + 1;
    }
    if (metricName === 'topic_partition_current_offset') {
      return this.listPartitions().some(
        item =>
          item.topicName === topicName &&
          item.partition === partition &&
          value === (item.currentOffset ?? NaN) + (item.lag ?? NaN),
      );
    }
    const consumed = this.consumedPartitionsByKey.get(`${topicName} ${partition} ${groupId}`);
    const logEndOffset = topic?.logEndOffsets.get(partition ?? -1) ?? NaN;
    return (
      metricName === 'consumergroup_lag' &&
      value === logEndOffset - (consumed?.currentOffset ?? NaN)
    );
  }

  /** A null `value` records only that the sample's partition exists. */
  addSample(sample: ExporterSample, value: number | null, line: Line): void {
    const {metricName, groupId, topicName, partition} = sample;
    this.seriesTexts.add(sample.seriesText);
    assertPartitionNumber(partition ?? 0, line.lineNumber);
    if (groupId === null) {
      if (topicName !== null && value !== null) {
        this.addTopicSample(this.getTopic(topicName), sample, value, line);
      }
      return;
    }
    const capture = this.getCapture(groupId, sample);
    if (topicName !== null && partition !== null) {
      const key = `${topicName} ${partition} ${groupId}`;
      const consumed = this.consumedPartitionsByKey.get(key) ?? {
        capture,
        topicName,
        partition,
        line,
      };
      this.consumedPartitionsByKey.set(key, consumed);
      assertPartitionCount(this.consumedPartitionsByKey.size);
      if (metricName === 'consumergroup_lag') {
        if (consumed.lag !== undefined && value !== null && consumed.lag !== value) {
          throw createConflictError(consumed.line, line, 'one partition different lags');
        }
        consumed.lag = value ?? consumed.lag;
        consumed.line = line;
      } else {
        consumed.currentOffset = value ?? undefined;
      }
    } else if (metricName === 'consumergroup_members' && value !== null && value >= 0) {
      capture.reportedMemberCount = Number.isSafeInteger(value) ? value : null;
      capture.reportedState = value === 0 ? 'empty' : 'stable';
    }
  }

  collectTopics(topicCollector: TopicCollector): void {
    this.topicsByName.forEach(({partitionCount, replicas}, name) => {
      if (partitionCount !== null) {
        topicCollector.addTopic({
          lineNumber: partitionCount.line.lineNumber,
          sourceText: partitionCount.line.text.trim(),
          name,
          partitions: partitionCount.value,
          replicationFactor: replicas?.value ?? null,
          retentionHours: null,
        });
      }
    });
  }

  listPartitions(): ConsumedPartition[] {
    return Array.from(this.consumedPartitionsByKey.values());
  }

  collectPartition(consumed: ConsumedPartition): void {
    const {capture, topicName, partition, line, currentOffset = -1, lag = null} = consumed;
    const values = {
      partition,
      currentOffset: formatOffset(currentOffset),
      logEndOffset: formatOffset(this.topicsByName.get(topicName)?.logEndOffsets.get(partition)),
      lag: clampLag(lag, currentOffset >= 0),
      memberId: null,
    };
    const hasValue = consumed.lag !== undefined || consumed.currentOffset !== undefined;
    this.snapshotCollector.addPartition(topicName, {
      capture,
      lineText: line.text,
      lineNumber: line.lineNumber,
      values,
      completeness: hasValue ? 'complete' : 'partitionOnly',
    });
  }

  private addTopicSample(
    topic: TopicMetrics,
    {metricName, partition}: ExporterSample,
    value: number,
    line: Line,
  ): void {
    if (metricName === 'topic_partitions') {
      if (topic.partitionCount !== null && topic.partitionCount.value !== value) {
        throw createConflictError(
          topic.partitionCount.line,
          line,
          'one topic different partition counts',
        );
      }
      topic.partitionCount = {value, line};
    }
    if (partition === null) {
      return;
    }
    topic.highestPartition = Math.max(topic.highestPartition, partition);
    if (metricName === 'topic_partition_current_offset') {
      topic.logEndOffsets.set(partition, value);
    }
    const isLowestPartition = topic.replicas === null || partition < topic.replicas.partition;
    if (metricName === 'topic_partition_replicas' && isLowestPartition) {
      topic.replicas = {partition, value};
    }
  }

  private getTopic(name: string): TopicMetrics {
    let topic = this.topicsByName.get(name);
    if (topic === undefined) {
      topic = {
        partitionCount: null,
        replicas: null,
        highestPartition: -1,
        logEndOffsets: new Map(),
      };
      this.topicsByName.set(name, topic);
    }
    return topic;
  }

  private getCapture(groupId: string, sample: ExporterSample): Capture {
    let capture = this.capturesByGroupId.get(groupId);
    if (capture === undefined) {
      capture = this.snapshotCollector.createCapture(groupId, '', findClusterLabel(sample));
      this.capturesByGroupId.set(groupId, capture);
    }
    return capture;
  }
}
