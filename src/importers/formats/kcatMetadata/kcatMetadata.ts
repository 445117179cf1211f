import {createItemPass} from '../../../tasks/passes';
import {isBrokerId} from '../../cluster/clusterParts';
import {addPlacement} from '../../cluster/placementRows';
import type {PlacementRow} from '../../cluster/placementRows';
import {assertPartitionCount} from '../../importLimits';
import {getArrayProperty, getProperty, getTextProperty} from '../../text/documentValues';
import {TopicCollector} from '../../topics/TopicCollector';
import type {ImportFormat, Reader} from '../types';
import {KCAT_TEXT_SYNTAX} from './kcatText';

function isKcatMetadata(document: unknown): boolean {
  return getProperty(document, 'originating_broker') !== undefined;
}

/** Reads a list of the form `[{"id": 1}]`. Null if it is absent or has an invalid id. */
function readBrokerIds(entry: unknown, key: string): number[] | null {
  const brokerIds = getArrayProperty(entry, key).map(broker => getProperty(broker, 'id'));
  return getProperty(entry, key) !== undefined && brokerIds.every(isBrokerId) ? brokerIds : null;
}

function readPartition(entry: unknown): PlacementRow {
  return {
    partition: Number(getTextProperty(entry, 'partition') ?? NaN),
    leader: Number(getTextProperty(entry, 'leader') ?? NaN),
    replicas: readBrokerIds(entry, 'replicas') ?? [],
    inSyncReplicas: readBrokerIds(entry, 'isrs'),
  };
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
  const topic = {lineNumber, sourceText, name, partitions, replicationFactor, retentionHours: null};
  collector.addTopic(addPlacement(topic, partitionEntries.map(readPartition)));
}

/** Reads the JSON documents that `kcat -L -J` prints. */
function createReader(documents: unknown[]): Reader {
  const collector = new TopicCollector();
  let partitionCount = 0;
  const pass = createItemPass(
    () => documents.flatMap(document => getArrayProperty(document, 'topics')),
    (entry, index) => {
      partitionCount += getArrayProperty(entry, 'partitions').length;
      assertPartitionCount(partitionCount);
      readTopic(entry, index + 1, collector);
    },
  );
  const brokers = documents
    .flatMap(document => readBrokerIds(document, 'brokers') ?? [])
    .map(id => ({id}));
  return {passes: [pass], getRecords: () => ({...collector.buildRecords('kcatMetadata'), brokers})};
}

export const KCAT_METADATA_FORMAT: ImportFormat = {
  kind: 'kcatMetadata',
  label: 'kcat metadata',
  needs: ['topics'],
  commandLines: ['kcat -b "$BOOTSTRAP" -L -J'],
  lines: KCAT_TEXT_SYNTAX,
  json: {marker: '"originating_broker"', isDocument: isKcatMetadata, createReader},
};
