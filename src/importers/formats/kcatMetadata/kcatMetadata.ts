import {createItemPass} from '../../../tasks/passes';
import {getArrayProperty, getProperty, getTextProperty} from '../../text/documentValues';
import {TopicCollector} from '../../topics/TopicCollector';
import type {ImportFormat, Reader} from '../types';
import {KCAT_TEXT_SYNTAX} from './kcatText';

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

/** Reads the JSON documents that `kcat -L -J` prints. */
function createReader(documents: unknown[]): Reader {
  const collector = new TopicCollector();
  const pass = createItemPass(
    () => documents.flatMap(document => getArrayProperty(document, 'topics')),
    (entry, index) => readTopic(entry, index + 1, collector),
  );
  return {passes: [pass], getRecords: () => collector.buildRecords('kcatMetadata')};
}

export const KCAT_METADATA_FORMAT: ImportFormat = {
  kind: 'kcatMetadata',
  label: 'kcat metadata',
  commandLines: ['kcat -b "$BOOTSTRAP" -L -J'],
  lines: KCAT_TEXT_SYNTAX,
  json: {marker: '"originating_broker"', isDocument: isKcatMetadata, createReader},
};
