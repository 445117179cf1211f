import type {IncrementalTask} from '../../../tasks/runTask';
import {getArrayProperty, getProperty, getTextProperty} from '../../text/documentValues';
import {TopicCollector} from '../../topics/TopicCollector';
import type {ParsedRecords} from '../../types';

const TOPICS_PER_SLICE = 250;

export function isKcatMetadata(document: unknown): boolean {
  return getProperty(document, 'originating_broker') !== undefined;
}

function readTopic(entry: unknown, lineNumber: number, collector: TopicCollector): void {
  const name = getTextProperty(entry, 'topic') ?? '';
  const partitionEntries = getArrayProperty(entry, 'partitions');
  if (partitionEntries.length === 0) {
    const cause = getTextProperty(entry, 'error') ?? 'it has no partitions';
    collector.addWarning(`${name} is left out: ${cause}.`);
    return;
  }
  const partitions = partitionEntries.length;
  const firstPartition = partitionEntries.find(item => getTextProperty(item, 'partition') === '0');
  const replicationFactor = getArrayProperty(firstPartition, 'replicas').length || null;
  const sourceText = JSON.stringify({topic: name, partitions, replicas: replicationFactor});
  collector.addTopic({
    lineNumber,
    sourceText,
    name,
    partitions,
    replicationFactor,
    retentionHours: null,
  });
}

/** Parses the JSON documents that `kcat -L -J` prints. */
export function* parseKcatMetadata(documents: unknown[]): IncrementalTask<ParsedRecords> {
  const collector = new TopicCollector();
  const entries = documents.flatMap(document => getArrayProperty(document, 'topics'));
  for (let index = 0; index < entries.length; index += 1) {
    readTopic(entries[index], index + 1, collector);
    if (index % TOPICS_PER_SLICE === 0) {
      yield index / entries.length;
    }
  }
  return collector.buildRecords('kcatMetadata');
}
